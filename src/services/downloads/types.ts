import type { StoreApi } from 'zustand/vanilla';
import type { DownloadOffer } from '@/models/link';
import type { DownloadsState } from '@/stores/downloads';

/** Anything but `replaced` leaves the job and its bytes as they were. */
export type ReplaceOutcome = 'replaced' | 'different-file' | 'not-failed' | 'unreachable';

/** An action that is invalid in the job's state is a no-op. */
export interface DownloadService {
  store: StoreApi<DownloadsState>;
  /** Reads the records, and runs nothing. */
  load(): Promise<void>;
  /** Loads the records, recovers interrupted jobs and starts the queue. */
  start(): Promise<void>;

  /** Returns the job's id. An unfinished job for the same URL and file is reused. */
  enqueue(offer: DownloadOffer): string;
  pause(id: string): void;
  resume(id: string): void;
  retry(id: string): void;
  cancel(id: string): void;
  /** Resumes a failed job from `offer`, if its file matches the partial bytes. Never rejects. */
  replaceLink(id: string, offer: DownloadOffer, signal?: AbortSignal): Promise<ReplaceOutcome>;

  // Both also erase job text that was set aside, and reject if the store could not be changed.
  /** Removes the done, cancelled and failed jobs that ended before this time, with their bytes. */
  removeEndedBefore(time: number): Promise<void>;
  /** Removes the done and cancelled jobs. Failed ones stay, since they can be retried. */
  clearFinished(): Promise<void>;
}
