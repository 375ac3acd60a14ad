import { parse as parseContentRange } from 'content-range';
import { KIB, SECOND_MS } from '@/constants/limits';
import { isSameVersion, type DownloadJob } from '@/models/downloadJob';
import type { Probe, RemoteFile } from '@/models/link';
import { getFileSize, getValidator, problemOfStatus, retryAfterOf } from '@/models/linkAnswer';
import type { HttpAnswer } from '@/ports';
import { createDeadline } from '../deadline';
import type { DownloadDeps } from './context';
import { DownloadError } from './failure';
import type { PartFile } from './partFiles';

/** With the one byte that following the link fetches, a resume repeats 64 KiB. */
const OVERLAP_BYTES = 64 * KIB - 1;
// Longer than a link check's timeout, because `OVERLAP_BYTES` must arrive on a slow connection.
const RESPONSE_TIMEOUT_MS = 30 * SECOND_MS;

/** The server has the file, but will not send that part of it. */
export const RANGE_REFUSALS = [412, 416];

export type Remote = ReturnType<typeof createRemote>;

/** The requests made before and after a transfer, which exposes no response headers itself. */
export function createRemote({ ports, probe }: DownloadDeps, signal?: AbortSignal) {
  async function runWithTimeout<T>(sendRequest: (signal: AbortSignal) => Promise<T>): Promise<T> {
    const deadline = createDeadline(ports.clock, RESPONSE_TIMEOUT_MS, signal);
    try {
      return await sendRequest(deadline.signal);
    } catch (error) {
      throw deadline.hasTimedOut() ? new DownloadError('timeout') : error;
    } finally {
      deadline.release();
    }
  }

  return {
    /** Follows the redirects of `url` again, because the previous `finalUrl` may have expired. */
    locate: async (url: string) => fileOf(await probe(url, { signal, method: 'GET' })),

    /** True if `part` holds the first bytes of `file`, judged by its version and last 64 KiB. */
    async matchesPartFile(file: RemoteFile, job: DownloadJob, part: PartFile): Promise<boolean> {
      if (!isSameVersion(job, file) || part.size === 0 || part.size > (file.size ?? 0)) {
        return false;
      }

      const first = Math.max(0, part.size - OVERLAP_BYTES);
      const request = { url: file.finalUrl, headers: {}, first, last: part.size - 1 };
      const { body, ...response } = await runWithTimeout((signal) =>
        ports.http.range({ ...request, signal }),
      );
      if (file.resumable && response.status >= 400 && !RANGE_REFUSALS.includes(response.status)) {
        const retryAfterMs = retryAfterOf(response, ports.clock.now());
        throw new DownloadError(problemOfStatus(response.status), retryAfterMs);
      }
      if (!isRangeOfFile(file, response, first)) return false;

      const localBytes = await ports.files.read(part.path, first, part.size - first);
      return (
        localBytes.length === body?.length &&
        localBytes.every((byte, index) => byte === body[index])
      );
    },

    /** Repeats the request of a transfer from `offset`, to read its response headers. */
    fetchHeaders({ finalUrl: url }: RemoteFile, offset: number): Promise<HttpAnswer> {
      const headers = { ...(offset > 0 && { Range: `bytes=${offset}-` }) };
      return runWithTimeout((signal) =>
        ports.http.headers({ url, method: 'GET', headers, signal }),
      );
    },
  };
}

export function isRangeOfFile(file: RemoteFile, response: HttpAnswer, first: number): boolean {
  return (
    response.status === 206 &&
    parseContentRange(response.headers['content-range'] ?? '')?.start === first &&
    getFileSize(response) === file.size &&
    getValidator(response) === file.validator
  );
}

function fileOf(found: Probe): RemoteFile {
  if (found.kind === 'direct') return found.file;
  if (found.kind === 'invalid') throw new DownloadError(found.problem, found.retryAfterMs);
  // It has come to lead to a platform, which is never requested.
  throw new DownloadError('bad-redirect');
}
