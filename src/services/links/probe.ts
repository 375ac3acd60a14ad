import { SECOND_MS } from '@/constants/limits';
import { invalidLink, type LinkProblem, type Probe } from '@/models/link';
import { addressOf } from '@/models/linkAddress';
import { readAnswer } from '@/models/linkAnswer';
import { errorCodeOf, type Ports } from '@/ports';
import { createDeadline } from '../deadline';
import { createHeadersClient, type HeadersRequest } from './headersClient';

export const CHECK_TIMEOUT_MS = 15 * SECOND_MS;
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

export interface ProbeOptions {
  /** Once aborted, the probe ends as `connection-lost`. */
  signal?: AbortSignal;
  /** Skips HEAD, so that the redirects are those that a download will meet. */
  method?: 'GET';
}

/** Never rejects. */
export type ProbeLink = (url: string, options?: ProbeOptions) => Promise<Probe>;

export function createProbe({ ports }: { ports: Pick<Ports, 'http' | 'clock'> }): ProbeLink {
  async function follow(url: string, request: HeadersRequest, signal: AbortSignal): Promise<Probe> {
    const ask = createHeadersClient(ports.http, signal);
    let address = addressOf(url);
    try {
      for (let redirects = 0; address.kind === 'web'; redirects += 1) {
        const answer = await ask(address.url, request);
        if (!REDIRECTS.includes(answer.status)) {
          return readAnswer(address.url, answer, ports.clock.now());
        }
        if (redirects === MAX_REDIRECTS) return invalidLink('too-many-redirects');

        const target = answer.headers.location?.trim();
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

  async function headThenGet(url: string, skipHead: boolean, signal: AbortSignal) {
    if (!skipHead) {
      const head = await follow(url, { method: 'HEAD' }, signal);
      if (head.kind !== 'invalid' || SAME_FOR_GET.includes(head.problem)) return head;
    }
    const ranged = await follow(url, { method: 'GET', headers: { Range: 'bytes=0-0' } }, signal);
    // An empty file has no first byte, and some servers refuse every range.
    const rangeRefused = ranged.kind === 'invalid' && ranged.status === 416;
    return rangeRefused ? follow(url, { method: 'GET' }, signal) : ranged;
  }

  return async (url, { signal, method } = {}) => {
    const deadline = createDeadline(ports.clock, CHECK_TIMEOUT_MS, signal);
    const probe = await headThenGet(url, method === 'GET', deadline.signal);
    deadline.release();
    return deadline.hasPassed() ? invalidLink('timeout') : probe;
  };
}
