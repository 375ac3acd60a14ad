import { createHash, randomUUID } from 'node:crypto';
import { gzipSync } from 'node:zlib';
import mime from 'mime';
import type { Habits, LoggedRequest } from './types';

export interface Answer {
  status: number;
  headers: Record<string, string>;
  /** Bytes `start` up to `end` are sent. Those past `content` are zeros. */
  content: Buffer;
  start: number;
  end: number;
}

export function planAnswer(path: string, request: LoggedRequest, habits: Habits): Answer {
  const answer = planRefusal(request, habits) ?? planFile(path, request, habits);
  return {
    ...answer,
    headers: { ...answer.headers, ...habits.headers },
    end: request.method === 'HEAD' ? answer.start : answer.end,
  };
}

function withoutBody(status: number, headers: Answer['headers'] = {}): Answer {
  return { status, headers, content: Buffer.alloc(0), start: 0, end: 0 };
}

function planRefusal(request: LoggedRequest, habits: Habits): Answer | null {
  if (request.method === 'HEAD' && habits.headStatus) return withoutBody(habits.headStatus);
  if (habits.redirectTo) return withoutBody(habits.status ?? 302, { location: habits.redirectTo });
  return habits.status ? withoutBody(habits.status) : null;
}

function planFile(path: string, request: LoggedRequest, habits: Habits): Answer {
  const content = contentOf(habits);
  const size = habits.padTo ?? content.length;
  const type = habits.type === undefined ? mime.getType(path) : habits.type;
  const etag = etagOf(content, size, habits.etag);
  const advertised = habits.ranges !== 'none' && habits.ranges !== 'unadvertised';
  const headers: Answer['headers'] = {
    ...(type && { 'content-type': type }),
    ...(etag && { etag }),
    ...(advertised && { 'accept-ranges': 'bytes' }),
    ...(habits.gzip && { 'content-encoding': 'gzip' }),
  };

  const range = rangeAskedFor(request, habits, etag);
  if (!range) {
    if (!habits.noLength) headers['content-length'] = String(size);
    return { status: 200, headers, content, start: 0, end: size };
  }
  if (habits.ranges === 'refused' || range.start >= size) {
    return withoutBody(416, { 'content-range': `bytes */${size}` });
  }
  const start = Math.max(0, range.start - (habits.rangeShift ?? 0));
  const end = Math.min(size, start + Math.min(range.length, habits.rangeCap ?? Infinity));
  headers['content-range'] = `bytes ${start}-${end - 1}/${habits.noLength ? '*' : size}`;
  headers['content-length'] = String(end - start);
  return { status: 206, headers, content, start, end };
}

function contentOf({ body = '', gzip }: Habits): Buffer {
  if (gzip) return gzipSync(body);
  return typeof body === 'string'
    ? Buffer.from(body)
    : Buffer.from(body.buffer, body.byteOffset, body.length);
}

function etagOf(content: Buffer, size: number, habit: Habits['etag']): string | null {
  if (habit === 'none') return null;
  if (habit === 'rotating') return `"${randomUUID()}"`;
  const tag = `"${createHash('md5').update(content).digest('hex')}-${size}"`;
  return habit === 'weak' ? `W/${tag}` : tag;
}

function rangeAskedFor({ headers }: LoggedRequest, habits: Habits, etag: string | null) {
  const [, first, last] = /^bytes=(\d+)-(\d*)$/.exec(headers.range ?? '') ?? [];
  if (!first || habits.ranges === 'none' || habits.ranges === 'ignored') return null;

  const condition = headers['if-range'];
  const isCurrent =
    (condition === etag && habits.etag !== 'weak') ||
    Object.values(habits.headers ?? {}).some((ownValidator) => ownValidator === condition);
  if (condition && !isCurrent && !habits.ignoreIfRange) return null;

  const start = Number(first);
  return { start, length: last ? Number(last) - start + 1 : Infinity };
}
