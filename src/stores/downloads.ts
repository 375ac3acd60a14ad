import { createStore } from 'zustand/vanilla';
import { isActive, isClosed, type DownloadJob, type QueueHold } from '@/models/downloadJob';

export interface DownloadsState {
  /** Progress replaces one job, and leaves the others and `order` as they are. */
  jobs: Readonly<Record<string, DownloadJob>>;
  /** Ids, newest first. */
  order: readonly string[];
  /** Bytes a second, for each running job that has been measured. */
  speeds: Readonly<Record<string, number>>;
  hold: QueueHold | null;
}

export const createDownloadsState = () =>
  createStore<DownloadsState>(() => ({ jobs: {}, order: [], speeds: {}, hold: null }));

export const selectActiveCount = ({ jobs }: DownloadsState) =>
  Object.values(jobs).filter(isActive).length;

/** What unfinished downloads take up on disk. */
export const selectPartialBytes = ({ jobs }: DownloadsState) =>
  Object.values(jobs).reduce((sum, job) => (isClosed(job) ? sum : sum + job.doneBytes), 0);
