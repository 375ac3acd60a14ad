import { describe, expect, it, vi } from 'vitest';
import { GIB } from '@/constants/limits';
import { PHONES, WAIT, expectCode, startServerForFile } from './phones';

const server = await startServerForFile();
const BODY = '0123456789';

const request = (url: string, signal = new AbortController().signal) => ({
  url,
  signal,
  method: 'GET' as const,
  headers: {},
  first: 2,
  last: 5,
});

describe.each(PHONES)('http on $name', ({ start }) => {
  const connect = () => start([server.ca]).ports.http;

  it.each(['HEAD', 'GET'] as const)('gives the status and headers of a %s', async (method) => {
    const file = server.serve('/a.jpg', { body: BODY, headers: { 'X-Mixed-Case': 'Kept' } });
    const answer = await connect().headers({ ...request(file.url), method });

    expect(answer).toMatchObject({
      status: 200,
      headers: { 'content-type': 'image/jpeg', 'content-length': '10', 'x-mixed-case': 'Kept' },
    });
    expect(file.requests).toMatchObject([{ method }]);
  });

  it('follows no redirect, and takes a refusal as an answer', async () => {
    const http = connect();
    const target = server.serve('/target.jpg', { status: 404 });
    const { url } = server.serve('/short', { redirectTo: '/target.jpg' });

    const redirect = await http.headers(request(url));
    expect(redirect).toMatchObject({ status: 302, headers: { location: '/target.jpg' } });
    expect(target.requests).toEqual([]);
    expect((await http.headers(request(target.url))).status).toBe(404);
  });

  it('sends no cookie back, and asks once for the plain bytes', async () => {
    const http = connect();
    const file = server.serve('/a.jpg', { body: BODY, headers: { 'set-cookie': 'id=1' } });
    await http.headers(request(file.url));
    await http.range({ ...request(file.url), headers: { 'Accept-Encoding': 'identity' } });

    expect(
      file.requests.map(({ headers }) => [headers.cookie, headers['accept-encoding']]),
    ).toEqual([
      [undefined, 'identity'],
      [undefined, 'identity'],
    ]);
  });

  it.each(['headers', 'range'] as const)('%s hangs up on a huge body', async (call) => {
    const file = server.serve('/huge.mp4', { padTo: GIB, ranges: 'ignored', holdAt: 1000 });
    expect((await connect()[call](request(file.url))).status).toBe(200);
    await vi.waitFor(() => expect(file.requests).toMatchObject([{ closed: true }]), WAIT);
  });

  it('shows that a server compresses regardless only on a HEAD', async () => {
    const http = connect();
    const asked = request(server.serve('/a.jpg', { body: BODY, gzip: true }).url);
    const [head, get] = [
      await http.headers({ ...asked, method: 'HEAD' }),
      await http.headers(asked),
    ];

    expect(head.headers['content-encoding']).toBe('gzip');
    expect(get.headers).not.toHaveProperty('content-encoding');
    expect(get.headers).not.toHaveProperty('content-length');
  });

  it('reads a range', async () => {
    const answer = await connect().range(request(server.serve('/a.mp4', { body: BODY }).url));
    expect(answer).toMatchObject({ status: 206, headers: { 'content-range': 'bytes 2-5/10' } });
    expect(Buffer.from(answer.body!).toString()).toBe('2345');
  });

  it.each([
    ['a 200', 200, {}],
    ['a 206 that declares too much', 206, { 'content-length': '10' }],
    ['a 206 that just keeps coming', 206, {}],
  ])('gives no body for %s', async (_, status, headers) => {
    const { url } = server.serve('/a.mp4', {
      handler: (_request, response) => void response.writeHead(status, headers).write(BODY),
    });
    expect(await connect().range(request(url))).toMatchObject({ status, body: null });
  });

  it('rejects a range that is cut short', async () => {
    const { url } = server.serve('/a.mp4', { body: BODY, cutAt: 4 });
    await expectCode(connect().range(request(url)), 'connection');
  });

  it.each([
    ['the headers', { silent: true }],
    ['the body', { body: BODY, holdAt: 4 }],
  ])('can be aborted while it waits for %s', async (_, habits) => {
    const file = server.serve('/slow.mp4', habits);
    const stop = new AbortController();
    const answer = connect().range(request(file.url, stop.signal));
    await vi.waitFor(() => expect(file.requests).toHaveLength(1), WAIT);
    stop.abort();

    await expectCode(answer, 'aborted');
    await vi.waitFor(() => expect(file.requests).toMatchObject([{ closed: true }]), WAIT);
  });

  it('sends nothing once aborted', async () => {
    const file = server.serve('/a.jpg', { body: BODY });
    await expectCode(connect().headers(request(file.url, AbortSignal.abort())), 'aborted');
    expect(file.requests).toEqual([]);
  });

  it('tells a dropped connection, a bad certificate and no network apart', async () => {
    const { url } = server.serve('/certificate.jpg', { handler: ({ socket }) => socket.destroy() });
    await expectCode(connect().headers(request(url)), 'connection');

    const { ports, controls } = start();
    await expectCode(ports.http.headers(request(url)), 'certificate');
    controls.setConnection('offline');
    await expectCode(ports.http.headers(request(url)), 'host-not-found');
  });
});
