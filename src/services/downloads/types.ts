import type { StoreApi } from 'zustand/vanilla';
import type { DownloadOffer } from '@/models/link';
import type { DownloadsState } from '@/stores/downloads';

/** Anything but `replaced` leaves the job and its bytes as they were. */
export type ReplaceOutcome = 'replaced' | 'different-file' | 'not-failed' | 'unreachable';

/** An action that does not fit the job's state does nothing. */
export interface DownloadService {
  store: StoreApi<DownloadsState>;
  /** Reads the records, and runs nothing. */
  load(): Promise<void>;
  /** Loads, picks up what the last run left unfinished, and runs the queue from then on. */
  start(): Promise<void>;

  /** Gives the job's id. A link that already has an unfinished job carries on with that one. */
  enqueue(offer: DownloadOffer): string;
  pause(id: string): void;
  resume(id: string): void;
  retry(id: string): void;
  cancel(id: string): void;
  /** Continues a failed job from another link, if that serves the bytes held. Never rejects. */
  replaceLink(id: string, offer: DownloadOffer, signal?: AbortSignal): Promise<ReplaceOutcome>;

  // Both also erase job text that was set aside, and reject if the store could not be changed.
  /** Removes the done, cancelled and failed jobs that ended before this time, with their bytes. */
  removeEndedBefore(time: number): Promise<void>;
  /** Removes the done and cancelled jobs. Failed ones stay, since they can be retried. */
  clearFinished(): Promise<void>;
}
