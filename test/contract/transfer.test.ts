import { describe, expect, it, vi } from 'vitest';
import type { PrivatePath, TransferRequest } from '@/ports';
import {
  PHONES,
  WAIT,
  expectCode,
  putPrivate,
  readPrivate,
  startServerForFile,
  type Phone,
} from './phones';

const server = await startServerForFile();
const BODY = '0123456789';
const PART: PrivatePath = ['documents', 'downloads', 'job', 'file.part'];

function begin(phone: Phone, url: string, request: Partial<TransferRequest> = {}) {
  const stopper = new AbortController();
  const progress: [number, number | null][] = [];
  const result = phone.ports.transfer.run({
    url,
    to: PART,
    offset: 0,
    headers: {},
    signal: stopper.signal,
    onProgress: (done, total) => progress.push([done, total]),
    ...request,
  });
  return { result, progress, stop: () => stopper.abort() };
}

const held = (phone: Phone) => readPrivate(phone, PART).toString();

describe.each(PHONES)('transfer on $name', ({ start }) => {
  it('follows a redirect and writes the body into a new folder', async () => {
    const phone = start([server.ca]);
    const file = server.serve('/a.mp4?s=%2B', { body: BODY });
    const { result, progress } = begin(phone, server.serve('/s', { redirectTo: file.url }).url);

    expect(await result).toBe('ended');
    expect(held(phone)).toBe(BODY);
    expect(progress.at(-1)).toEqual([10, 10]);
    expect(file.requests).toMatchObject([
      { target: '/a.mp4?s=%2B', headers: { 'accept-encoding': 'identity' } },
    ]);
  });

  it.each([
    [{}, 10],
    [{ noLength: true }, null],
  ])('with %j reports a total of %j, and keeps the bytes when stopped', async (habits, total) => {
    const phone = start([server.ca]);
    const file = server.serve('/a.mp4', { body: BODY, holdAt: 4, ...habits });
    const { result, progress, stop } = begin(phone, file.url);
    await vi.waitFor(() => expect(progress).toEqual([[4, total]]), WAIT);
    stop();

    expect(await result).toBe('stopped');
    expect(held(phone)).toBe('0123');
  });

  it.each([
    ['sends some bytes', { body: BODY, holdAt: 4 }],
    ['never answers', { silent: true }],
  ])('stops in the tick that it began, when the server %s', async (_, habits) => {
    const { result, stop } = begin(start([server.ca]), server.serve('/early.mp4', habits).url);
    stop();
    expect(await result).toBe('stopped');
  });

  it('sends nothing when stopped beforehand', async () => {
    const file = server.serve('/a.mp4', { body: BODY });
    const { result } = begin(start([server.ca]), file.url, { signal: AbortSignal.abort() });
    expect(await result).toBe('stopped');
    expect(file.requests).toEqual([]);
  });

  it('continues from an offset, counting from the start of the file', async () => {
    const phone = start([server.ca]);
    await putPrivate(phone, PART, 'held');
    const file = server.serve('/a.mp4', { body: BODY, holdAt: 6, ignoreIfRange: true });
    const { result, progress } = begin(phone, file.url, {
      offset: 4,
      headers: { 'If-Range': '"v"' },
    });
    await vi.waitFor(() => expect(progress).toEqual([[6, 10]]), WAIT);
    file.release();

    expect(await result).toBe('ended');
    expect(held(phone)).toBe('held456789');
    expect(file.requests).toMatchObject([{ headers: { range: 'bytes=4-', 'if-range': '"v"' } }]);
  });

  it.each([
    ['starts over on a 200', { ranges: 'ignored' as const }, 4, BODY],
    ['appends a 206 from the wrong offset', { rangeShift: 2 }, 4, 'held23456789'],
    ['pads up to an offset past the end', {}, 6, 'held\0\0' + '6789'],
  ])('%s', async (_, habits, offset, expected) => {
    const phone = start([server.ca]);
    await putPrivate(phone, PART, 'held');
    await begin(phone, server.serve('/a.mp4', { body: BODY, ...habits }).url, { offset }).result;
    expect(held(phone)).toBe(expected);
  });

  it.each([403, 416, 503])('rejects with a %i and leaves the file alone', async (status) => {
    const phone = start([server.ca]);
    await putPrivate(phone, PART, 'held');
    const { result } = begin(phone, server.serve('/a.mp4', { status }).url, { offset: 4 });
    await expectCode(result, 'http-status', status);
    expect(held(phone)).toBe('held');
  });

  it.each(['server', 'phone'])('keeps the bytes when the %s cuts it off', async (side) => {
    const phone = start([server.ca]);
    const file = server.serve('/a.mp4', { body: BODY, holdAt: 4 });
    const { result, progress } = begin(phone, file.url);
    await vi.waitFor(() => expect(progress).toHaveLength(1), WAIT);
    if (side === 'server') file.cut();
    else phone.controls.setConnection('offline');

    await expectCode(result, 'connection');
    expect(held(phone)).toBe('0123');
  });

  it('names a full disk', async () => {
    const phone = start([server.ca]);
    phone.controls.setFreeBytes(5);
    await expectCode(begin(phone, server.serve('/a.mp4', { body: BODY }).url).result, 'no-space');
  });

  it('names a bad certificate', async () => {
    const { url } = server.serve('/a.mp4', { body: BODY });
    await expectCode(begin(start(), url).result, 'certificate');
  });
});
