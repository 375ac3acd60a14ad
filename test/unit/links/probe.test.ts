import { afterEach, beforeEach, describe, expect, test } from 'vitest';
import { GIB, MIB } from '@/constants/limits';
import { createProbe } from '@/services/links';
import { startSampleServer } from '../../../dev/sampleServer';
import { createManualClock } from '../../support/clock';
import { mediaBytes } from '../../support/mediaBytes';
import { createTestPhone } from '../../support/phone';
import { recordRequests } from '../../support/recordRequests';

const body = mediaBytes('jpeg', 5000);
let server, phone, clock, probe, requested;

beforeEach(async () => {
  server = await startSampleServer();
  clock = createManualClock();
  phone = createTestPhone({ clock, extraCa: [server.ca] });
  requested = recordRequests(phone);
  probe = createProbe(phone);
});

afterEach(async () => {
  phone.dispose();
  await server.close();
});

const check = (habits) => probe(server.serve('/a.jpg', { body, ...habits }).url);
const methods = () => server.requests.map(({ method }) => method);
const onHead = (habits) => ({ when: ({ method }) => method === 'HEAD' && habits });

describe('a media file', () => {
  test('is described after one HEAD, with no timer left behind', async () => {
    expect(await check()).toEqual({
      kind: 'direct',
      file: {
        finalUrl: `${server.origin}/a.jpg`,
        fileName: 'a.jpg',
        mime: 'image/jpeg',
        size: 5000,
        resumable: true,
        validator: expect.stringMatching(/^".+"$/),
      },
    });
    expect(methods()).toEqual(['HEAD']);
    expect(clock.pending()).toEqual([]);
  });

  test.each([
    ['403', { headStatus: 403 }],
    ['404', { headStatus: 404 }],
    ['405', { headStatus: 405 }],
    ['501', { headStatus: 501 }],
    ['a page', onHead({ type: 'text/html' })],
    ['no type', onHead({ type: null })],
    ['a length of 0', onHead({ body: '' })],
    ['a dropped connection', onHead({ handler: ({ socket }) => socket.destroy() })],
  ])('is found by a ranged GET when HEAD gives %s', async (_name, habits) => {
    expect((await check(habits)).file).toMatchObject({ size: 5000, resumable: true });
    expect(methods()).toEqual(['HEAD', 'GET']);
    expect(server.requests[1].headers.range).toBe('bytes=0-0');
  });

  test('is found by a GET when HEAD has no response for 5 seconds', async () => {
    const pendingProbe = check(onHead({ silent: true }));
    await expect.poll(methods, { timeout: 20_000 }).toEqual(['HEAD']);
    await clock.advance(5000);
    expect((await pendingProbe).file.size).toBe(5000);
    await expect.poll(phone.controls.openSockets, { timeout: 20_000 }).toBe(0);
  });

  test('is found by a HEAD that takes 14 seconds', async () => {
    async function sendDelayedResponse(_request, response) {
      await clock.advance(14_000);
      response.writeHead(200, { 'content-type': 'image/jpeg' }).end();
    }
    const result = await check({ silent: true, ...onHead({ handler: sendDelayedResponse }) });
    expect(result.kind).toBe('direct');
  });

  test.each([400, 403, 406, 416, 501])('is not resumable when Range gives %i', async (status) => {
    const { file } = await check({
      headStatus: 405,
      when: ({ headers }) => headers.range !== undefined && { status },
    });
    expect(file).toMatchObject({ size: 5000, resumable: false });
  });

  test('has its size read from a Content-Range on a 200', async () => {
    const headers = { 'content-range': 'bytes 0-0/5000' };
    const { file } = await check({ headStatus: 405, ranges: 'none', body: 'x', headers });
    expect(file.size).toBe(5000);
  });

  test('is not downloaded when the server ignores Range', async () => {
    const { file } = await check({ headStatus: 405, ranges: 'none', padTo: GIB });
    expect(file).toMatchObject({ size: GIB, resumable: false });
    await expect.poll(() => server.requests[1].closed, { timeout: 20_000 }).toBe(true);
    expect(server.requests[1].bytesSent).toBeLessThan(32 * MIB);
  });

  test.each([
    [{ noLength: true, ranges: 'none' }, { size: null }],
    [{ padTo: 2 * GIB }, { size: 2 * GIB }],
    [{ type: 'IMAGE/JPEG; charset=binary' }, { mime: 'image/jpeg' }],
    [{ type: 'image/jpg' }, { mime: 'image/jpeg' }],
    [{ type: 'image/*' }, { mime: 'image/jpeg' }],
    [{ type: 'video/*' }, { mime: 'video/mp4' }],
    [{ type: 'video/mkv' }, { mime: 'video/x-matroska' }],
    [{ type: 'image/x-bmp' }, { mime: 'image/bmp' }],
    [{ ranges: 'none' }, { resumable: false }],
    [{ ranges: 'none', headers: { 'Accept-Ranges': 'none' } }, { resumable: false }],
    [{ ranges: 'unadvertised', headStatus: 405 }, { resumable: true }],
    [{ ranges: 'refused', headStatus: 405 }, { size: 5000 }],
    [{ etag: 'weak', headers: { 'Last-Modified': 'then' } }, { validator: 'then' }],
    [{ headers: { 'Content-Disposition': 'inline; filename=b.jpg' } }, { fileName: 'b.jpg' }],
  ])('served with %j has %j', async (habits, details) => {
    expect((await check(habits)).file).toMatchObject(details);
  });

  test('is asked for with its escapes unchanged', async () => {
    server.serve('/a[1].jpg', { body });
    const { file } = await probe(`${server.origin}/a[1].jpg?x=a|b&s=%2B`, { method: 'GET' });
    expect(file.fileName).toBe('a[1].jpg');
    expect(server.requests).toMatchObject([
      { method: 'GET', target: '/a%5B1%5D.jpg?x=a%7Cb&s=%2B' },
    ]);
  });
});

describe('a refusal', () => {
  const octets = 'application/octet-stream';
  const later = {
    Date: 'Mon, 01 Jun 2020 10:00:00 GMT',
    'Retry-After': 'Mon, 01 Jun 2020 10:00:30 GMT',
  };

  test.each([
    [{ type: 'text/html; charset=utf-8' }, { problem: 'web-page' }],
    [{ type: octets }, { problem: 'unsupported-type', mime: octets }],
    [{ type: 'image/svg+xml' }, { problem: 'unsupported-type', mime: 'image/svg+xml' }],
    [{ type: 'image/svg' }, { problem: 'unsupported-type', mime: 'image/svg' }],
    [{ type: null }, { problem: 'unsupported-type', mime: '' }],
    [{ body: '' }, { problem: 'empty-file' }],
    [{ status: 204 }, { problem: 'empty-file' }],
    [{ padTo: 2 * GIB + 1 }, { problem: 'too-large' }],
    [{ status: 400 }, { problem: 'refused' }],
    [{ status: 401 }, { problem: 'sign-in-required' }],
    [{ status: 403 }, { problem: 'forbidden' }],
    [{ status: 404 }, { problem: 'not-found', status: 404 }],
    [{ status: 500 }, { problem: 'server-error' }],
    [{ status: 429, headers: { 'Retry-After': '7' } }, { retryAfterMs: 7000 }],
    [{ status: 503, headers: later }, { retryAfterMs: 30_000 }],
  ])('of %j is %j', async (habits, refusal) => {
    expect(await check(habits)).toMatchObject({ kind: 'invalid', ...refusal });
  });

  test('names an untrusted certificate and an unknown host, asking only once', async () => {
    const stranger = await startSampleServer();
    const { problem } = await probe(stranger.serve('/a.jpg', { body }).url);
    await stranger.close();
    expect(problem).toBe('certificate');
    expect((await probe('https://nowhere.invalid/a.jpg')).problem).toBe('host-not-found');
    expect(requested).toHaveLength(2);
  });

  test('comes after 15 s for HEAD and GET together', async () => {
    const refuseSlowly = async (_request, response) => {
      await clock.advance(10_000);
      response.writeHead(405).end();
    };
    const checking = check({
      when: ({ method }) => (method === 'HEAD' ? { handler: refuseSlowly } : { silent: true }),
    });
    await expect.poll(methods, { timeout: 20_000 }).toEqual(['HEAD', 'GET']);
    expect(clock.pending()).toEqual([5000]);
    await clock.advance(5000);
    expect((await checking).problem).toBe('timeout');
  });

  test("follows the caller's abort, with no further request", async () => {
    const controller = new AbortController();
    const checking = probe(server.serve('/a.jpg', { silent: true }).url, controller);
    await expect.poll(methods, { timeout: 20_000 }).toEqual(['HEAD']);
    controller.abort();
    expect((await checking).problem).toBe('connection-lost');
    expect(requested).toHaveLength(1);
  });
});

describe('redirects', () => {
  test('are followed, relative or not, and no cookie is sent back', async () => {
    const { origin } = server;
    const hops = [
      ['/start', `${origin}/x/1`],
      ['/x/1', '2'],
      ['/x/2', './3?n=1'],
      ['/x/3', '../4'],
      ['/4', `${origin.replace('https:', '')}/5`],
      ['/5', '/6#part'],
      ['/6', '/7'],
      ['/7', '/sea view.jpg'],
    ];
    hops.forEach(([path, redirectTo], index) => {
      const status = [301, 302, 303, 307, 308][index % 5];
      server.serve(path, { redirectTo, status, headers: { 'Set-Cookie': 'id=1; Path=/' } });
    });
    server.serve('/sea view.jpg', { body });

    const { file } = await probe(`${origin}/start`);
    expect(file).toMatchObject({ finalUrl: `${origin}/sea%20view.jpg`, fileName: 'sea view.jpg' });
    expect(server.requests.map(({ headers }) => headers.cookie)).toEqual(Array(9).fill(undefined));
  });

  test("keep the link's file name when the target has none", async () => {
    const redirectTo = server.serve('/blobs/9f8e7d', { body, type: 'image/jpeg' }).url;
    expect((await check({ redirectTo })).file.fileName).toBe('a.jpg');
  });

  test('end after twenty', async () => {
    expect((await check({ redirectTo: '/a.jpg' })).problem).toBe('too-many-redirects');
    expect(server.requests).toHaveLength(21);
  });

  test.each([
    ['http://plain.invalid/a.jpg', { problem: 'not-https' }],
    ['intent://open', { problem: 'not-https' }],
    ['https://user:pw@host.invalid/a.jpg', { problem: 'bad-redirect' }],
    ['https://%EF%BD%89g.me/a', { problem: 'bad-redirect' }],
    ['https:///a.jpg', { problem: 'bad-redirect' }],
    [undefined, { problem: 'bad-redirect' }],
    ['//www.instagram.com/p/a', { kind: 'networkA', url: 'https://www.instagram.com/p/a' }],
  ])('stop before %s', async (redirectTo, result) => {
    expect(await check({ redirectTo, status: 302 })).toMatchObject(result);
    expect(new Set(requested)).toEqual(new Set([`${server.origin}/a.jpg`]));
  });
});
