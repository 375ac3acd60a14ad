import { SECOND_MS } from '@/constants/limits';
import { invalidLink, type LinkProblem, type Probe } from '@/models/link';
import { addressOf } from '@/models/linkAddress';
import { describeResponse } from '@/models/linkAnswer';
import { errorCodeOf, type Ports } from '@/ports';
import { createDeadline } from '../deadline';
import { createHeadersClient, type HeadersRequest } from './headersClient';

export const CHECK_TIMEOUT_MS = 15 * SECOND_MS;
/** Some servers never respond to HEAD, so the GET starts in parallel after this delay. */
const GET_FALLBACK_DELAY_MS = 5 * SECOND_MS;
/** How servers and firewalls reject a Range header. An empty file also gives 416. */
const RANGE_REJECTION_STATUSES = [400, 403, 405, 406, 412, 416, 501];
const MAX_REDIRECTS = 20;
const REDIRECTS = [301, 302, 303, 307, 308];

// A GET would meet these too. Anything else may be a server that mishandles HEAD.
const SAME_FOR_GET: LinkProblem[] = [
  'not-https',
  'too-many-redirects',
  'too-large',
  'host-not-found',
  'certificate',
];

interface ProbeOptions {
  /** Once aborted, the probe ends as `connection-lost`. */
  signal?: AbortSignal;
  /** Skips HEAD, so that the redirects are those that a download will meet. */
  method?: 'GET';
}

/** Never rejects. */
export type ProbeLink = (url: string, options?: ProbeOptions) => Promise<Probe>;

export function createProbe({ ports }: { ports: Pick<Ports, 'http' | 'clock'> }): ProbeLink {
  async function followRedirects(
    url: string,
    request: HeadersRequest,
    signal: AbortSignal,
  ): Promise<Probe> {
    const fetchHeaders = createHeadersClient(ports.http, signal);
    let address = addressOf(url);
    try {
      for (let redirectCount = 0; address.kind === 'web'; redirectCount += 1) {
        const response = await fetchHeaders(address.url, request);
        if (!REDIRECTS.includes(response.status)) {
          const urls = { originalUrl: url, finalUrl: address.url };
          return describeResponse(urls, response, ports.clock.now());
        }
        if (redirectCount === MAX_REDIRECTS) return invalidLink('too-many-redirects');

        const target = response.headers.location?.trim();
        address = target ? addressOf(target, address.url) : invalidLink('bad-redirect');
        if (address.kind === 'invalid' && address.problem !== 'not-https') {
          return invalidLink('bad-redirect');
        }
      }
      return address;
    } catch (error) {
      const code = errorCodeOf(error);
      const isSpecific = code === 'host-not-found' || code === 'certificate';
      return invalidLink(isSpecific ? code : 'connection-lost');
    }
  }

  async function probeWithGet(url: string, signal: AbortSignal): Promise<Probe> {
    const rangeProbe = await followRedirects(
      url,
      { method: 'GET', headers: { Range: 'bytes=0-0' } },
      signal,
    );
    if (
      rangeProbe.kind !== 'invalid' ||
      !RANGE_REJECTION_STATUSES.includes(rangeProbe.status ?? 0)
    ) {
      return rangeProbe;
    }
    const fullProbe = await followRedirects(url, { method: 'GET' }, signal);
    if (fullProbe.kind !== 'direct') return fullProbe;
    return { ...fullProbe, file: { ...fullProbe.file, resumable: false } };
  }

  function probeWithHeadThenGet(url: string, signal: AbortSignal): Promise<Probe> {
    return new Promise((resolve) => {
      let hasFallbackStarted = false;
      function startFallback(): void {
        if (hasFallbackStarted) return;
        hasFallbackStarted = true;
        void probeWithGet(url, signal).then(resolve);
      }
      const cancelTimer = ports.clock.after(GET_FALLBACK_DELAY_MS, startFallback);

      void followRedirects(url, { method: 'HEAD' }, signal).then((headProbe) => {
        cancelTimer();
        if (headProbe.kind !== 'invalid' || SAME_FOR_GET.includes(headProbe.problem))
          resolve(headProbe);
        else startFallback();
      });
    });
  }

  return async (url, { signal, method } = {}) => {
    const deadline = createDeadline(ports.clock, CHECK_TIMEOUT_MS, signal);
    const runProbe = method === 'GET' ? probeWithGet : probeWithHeadThenGet;
    const probe = await runProbe(url, deadline.signal);
    deadline.release();
    return deadline.hasTimedOut() ? invalidLink('timeout') : probe;
  };
}
