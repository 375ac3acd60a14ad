import { PortError, type HttpRequest, type Ports } from '@/ports';

const LOOPBACK_URL_PATTERN = /^https?:\/\/(127\.0\.0\.1|localhost)(:\d+)?(\/|$)/;

/** Calls `onRequest` before each request of the network ports. If it throws, the request rejects. */
function interceptRequests({ http, transfer }: Ports, onRequest: (url: string) => void) {
  const wrapMethod =
    <Request extends HttpRequest, Result>(sendRequest: (request: Request) => Promise<Result>) =>
    async (request: Request) => {
      onRequest(request.url);
      return sendRequest(request);
    };
  http.headers = wrapMethod(http.headers);
  http.range = wrapMethod(http.range);
  transfer.run = wrapMethod(transfer.run);
}

/** Rejects each request to a non-loopback host before any DNS query is sent. */
export function blockExternalRequests(ports: Ports) {
  interceptRequests(ports, (url) => {
    if (!LOOPBACK_URL_PATTERN.test(url)) throw new PortError('host-not-found');
  });
}

/** Returns a live list of every URL passed to the network ports. */
export function recordRequests({ ports }: { ports: Ports }): string[] {
  const requestedUrls: string[] = [];
  interceptRequests(ports, (url) => requestedUrls.push(url));
  return requestedUrls;
}
