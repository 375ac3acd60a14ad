import { describe, expect, it, onTestFinished } from 'vitest';
import { KIB } from '@/constants/limits';
import type { DownloadFailure } from '@/models/downloadJob';
import { startSampleServer, type Habits } from '../../../dev/sampleServer';
import { mediaBytes } from '../../support/mediaBytes';
import { createRig, isPlainGet, MIDWAY, SIZE, VIDEO } from './rig';

const LOGIN_PAGE = '\ufeff\n<!DOCTYPE html><title>Sign in</title>';
const SHORTER = mediaBytes('mp4', 90 * KIB, 3);
const LONGER = mediaBytes('mp4', 900 * KIB, 4);
const onGet = (habits: Habits): Habits => ({ when: ({ method }) => method === 'GET' && habits });
const onTransfer = (habits: Habits): Habits => ({
  when: (request) => isPlainGet(request) && habits,
});

const toPlainHttp: Habits = {
  when: ({ method, headers }) =>
    method === 'GET' && { redirectTo: `http://${headers.host}/clip.mp4` },
};

function partialAnswer(first: number, end: number): Habits {
  const headers = {
    'content-range': `bytes ${first}-${end - 1}/${SIZE}`,
    'content-length': end - first,
  };
  const handler: Habits['handler'] = (_, response) =>
    response.writeHead(206, headers).end(VIDEO.subarray(first, end));
  return { etag: 'none', ...onTransfer({ handler }) };
}

describe('a server that passes the check', () => {
  it.each<[string, Habits, DownloadFailure]>([
    ['a login page', onGet({ body: LOGIN_PAGE, type: 'text/html' }), 'web-page'],
    ['a login page labelled as a video', { body: LOGIN_PAGE }, 'web-page'],
    ['a login page for the body alone', onTransfer({ body: LOGIN_PAGE }), 'web-page'],
    [
      'a login page of no stated length',
      onTransfer({ body: LOGIN_PAGE, noLength: true }),
      'web-page',
    ],
    ['JSON', onTransfer({ body: '{"error":"quota exceeded"}' }), 'not-media'],
    ['gzip that nobody asked for', onTransfer({ gzip: true }), 'not-media'],
    ['nothing', onGet({ body: '' }), 'empty-file'],
    ['nothing for the body alone', onTransfer({ body: '' }), 'empty-file'],
    ['a 204', onTransfer({ status: 204 }), 'empty-file'],
    ['a 304', onTransfer({ status: 304 }), 'refused'],
    ['the second half as a 206', partialAnswer(MIDWAY, SIZE), 'not-media'],
    ['a 410 to the second GET of a one-time link', { expiresAfter: 1 }, 'link-expired'],
    ['a redirect to plain HTTP', toPlainHttp, 'not-https'],
  ])('and then sends %s leaves nothing behind', async (_, habits, error) => {
    const rig = await createRig();
    const { id } = await rig.download(habits);
    await rig.expectFailed(id, error);
    expect(rig.results()).toEqual(['failed']);
  });

  it.each<[string, Habits, Buffer]>([
    ['a shorter file', onGet({ body: SHORTER }), SHORTER],
    ['a longer file', onGet({ body: LONGER }), LONGER],
    ['a smaller version when no range is asked for', onTransfer({ body: SHORTER }), SHORTER],
    ['a larger version when no range is asked for', onTransfer({ body: LONGER }), LONGER],
    ['a new picture each time', { ranges: 'none', ...onTransfer({ body: SHORTER }) }, SHORTER],
    ['no length', onGet({ noLength: true, ranges: 'none' }), VIDEO],
    ['no length for the body alone', onTransfer({ noLength: true }), VIDEO],
    ['the whole file as a 206', partialAnswer(0, SIZE), VIDEO],
    ['the first half as a 206', partialAnswer(0, MIDWAY), VIDEO],
    ['a 416 to every range', { ranges: 'refused' }, VIDEO],
  ])('and then sends %s is saved whole', async (_, habits, bytes) => {
    const rig = await createRig();
    const { id } = await rig.download(habits);
    await rig.expectSaved(id, bytes);
    expect(rig.job(id)).toMatchObject({ doneBytes: bytes.length, totalBytes: bytes.length });
  });

  it('and then ends a body of no length early is caught by the size from HEAD', async () => {
    const rig = await createRig();
    const cutShort = onGet({ body: VIDEO.subarray(0, MIDWAY), noLength: true });
    const { id } = await rig.download({ ranges: 'none', etag: 'none', ...cutShort });
    await rig.expectFailed(id, 'connection-lost');
  });

  it('and then never gives the same answer twice is given up on', async () => {
    const rig = await createRig();
    let size = 10 * KIB;
    const { id } = await rig.download({ when: () => ({ body: VIDEO.subarray(0, (size += KIB)) }) });
    await rig.expectFailed(id, 'keeps-changing');
  });

  it('and then leads to a bad certificate fails at once', async () => {
    const rig = await createRig();
    const stranger = await startSampleServer();
    onTestFinished(stranger.close);
    const { id } = await rig.download(onGet({ redirectTo: `${stranger.origin}/clip.mp4` }));
    await rig.expectFailed(id, 'certificate');
  });

  it('and calls a WebP a JPEG has it saved under the real extension', async () => {
    const rig = await createRig();
    const body = mediaBytes('webp', 20 * KIB);
    const { id } = await rig.download({ body }, '/photo.jpg');
    await rig.expectSaved(id, body, 'photo.webp');
    expect(rig.job(id)).toMatchObject({ fileName: 'photo.webp', mime: 'image/webp' });
  });
});
