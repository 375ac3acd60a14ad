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

/** Fetches the file from where the part ends, reporting progress and minding the limits. */
export async function transfer(run: Run, file: RemoteFile, part: PartFile): Promise<TransferEnd> {
  const job = run.job();
  const expected = job.totalBytes ?? 0;
  const resuming = part.size > 0;
  const connection = new AbortController();
  const stop = () => connection.abort();
  let stoppedFor: unknown = new DownloadError('connection-lost');
  let announced: number | null | undefined;
  let spaceCheckedTo = expected;

  function giveUp(reason: unknown): void {
    stoppedFor = reason;
    stop();
  }

  function onProgress(doneBytes: number, total: number | null): void {
    // Only the first total is the server's: the last one repeats whatever has arrived.
    if (announced === undefined) announced = total;
    const reach = Math.max(doneBytes, announced ?? 0);
    if (reach > MAX_DOWNLOAD_BYTES) return giveUp(new DownloadError('too-large'));
    // More than the rest of the file is not the range that was asked for.
    if (resuming && reach > expected) return giveUp(new PortError('http-status', 416));
    if (doneBytes > spaceCheckedTo) {
      spaceCheckedTo = doneBytes + SPACE_CHECK_EVERY_BYTES;
      run.space.claim(run.id, reach - doneBytes).catch(giveUp);
    }
    run.report({ type: 'progress', doneBytes, totalBytes: totalOf(job, announced, doneBytes) });
  }

  run.signal.addEventListener('abort', stop);
  try {
    const result = await runWithTrailingProgress(run.ports, {
      url: file.finalUrl,
      to: part.path,
      offset: part.size,
      headers: resuming ? getResumeHeaders(file) : {},
      signal: connection.signal,
      onProgress,
    });
    if (result === 'stopped' || connection.signal.aborted) throw stoppedFor;
    return announced === null ? 'unsized' : 'sized';
  } catch (error) {
    const status = error instanceof PortError ? error.status : undefined;
    if (resuming && status && RANGE_REFUSALS.includes(status)) return 'range-refused';
    throw error;
  } finally {
    run.signal.removeEventListener('abort', stop);
  }
}

function getResumeHeaders({ validator }: RemoteFile): Record<string, string> {
  return validator && isValidIfRange(validator) ? { 'If-Range': validator } : {};
}

/** The size to show progress against, or null when none can be believed. */
function totalOf(job: DownloadJob, announced: number | null, doneBytes: number): number | null {
  // Where ranges work, a short answer may be only the first piece.
  const total = job.resumable
    ? Math.max(announced ?? 0, job.totalBytes ?? 0)
    : (announced ?? job.totalBytes);
  return total && total >= doneBytes ? total : null;
}
