import { hasEnded, isClosed, type DownloadJob, type EndedJob } from '@/models/downloadJob';
import type { HistoryEntry } from '@/models/history';
import type { DownloadContext } from './context';

function needsBytes(job: DownloadJob | undefined): boolean {
  if (!job || isClosed(job) || job.error === 'too-large') return false;
  return job.resumable || job.fetched || job.state === 'running';
}

/** Takes a job's progress from the disk, which is ahead of the last report. */
export async function measure({ jobs, parts }: DownloadContext, id: string): Promise<void> {
  const part = await parts.of(id).catch(() => null);
  if (part) jobs.dispatch(id, { type: 'measured', heldBytes: part.size });
}

/** Removes a job's bytes if it has no more use for them. What stays goes at the next start. */
export async function tidy(context: DownloadContext, id: string): Promise<void> {
  const { jobs, parts } = context;
  const stored = await jobs.persist();
  // While the records show a saved job as unfinished, its bytes spare a second download.
  if (needsBytes(jobs.find(id)) || (!stored && jobs.find(id)?.state === 'done')) return;
  await parts.discard(id).catch(() => undefined);
  await measure(context, id);
  // The bytes may have been what filled the disk.
  await jobs.persist();
}

/** Removes the folders of jobs that are closed or gone. */
async function sweep(context: DownloadContext): Promise<void> {
  const { jobs, parts } = context;
  const ids = await parts.jobIds().catch(() => []);
  const closed = ids.flatMap((id) => jobs.find(id) ?? []).filter(isClosed);
  const unwanted = [...closed.map((job) => job.id), ...(await jobs.unknownAmong(ids))];
  for (const id of unwanted) await tidy(context, id);
}

export async function recordJobResult({ jobs, history }: DownloadContext, job: EndedJob) {
  const { id, fileName, source, state, error, attempts } = job;
  // The final state is persisted first, so that after a kill the job does not run and record again.
  await jobs.persist();
  const isStored = await history.record({
    jobId: id,
    displayName: fileName,
    source,
    result: state,
    reason: error ?? undefined,
  });
  const latest = jobs.find(id);
  const isSameAttempt = latest?.state === state && latest.attempts === attempts;
  if (isStored && isSameAttempt) jobs.dispatch(id, { type: 'recorded' });
}

/** The kill may have come just after the entry was written. */
async function settleHistory(context: DownloadContext, job: EndedJob): Promise<void> {
  const { jobs, history } = context;
  await history.load();
  const isItsEntry = ({ jobId, result, at }: HistoryEntry) =>
    jobId === job.id && result === job.state && at >= (job.endedAt ?? 0);
  const { entries } = history.store.getState();
  if (entries.some(isItsEntry)) jobs.dispatch(job.id, { type: 'recorded' });
  else await recordJobResult(context, job);
}

/** Squares the records with the disk and the history, however the app last stopped. */
export async function recover(context: DownloadContext): Promise<void> {
  const { jobs } = context;
  const unsettled = jobs.all().filter((job) => !isClosed(job) || job.owesHistory);
  for (const job of unsettled) {
    if (hasEnded(job) && job.owesHistory) await settleHistory(context, job);
    await measure(context, job.id);
    jobs.dispatch(job.id, { type: 'interrupted' });
    await tidy(context, job.id);
  }
  await sweep(context);
}
