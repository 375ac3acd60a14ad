import type { Connection } from '@/ports';
import type { DownloadJob, QueueHold } from './downloadJob';
import { MAX_RETRY_DELAY_MS } from './downloadMachine';

const MAX_RUNNING = 2;

export function holdOf({ online, wifi }: Connection, wifiOnly: boolean): QueueHold | null {
  if (!online) return 'offline';
  return wifiOnly && !wifi ? 'needs-wifi' : null;
}

interface Circumstances {
  /** Jobs that hold a slot. One that was just stopped keeps it until its file is closed. */
  busy: readonly string[];
  hold: QueueHold | null;
  foreground: boolean;
  now: number;
}

/** Which of the jobs, given oldest first, to start now, and when to look again. */
export function planQueue(
  jobs: readonly DownloadJob[],
  { busy, hold, foreground, now }: Circumstances,
): { start: string[]; wakeInMs: number | null } {
  function waitOf({ retryAt, fetched }: DownloadJob): number {
    if (hold && !fetched) return Infinity;
    if (retryAt === null) return 0;
    // Retries are free in the background, so there they would never end.
    if (!foreground) return Infinity;
    // A longer wait means that the phone's clock was put back.
    return retryAt - now > MAX_RETRY_DELAY_MS ? 0 : Math.max(0, retryAt - now);
  }

  const queued = jobs.filter((job) => job.state === 'queued');
  const due = queued.filter((job) => waitOf(job) === 0 && !busy.includes(job.id));
  const wakeInMs = Math.min(...queued.map(waitOf).filter((wait) => wait > 0));
  return {
    start: due.slice(0, MAX_RUNNING - busy.length).map((job) => job.id),
    wakeInMs: Number.isFinite(wakeInMs) ? wakeInMs : null,
  };
}
