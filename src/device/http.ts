import { fetch } from 'expo/fetch';
import { PortError, type HttpAnswer, type HttpPort, type HttpRequest } from '@/ports';
import { toPortError } from './errors';
import { buildRequestHeaders } from './requestHeaders';

type Response = Awaited<ReturnType<typeof fetch>>;

function sendRequest<Result>(
  method: 'HEAD' | 'GET',
  { url, headers, signal }: HttpRequest,
  readResponse: (response: Response) => Result | Promise<Result>,
): Promise<Result> {
  const controller = new AbortController();
  let rejectAsAborted = () => {};
  return new Promise<Result>((resolve, reject) => {
    // A body that fails just as reading starts never settles, so this does not wait for it.
    rejectAsAborted = () => reject(new PortError('aborted'));
    if (signal.aborted) return rejectAsAborted();
    signal.addEventListener('abort', rejectAsAborted);
    fetch(url, {
      method,
      headers: buildRequestHeaders(headers),
      credentials: 'omit',
      redirect: 'manual',
      signal: controller.signal,
    })
      .then(readResponse)
      .then(resolve, (error: unknown) => reject(toPortError(error, 'connection')));
  }).finally(() => {
    signal.removeEventListener('abort', rejectAsAborted);
    // Nothing else stops the library from buffering the whole body.
    controller.abort();
  });
}

function answerOf(response: Response): HttpAnswer {
  const headers: HttpAnswer['headers'] = {};
  response.headers.forEach((value, name) => (headers[name] = value));
  return { status: response.status, headers };
}

async function readAtMost(response: Response, limit: number): Promise<Uint8Array | null> {
  const declared = Number(response.headers.get('content-length'));
  if (declared > limit || !response.body) return null;

  const reader = response.body.getReader();
  const bytes = new Uint8Array(limit);
  let length = 0;
  for (let chunk = await reader.read(); !chunk.done; chunk = await reader.read()) {
    if (length + chunk.value.length > limit) return null;
    bytes.set(chunk.value, length);
    length += chunk.value.length;
  }
  // A body that was cut before reading began ends as if it were whole.
  if (length < declared) throw new PortError('connection');
  return bytes.subarray(0, length);
}

export const http: HttpPort = {
  headers: (request) => sendRequest(request.method, request, answerOf),
  range({ first, last, ...request }) {
    const headers = { ...request.headers, range: `bytes=${first}-${last}` };
    return sendRequest('GET', { ...request, headers }, async (response) => ({
      ...answerOf(response),
      body: response.status === 206 ? await readAtMost(response, last - first + 1) : null,
    }));
  },
};
