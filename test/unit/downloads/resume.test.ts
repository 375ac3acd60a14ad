import { describe, expect, it } from 'vitest';
import { KIB } from '@/constants/limits';
import { actionsOf } from '@/models/downloadJob';
import type { Habits } from '../../../dev/sampleServer';
import { mediaBytes } from '../../support/mediaBytes';
import {
  createRig,
  isPlainGet,
  isResume,
  MIDWAY,
  OTHER_VIDEO,
  SIZE,
  until,
  VIDEO,
  type Rig,
} from './rig';

const LAST_MODIFIED = { 'last-modified': 'Mon, 04 Jan 2027 10:00:00 GMT' };
// Only its opening differs, so the bytes that a resume compares cannot tell.
const EDITED_VIDEO = Buffer.concat([OTHER_VIDEO.subarray(0, KIB), VIDEO.subarray(KIB)]);
const onResume = (habits: Habits): Habits => ({ when: (request) => isResume(request) && habits });

describe('a resume', () => {
  it.each<[string, Habits]>([
    ['a strong ETag', {}],
    ['a weak ETag', { etag: 'weak' }],
    ['a weak ETag and a date', { etag: 'weak', headers: LAST_MODIFIED }],
    ['no validator', { etag: 'none' }],
    ['an ETag that is not ASCII', { headers: { etag: '"caf\xe9"' } }],
    ['ranges that it does not advertise', { ranges: 'unadvertised' }],
    ['HEAD refused', { headStatus: 403 }],
  ])('goes on from the same byte, repeating at most 64 KiB, with %s', async (_, habits) => {
    const rig = await createRig();
    const { id, file } = await rig.pauseAtHalf(habits);
    expect(rig.job(id)).toMatchObject({ state: 'paused', doneBytes: MIDWAY });
    const sentBefore = file.bytesSent();
    const shown: number[] = [];
    rig.downloads.store.subscribe(() => shown.push(rig.job(id).doneBytes));

    rig.downloads.resume(id);
    await rig.expectSaved(id);
    expect(Math.min(...shown)).toBe(MIDWAY);
    expect(file.bytesSent() - sentBefore).toBeLessThanOrEqual(SIZE - MIDWAY + 64 * KIB);
  });

  it.each<[string, Habits]>([
    ['a 200', { ranges: 'ignored' }],
    ['a 416', { ranges: 'refused' }],
    ['a 206 from an earlier offset', { rangeShift: 100 }],
    ['a 206 from a later offset', { rangeShift: -100 }],
    ['no more ranges', { ranges: 'none' }],
    ['less of the range than it needs to compare', { rangeCap: KIB }],
    ['a 200 after a good check', onResume({ ranges: 'ignored' })],
    ['a 204 after a good check', onResume({ status: 204 })],
    ['a 412 after a good check', onResume({ status: 412 })],
    ['a 416 after a good check', onResume({ ranges: 'refused' })],
    ['an earlier offset after a good check', onResume({ rangeShift: 100 })],
    ['a later offset after a good check', onResume({ rangeShift: -100 })],
  ])('starts over on %s', async (_, habits) => {
    const rig = await createRig();
    const { id, file } = await rig.pauseAtHalf();
    file.change(habits);
    rig.downloads.resume(id);
    await rig.expectSaved(id);
  });

  it.each<[string, Habits, Buffer]>([
    ['in its opening alone', {}, EDITED_VIDEO],
    ['with no validator', { etag: 'none' }, OTHER_VIDEO],
    ['under an ETag that never changes', { headers: { etag: '"fixed"' } }, OTHER_VIDEO],
    ['that only a weak ETag shows', { etag: 'weak' }, EDITED_VIDEO],
    ['under rotating ETags', { etag: 'rotating' }, EDITED_VIDEO],
    ['for a longer one', { etag: 'none' }, Buffer.concat([EDITED_VIDEO, VIDEO])],
    ['for one shorter than the bytes held', { etag: 'none' }, mediaBytes('mp4', 10 * KIB, 3)],
  ])('fetches the new file whole after a swap %s', async (_, habits, body) => {
    const rig = await createRig();
    const { id, file } = await rig.pauseAtHalf({ ...habits, ignoreIfRange: true });
    file.change({ body });
    rig.downloads.resume(id);
    await rig.expectSaved(id, body);
  });

  it('sends If-Range, for a swap just after the check', async () => {
    const rig = await createRig();
    const { id } = await rig.pauseAtHalf(onResume({ body: OTHER_VIDEO }));
    rig.downloads.resume(id);
    await rig.expectSaved(id, OTHER_VIDEO);
  });

  it('takes the rest in pieces from a server that caps its ranges', async () => {
    const rig = await createRig();
    const { id, file } = await rig.pauseAtHalf({ rangeCap: 70 * KIB });
    rig.downloads.resume(id);
    await rig.expectSaved(id);
    expect(file.requests.filter(isPlainGet)).toHaveLength(1);
  });

  it('asks for no more after a pause at 100%', async () => {
    const rig = await createRig();
    const { id, file } = await rig.downloadHalf();
    const stopWatching = rig.downloads.store.subscribe(() => {
      if (rig.job(id).doneBytes < SIZE) return;
      stopWatching();
      rig.downloads.pause(id);
    });
    file.release();
    await rig.reaches(id, { state: 'paused', doneBytes: SIZE });

    rig.downloads.resume(id);
    await rig.expectSaved(id);
    expect(
      file.requests.filter((request) => isResume(request) || isPlainGet(request)),
    ).toHaveLength(1);
  });

  it("follows the original link again when a redirect's target has expired", async () => {
    const rig = await createRig();
    const signed = rig.serve({ holdAt: MIDWAY }, '/signed-1/clip.mp4');
    const link = rig.serve({ redirectTo: signed.url }, '/share');
    const id = rig.downloads.enqueue(await rig.offer(link.url));
    await until(async () => expect(await rig.heldBytes(id)).toBe(MIDWAY));
    rig.downloads.pause(id);

    const resigned = rig.serve({}, '/signed-2/clip.mp4');
    signed.change({ status: 403 });
    link.change({ redirectTo: resigned.url });
    rig.downloads.resume(id);
    await rig.expectSaved(id);
    expect(resigned.requests.filter(isPlainGet)).toEqual([]);
  });
});

describe('an expired link', () => {
  async function expire(rig: Rig, habits: Habits = { status: 403 }) {
    const { id, file } = await rig.pauseAtHalf();
    file.change(habits);
    rig.downloads.resume(id);
    await rig.ending(id);
    return id;
  }

  it.each([
    [{ status: 401 }, 'link-expired'],
    [{ status: 403 }, 'link-expired'],
    [{ status: 404 }, 'link-expired'],
    [{ status: 410 }, 'link-expired'],
    [{ expiresAfter: 1 }, 'link-expired'],
    [{ expiresAfter: 2 }, 'link-expired'],
    [{ status: 400 }, 'refused'],
    [{ type: 'text/html' }, 'web-page'],
  ] as const)('fails at once on %o, keeping the bytes', async (habits, error) => {
    const rig = await createRig();
    const id = await expire(rig, habits);
    await rig.expectFailed(id, error, { keeping: MIDWAY });
    expect(actionsOf(rig.job(id))).toContain('replace-link');
  });

  it('is replaced by a link to the same file, which sends only the rest', async () => {
    const rig = await createRig();
    const id = await expire(rig);
    const fresh = rig.serve({}, '/fresh/other-name.mp4');
    expect(await rig.downloads.replaceLink(id, await rig.offer(fresh.url))).toBe('replaced');
    await rig.expectSaved(id);
    expect(fresh.requests.filter(isPlainGet)).toEqual([]);
    expect(rig.results()).toEqual(['failed', 'done']);
  });

  it.each<[string, Habits, string]>([
    ['another file', { body: OTHER_VIDEO }, 'different-file'],
    ['an edit of the file', { body: EDITED_VIDEO }, 'different-file'],
    ['a server that is down', { status: 500 }, 'unreachable'],
  ])('is not replaced by a link to %s', async (_, habits, outcome) => {
    const rig = await createRig();
    const id = await expire(rig);
    const before = rig.job(id);
    const fresh = rig.serve({}, '/fresh/clip.mp4');
    const offer = await rig.offer(fresh.url);
    fresh.change(habits);

    expect(await rig.downloads.replaceLink(id, offer)).toBe(outcome);
    expect(rig.job(id)).toBe(before);
    expect(await rig.heldBytes(id)).toBe(MIDWAY);
  });
});
