import { MAX_DOWNLOAD_BYTES, MIB } from '@/constants/limits';
import type { DownloadJob } from '@/models/downloadJob';
import type { RemoteFile } from '@/models/link';
import { isValidIfRange } from '@/models/linkAnswer';
import { PortError } from '@/ports';
import { DownloadError } from '../failure';
import type { PartFile } from '../partFiles';
import { RANGE_REFUSALS } from '../remote';
import { runWithTrailingProgress } from './trailingProgress';
import type { Run } from './types';

const SPACE_CHECK_EVERY_BYTES = 4 * MIB;

/** A body that ended `unsized` came with no length, so its end may have been a cut. */
export type TransferEnd = 'sized' | 'unsized' | 'range-refused';

/** Downloads `file` from offset `part.size`, reports progress, and enforces the size limits. */
export async function transferFile(
  run: Run,
  file: RemoteFile,
  part: PartFile,
): Promise<TransferEnd> {
  const job = run.job();
  const expectedBytes = job.totalBytes ?? 0;
  const isResuming = part.size > 0;
  const controller = new AbortController();
  const abortTransfer = () => controller.abort();
  let abortReason: unknown = new DownloadError('connection-lost');
  let declaredBytes: number | null | undefined;
  let nextSpaceCheckBytes = expectedBytes;

  function failTransfer(reason: unknown): void {
    abortReason = reason;
    abortTransfer();
  }

  function onProgress(doneBytes: number, total: number | null): void {
    // Only the first `total` comes from the server. The last one equals `doneBytes`.
    if (declaredBytes === undefined) declaredBytes = total;
    const minFileBytes = Math.max(doneBytes, declaredBytes ?? 0);
    if (minFileBytes > MAX_DOWNLOAD_BYTES) return failTransfer(new DownloadError('too-large'));
    // A body that extends past `expectedBytes` is not the requested range.
    if (isResuming && minFileBytes > expectedBytes)
      return failTransfer(new PortError('http-status', 416));
    if (doneBytes > nextSpaceCheckBytes) {
      nextSpaceCheckBytes = doneBytes + SPACE_CHECK_EVERY_BYTES;
      run.space.claim(run.id, minFileBytes - doneBytes).catch(failTransfer);
    }
    run.report({
      type: 'progress',
      doneBytes,
      totalBytes: getProgressTotal(job, declaredBytes, doneBytes),
    });
  }

  run.signal.addEventListener('abort', abortTransfer);
  try {
    const result = await runWithTrailingProgress(run.ports, {
      url: file.finalUrl,
      to: part.path,
      offset: part.size,
      headers: isResuming ? getResumeHeaders(file) : {},
      signal: controller.signal,
      onProgress,
    });
    if (result === 'stopped' || controller.signal.aborted) throw abortReason;
    return declaredBytes === null ? 'unsized' : 'sized';
  } catch (error) {
    const status = error instanceof PortError ? error.status : undefined;
    if (isResuming && status && RANGE_REFUSALS.includes(status)) return 'range-refused';
    throw error;
  } finally {
    run.signal.removeEventListener('abort', abortTransfer);
  }
}

function getResumeHeaders({ validator }: RemoteFile): Record<string, string> {
  return validator && isValidIfRange(validator) ? { 'If-Range': validator } : {};
}

/** Returns the total for the progress bar, or null if it is unknown or below `doneBytes`. */
function getProgressTotal(
  job: DownloadJob,
  declaredBytes: number | null,
  doneBytes: number,
): number | null {
  // If the server supports ranges, `declaredBytes` may cover only the first range.
  const total = job.resumable
    ? Math.max(declaredBytes ?? 0, job.totalBytes ?? 0)
    : (declaredBytes ?? job.totalBytes);
  return total && total >= doneBytes ? total : null;
}
