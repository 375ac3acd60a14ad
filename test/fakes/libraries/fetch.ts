// expo/fetch: NativeRequest.kt, NativeResponse.kt and TransparentCompressionInterceptor.kt
import { EventEmitter, once } from 'node:events';
import type { Readable } from 'node:stream';
import { createGunzip } from 'node:zlib';
import { handToJavaScript, nativeTurn } from '../android/calls';
import { device } from '../android/device';
import { execute, hasHeader } from '../android/okHttp';

interface Init {
  method?: string;
  headers?: Record<string, string>;
  credentials?: 'include' | 'omit';
  redirect?: 'follow' | 'manual';
  signal?: AbortSignal;
}

/** OkHttp decodes header bytes as UTF-8, and Node as Latin-1. */
const decodeHeader = (value: string) => Buffer.from(value, 'latin1').toString('utf8');

/** Takes in the whole body whether or not anyone reads it. Only a reader is told of a cut. */
function bufferBody(source: Readable) {
  const changes = new EventEmitter();
  const queued: Buffer[] = [];
  const body = { ended: false, streaming: false, failed: false };
  source.on('data', (chunk) => changes.emit('change', queued.push(chunk)));
  source.on('error', () => (body.failed = body.streaming));
  source.on('close', () => changes.emit('change', (body.ended = true)));

  async function read() {
    await nativeTurn();
    while (device.habits.readsBodyLate && !body.ended) await once(changes, 'change');
    body.streaming = true;
    while (queued.length === 0 && !body.ended) await once(changes, 'change');
    if (body.failed) throw new Error('unexpected end of stream');
    if (queued.length === 0) return { done: true };
    return { done: false, value: handToJavaScript(Buffer.concat(queued.splice(0))) };
  }

  return {
    body: { getReader: () => ({ read }) },
    async bytes() {
      while (!body.ended) await once(changes, 'change');
      return handToJavaScript(Buffer.concat(queued));
    },
  };
}

export async function fetch(url: string, init: Init = {}) {
  const { method = 'GET', signal = new AbortController().signal } = init;
  const keepsCookies = init.credentials !== 'omit';
  const sent = Object.entries(init.headers ?? {});
  if (!hasHeader(sent, 'accept-encoding')) sent.push(['Accept-Encoding', 'zstd, br, gzip']);
  if (keepsCookies && device.cookie) sent.push(['Cookie', device.cookie]);

  await nativeTurn();
  const followRedirects = init.redirect !== 'manual';
  const response = await execute({ url, method, headers: sent, followRedirects, signal }).catch(
    (error) => Promise.reject(new Error(`fetch failed: ${error.message}`)),
  );

  const headers = new Map(
    Object.entries(response.headersDistinct).map(([name, all]) => [
      name,
      decodeHeader(all!.join(', ')),
    ]),
  );
  if (keepsCookies) device.cookie = headers.get('set-cookie') ?? device.cookie;
  const compressed = method !== 'HEAD' && headers.get('content-encoding') === 'gzip';
  if (compressed) ['content-encoding', 'content-length'].forEach((name) => headers.delete(name));

  return {
    status: response.statusCode!,
    headers: {
      get: (name: string) => headers.get(name) ?? null,
      forEach: (visit: (value: string, name: string) => void) => headers.forEach(visit),
    },
    ...bufferBody(compressed ? response.pipe(createGunzip()) : response),
  };
}
