import type { IncomingMessage } from 'node:http';
import type { HttpAnswer, HttpPort } from '@/ports';
import { asUtf8, readBody, type Radio } from './radio';

function answerOf(method: string, { statusCode, headersDistinct }: IncomingMessage): HttpAnswer {
  const headers = Object.fromEntries(
    Object.entries(headersDistinct).map(([name, all = []]) => [name, asUtf8(all.join(', '))]),
  );
  // expo/fetch hides that a GET was compressed, even when that was not asked for.
  if (method === 'GET' && /^(gzip|br|zstd)$/i.test(headers['content-encoding'] ?? '')) {
    delete headers['content-encoding'];
    delete headers['content-length'];
  }
  return { status: statusCode ?? 0, headers };
}

async function readAtMost(response: IncomingMessage, limit: number): Promise<Uint8Array | null> {
  const chunks: Buffer[] = [];
  let length = 0;
  try {
    await readBody(response, (chunk) => {
      length += chunk.length;
      if (length > limit) throw new RangeError('The body is longer than the range.');
      chunks.push(chunk);
    });
  } catch (error) {
    if (length > limit) return null;
    throw error;
  }
  return new Uint8Array(Buffer.concat(chunks));
}

export function createHttp({ exchange }: Radio): HttpPort {
  return {
    headers: (request) =>
      exchange(request.method, request, async (response) => answerOf(request.method, response)),
    range({ first, last, ...request }) {
      const headers = { ...request.headers, range: `bytes=${first}-${last}` };
      return exchange('GET', { ...request, headers }, async (response) => ({
        ...answerOf('GET', response),
        body: response.statusCode === 206 ? await readAtMost(response, last - first + 1) : null,
      }));
    },
  };
}
