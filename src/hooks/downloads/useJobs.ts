import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { MINUTE_MS } from '@/constants/limits';
import { useApp, useNow } from '@/hooks/app';
import { isClosed, phaseOf, type DownloadJob } from '@/models/downloadJob';
import { selectActiveCount, type DownloadsState } from '@/stores/downloads';

const JUST_FINISHED_MS = 10 * MINUTE_MS;

function useDownloads<Selected>(select: (state: DownloadsState) => Selected): Selected {
  return useStore(useApp().downloads.store, select);
}

export const useJobIds = () => useDownloads(({ order }) => order);

export const useJob = (id: string) => useDownloads(({ jobs }) => jobs[id]);

export const useJobPhase = (job: DownloadJob) => useDownloads(({ hold }) => phaseOf(job, hold));

export const useJobSpeed = (id: string) => useDownloads(({ speeds }) => speeds[id]);

export const useActiveJobCount = () => useDownloads(selectActiveCount);

export const useHasClosedJobs = () =>
  useDownloads(({ jobs }) => Object.values(jobs).some(isClosed));

export const useHasRunningJobs = () =>
  useDownloads(({ jobs }) => Object.values(jobs).some(({ state }) => state === 'running'));

export const useWaitsForWifi = () =>
  useDownloads(({ jobs, hold }) =>
    Object.values(jobs).some((job) => phaseOf(job, hold) === 'needs-wifi'),
  );

/** Jobs under way or failed, and those that finished a moment ago. */
export function useCurrentJobIds(): readonly string[] {
  const since = useNow(MINUTE_MS) - JUST_FINISHED_MS;
  const isCurrent = (job?: DownloadJob) =>
    job && (!isClosed(job) || (job.state === 'done' && (job.endedAt ?? 0) > since));
  return useDownloads(useShallow(({ jobs, order }) => order.filter((id) => isCurrent(jobs[id]))));
}

/** What a job saved. `gone` once the Library is known not to hold it. */
export function useJobMedia({ mediaId }: DownloadJob) {
  const { library } = useApp();
  const media = useStore(library.store, () => (mediaId ? library.find(mediaId) : undefined));
  const loaded = useStore(library.store, (state) => state.loaded);
  return { media, gone: loaded && !media };
}
