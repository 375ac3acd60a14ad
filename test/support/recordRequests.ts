import { PortError } from '@/ports';

/** Lists every URL that the phone is asked to check, and lets only loopback ones through. */
export function recordRequests({ ports }) {
  const requested = [];
  const { headers } = ports.http;
  ports.http.headers = async (request) => {
    requested.push(request.url);
    if (new URL(request.url).hostname !== '127.0.0.1') throw new PortError('host-not-found');
    return headers(request);
  };
  return requested;
}
