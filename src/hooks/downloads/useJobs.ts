import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { MINUTE_MS } from '@/constants/limits';
import { useApp, useNow } from '@/hooks/app';
import { isActive, isClosed, phaseOf, type DownloadJob } from '@/models/downloadJob';
import { selectActiveCount, type DownloadsState } from '@/stores/downloads';

const RECENTLY_DONE_MS = 10 * MINUTE_MS;
const MAX_RECENTLY_DONE_JOBS = 3;

function useDownloads<Selected>(select: (state: DownloadsState) => Selected): Selected {
  return useStore(useApp().downloads.store, select);
}

/** Returns the ids of the jobs that match `predicate`, newest first. */
function filterJobIds({ jobs, order }: DownloadsState, predicate: (job: DownloadJob) => boolean) {
  return order.filter((id) => jobs[id] && predicate(jobs[id]));
}

function useJobIds(predicate: (job: DownloadJob) => boolean): string[] {
  return useDownloads(useShallow((state) => filterJobIds(state, predicate)));
}

export const useHasJobs = () => useDownloads(({ order }) => order.length > 0);

/** Active jobs are in the order that they run, and the others newest first. */
export function useJobIdsBySection() {
  const activeIds = useJobIds(isActive);
  const failedIds = useJobIds(({ state }) => state === 'failed');
  const closedIds = useJobIds(isClosed);
  return { active: [...activeIds].reverse(), failed: failedIds, closed: closedIds };
}

export const useJob = (id: string) => useDownloads(({ jobs }) => jobs[id]);

export const useJobPhase = (job: DownloadJob) => useDownloads(({ hold }) => phaseOf(job, hold));

export const useJobSpeed = (id: string) => useDownloads(({ speeds }) => speeds[id]);

export const useActiveJobCount = () => useDownloads(selectActiveCount);

export const useHasRunningJobs = () =>
  useDownloads(({ jobs }) => Object.values(jobs).some(({ state }) => state === 'running'));

export const useWaitsForWifi = () =>
  useDownloads(({ jobs, hold }) =>
    Object.values(jobs).some((job) => phaseOf(job, hold) === 'needs-wifi'),
  );

function selectRecentlyDoneIds({ jobs }: DownloadsState, cutoffTime: number): string[] {
  const getEndTime = (job: DownloadJob) => job.endedAt ?? 0;
  return Object.values(jobs)
    .filter((job) => job.state === 'done' && getEndTime(job) > cutoffTime)
    .sort((a, b) => getEndTime(b) - getEndTime(a))
    .slice(0, MAX_RECENTLY_DONE_JOBS)
    .map((job) => job.id);
}

/** Returns the ids of active and failed jobs, then of the last few that finished recently. */
export function useCurrentJobIds(): readonly string[] {
  const cutoffTime = useNow(MINUTE_MS) - RECENTLY_DONE_MS;
  const recentlyDoneIds = useDownloads(
    useShallow((state) => selectRecentlyDoneIds(state, cutoffTime)),
  );
  const openIds = useJobIds((job) => !isClosed(job));
  return [...openIds, ...recentlyDoneIds];
}

/** What a job saved. `gone` once the Library is known not to hold it. */
export function useJobMedia({ mediaId }: DownloadJob) {
  const { library } = useApp();
  const media = useStore(library.store, () => (mediaId ? library.find(mediaId) : undefined));
  const loaded = useStore(library.store, (state) => state.loaded);
  return { media, gone: loaded && !media };
}
