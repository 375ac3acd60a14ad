import type { IncomingMessage } from 'node:http';
import type { HttpAnswer, HttpPort } from '@/ports';
import { readBody, type Radio } from './radio';

function answerOf({ statusCode, headersDistinct }: IncomingMessage): HttpAnswer {
  const headers = Object.entries(headersDistinct).map(([name, all]) => [name, all?.join(', ')]);
  return { status: statusCode ?? 0, headers: Object.fromEntries(headers) };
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
    headers: (request) => exchange(request.method, request, async (response) => answerOf(response)),
    range({ first, last, ...request }) {
      const headers = { ...request.headers, range: `bytes=${first}-${last}` };
      return exchange('GET', { ...request, headers }, async (response) => ({
        ...answerOf(response),
        body: response.statusCode === 206 ? await readAtMost(response, last - first + 1) : null,
      }));
    },
  };
}
