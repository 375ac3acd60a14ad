import {
  hasEnded,
  isActive,
  isClosed,
  isSameVersion,
  type DownloadJob,
} from '@/models/downloadJob';
import { createJob } from '@/models/downloadMachine';
import type { DownloadOffer } from '@/models/link';
import { newId } from '@/utils/id';
import type { DownloadContext, DownloadDeps } from './context';
import { createJobs } from './jobs';
import { createPartFiles } from './partFiles';
import { createRemote } from './remote';
import { createRunner } from './runner';
import { createSpace } from './space';
import type { DownloadService, ReplaceOutcome } from './types';
import { recordJobResult, recover, tidy } from './upkeep';

export function createDownloadService(deps: DownloadDeps): DownloadService {
  const { ports, connection } = deps;
  const jobs = createJobs(ports, onNewState);
  const parts = createPartFiles(ports.files);
  const context: DownloadContext = { ...deps, jobs, parts, space: createSpace(ports.files, jobs) };
  const runner = createRunner(context);
  let starting: Promise<void> | undefined;

  function onNewState(job: DownloadJob): void {
    if (hasEnded(job)) void recordJobResult(context, job);
    // A run tidies up itself, once its file is closed.
    if (isClosed(job) && !runner.isBusyWith(job.id)) void tidy(context, job.id);
    runner.advanceSoon();
  }

  async function start(): Promise<void> {
    await jobs.load();
    await recover(context);
    await connection.refresh();
    runner.start();
  }

  /** Skips a failed job whose bytes belong to another version than the one just checked. */
  function findReusableJob({ url, file }: DownloadOffer): DownloadJob | undefined {
    const jobsWithUrl = jobs.all().filter((job) => job.url === url);
    return (
      jobsWithUrl.find(isActive) ??
      jobsWithUrl.find((job) => job.doneBytes === 0 || isSameVersion(job, file))
    );
  }

  function enqueue(offer: DownloadOffer): string {
    const existingJob = findReusableJob(offer);
    if (existingJob) {
      const { id } = existingJob;
      jobs.dispatch(id, hasEnded(existingJob) ? { type: 'relink', offer } : { type: 'resume' });
      return id;
    }
    const job = createJob(newId(), offer, ports.clock.now());
    jobs.add(job);
    return job.id;
  }

  async function replaceLink(
    id: string,
    offer: DownloadOffer,
    signal?: AbortSignal,
  ): Promise<ReplaceOutcome> {
    const job = jobs.find(id);
    const part = await parts.of(id);
    if (job && part.size > 0) {
      const remote = createRemote(deps, signal);
      const file = await remote.locate(offer.url);
      if (!(await remote.matchesPartFile(file, job, part))) return 'different-file';
    }
    // The job can be cancelled or retried while the comparison is in flight.
    if (jobs.find(id)?.state !== 'failed') return 'not-failed';
    jobs.dispatch(id, { type: 'relink', offer });
    return 'replaced';
  }

  async function erase(shouldGo: (job: DownloadJob) => boolean): Promise<void> {
    await jobs.load();
    const gone = new Set(await jobs.forget(shouldGo));
    const withBytes = await parts.jobIds().catch(() => []);
    for (const id of withBytes) if (gone.has(id)) await tidy(context, id);
    await jobs.purge();
  }

  return {
    store: jobs.store,
    load: jobs.load,
    start: () => (starting ??= start()),
    enqueue,
    pause: (id) => jobs.dispatch(id, { type: 'pause' }),
    resume: (id) => jobs.dispatch(id, { type: 'resume' }),
    retry: (id) => jobs.dispatch(id, { type: 'retry' }),
    cancel: (id) => jobs.dispatch(id, { type: 'cancel' }),
    replaceLink: (id, offer, signal) => replaceLink(id, offer, signal).catch(() => 'unreachable'),
    removeEndedBefore: (time) => erase(({ endedAt }) => endedAt !== null && endedAt < time),
    clearFinished: () => erase(isClosed),
  };
}
