import { Axios } from 'axios';
import type { HttpAnswer, HttpPort } from '@/ports';

export interface HeadersRequest {
  method: 'HEAD' | 'GET';
  headers?: Record<string, string>;
}

/**
 * Asks for one URL's status and headers. axios's own adapters would send cookies, follow
 * redirects unchecked, and hold a whole body in memory when a server ignores Range.
 */
export function createHeadersClient(http: HttpPort, signal: AbortSignal) {
  const client = new Axios({
    async adapter(config) {
      const answer = await http.headers({
        url: config.url ?? '',
        method: config.method === 'head' ? 'HEAD' : 'GET',
        headers: { ...config.headers.toJSON(true) },
        signal,
      });
      return { ...answer, data: answer, statusText: '', config };
    },
  });

  return async (url: string, request: HeadersRequest): Promise<HttpAnswer> => {
    const response = await client.request<HttpAnswer>({ ...request, url, signal });
    return response.data;
  };
}
