import { MIB, SECOND_MS } from '@/constants/limits';
import {
  actionsOf,
  isClosed,
  type DownloadFailure,
  type DownloadJob,
  type JobAction,
  type QueueHold,
} from './downloadJob';
import type { DownloadOffer, RemoteFile } from './link';
import type { SavedMedia } from './savedMedia';

const RETRY_DELAYS_MS = [2, 4, 8].map((seconds) => seconds * SECOND_MS);
export const MAX_RETRY_DELAY_MS = 60 * SECOND_MS;
/** Measured from the furthest failure so far, so a file can earn only so many retries. */
const BYTES_THAT_EARN_RETRIES = MIB;

export const NETWORK_FAILURES: DownloadFailure[] = ['connection-lost', 'timeout', 'host-not-found'];
const PASSING_REFUSALS: DownloadFailure[] = ['server-busy', 'server-error'];

interface Setback {
  error: DownloadFailure;
  retryAfterMs?: number;
  /** The phone was the likely cause, so no retry is used up. */
  excused?: boolean;
}

/** What a run reports. A job that is no longer running takes no notice. */
export type RunEvent =
  | { type: 'described'; file: RemoteFile }
  | { type: 'progress'; doneBytes: number; totalBytes: number | null }
  | { type: 'fetched'; size: number }
  | { type: 'saved'; media: SavedMedia; alreadySaved: boolean }
  | ({ type: 'setback' } & Setback)
  | { type: 'interrupted' };

export type JobEvent =
  | RunEvent
  | { type: 'pause' | 'resume' | 'retry' | 'cancel' | 'start' | 'recorded' }
  | { type: 'relink'; offer: DownloadOffer }
  | { type: 'hold'; hold: QueueHold | null }
  | { type: 'measured'; heldBytes: number };

export function createJob(
  id: string,
  { url, source, file }: DownloadOffer,
  now: number,
): DownloadJob {
  return {
    id,
    url,
    source,
    ...getFileFields(file),
    doneBytes: 0,
    state: 'queued',
    error: null,
    attempts: 1,
    createdAt: now,
    pausedBy: null,
    retries: 0,
    retryAt: null,
    furthestBytes: 0,
    fetched: false,
    mediaId: null,
    alreadySaved: false,
    endedAt: null,
    owesHistory: false,
  };
}

/** Gives the same job back for an event that does not fit its state. */
export function nextJob(job: DownloadJob, event: JobEvent, now: number): DownloadJob {
  const may = (action: JobAction) => actionsOf(job).includes(action);
  switch (event.type) {
    case 'start':
      return job.state === 'queued' ? moved(job, 'running') : job;
    case 'pause':
      // The tap can land just after the network has paused the job.
      return may('pause') || job.pausedBy === 'network' ? paused(job, 'user') : job;
    case 'resume':
      return may('resume') ? moved(job, 'queued') : job;
    case 'retry':
      return may('retry') ? retried(job) : job;
    case 'relink':
      return may('retry') ? relinkJob(retried(job), event.offer) : job;
    case 'cancel':
      return may('cancel') ? { ...closed(job, 'cancelled', now), doneBytes: 0 } : job;
    case 'hold':
      return underHold(job, event.hold, now);
    case 'measured':
      return measured(job, event.heldBytes);
    case 'recorded':
      return { ...job, owesHistory: false };
    default:
      return job.state === 'running' ? applyRunEvent(job, event, now) : job;
  }
}

function applyRunEvent(job: DownloadJob, event: RunEvent, now: number): DownloadJob {
  switch (event.type) {
    case 'described': {
      const { file } = event;
      // If only HEAD reported a size, it is the only way to detect a truncated body.
      const checkedSize = file.validator === job.validator ? job.totalBytes : null;
      return { ...job, ...getFileFields(file), totalBytes: file.size ?? checkedSize, doneBytes: 0 };
    }
    case 'progress':
      return { ...job, doneBytes: event.doneBytes, totalBytes: event.totalBytes };
    case 'fetched':
      return { ...job, fetched: true, doneBytes: event.size, totalBytes: event.size };
    case 'saved': {
      const { id: mediaId, displayName: fileName, mime } = event.media;
      return {
        ...closed(job, 'done', now),
        mediaId,
        fileName,
        mime,
        alreadySaved: event.alreadySaved,
      };
    }
    case 'setback':
      return afterSetback(job, event, now);
    case 'interrupted':
      return job.resumable || job.fetched
        ? moved(job, 'queued')
        : failed(job, 'connection-lost', now);
  }
}

function afterSetback(job: DownloadJob, setback: Setback, now: number): DownloadJob {
  const { error, retryAfterMs = 0, excused } = setback;
  const lostConnection = NETWORK_FAILURES.includes(error);
  if (lostConnection && !job.resumable) return failed(job, 'connection-lost', now);
  if (!lostConnection && !PASSING_REFUSALS.includes(error)) return failed(job, error, now);

  const used = job.doneBytes >= job.furthestBytes + BYTES_THAT_EARN_RETRIES ? 0 : job.retries;
  const delay = RETRY_DELAYS_MS[excused ? 0 : used];
  if (delay === undefined) return failed(job, error, now);
  return {
    ...moved(job, 'queued'),
    error,
    retries: excused ? used : used + 1,
    retryAt: now + Math.max(delay, Math.min(retryAfterMs, MAX_RETRY_DELAY_MS)),
    furthestBytes: Math.max(job.furthestBytes, job.doneBytes),
  };
}

function underHold(job: DownloadJob, hold: QueueHold | null, now: number): DownloadJob {
  if (!hold) return job.pausedBy === 'network' ? moved(job, 'queued') : job;
  if (job.state !== 'running' || job.fetched) return job;
  if (job.resumable) return paused(job, 'network');
  return hold === 'offline' ? failed(job, 'connection-lost', now) : moved(job, 'queued');
}

function measured(job: DownloadJob, heldBytes: number): DownloadJob {
  // A file that is never resumed comes from one answer, so its full size shows it to be whole.
  const fetched = heldBytes === job.totalBytes && (job.fetched || !job.resumable);
  if (isClosed(job) || (heldBytes === job.doneBytes && fetched === job.fetched)) return job;
  return { ...job, doneBytes: heldBytes, fetched };
}

function retried(job: DownloadJob): DownloadJob {
  const afresh = { retries: 0, furthestBytes: 0, endedAt: null, owesHistory: false };
  return { ...moved(job, 'queued'), ...afresh, attempts: job.attempts + 1 };
}

/** A job with partial bytes keeps their size and validator, which the next run compares. */
function relinkJob(job: DownloadJob, { url, source, file }: DownloadOffer): DownloadJob {
  if (job.doneBytes > 0) return { ...job, url };
  return { ...job, url, source, ...getFileFields(file) };
}

/** Without a size, partial bytes cannot be verified on resume, so the job is not resumable. */
function getFileFields({ fileName, mime, size, resumable, validator }: RemoteFile) {
  return { fileName, mime, totalBytes: size, resumable: resumable && size !== null, validator };
}

function moved(job: DownloadJob, state: DownloadJob['state']): DownloadJob {
  return { ...job, state, error: null, pausedBy: null, retryAt: null };
}

function paused(job: DownloadJob, pausedBy: DownloadJob['pausedBy']): DownloadJob {
  return { ...moved(job, 'paused'), pausedBy };
}

function failed(job: DownloadJob, error: DownloadFailure, now: number): DownloadJob {
  return { ...moved(job, 'failed'), error, endedAt: now, owesHistory: true };
}

function closed(job: DownloadJob, state: 'done' | 'cancelled', now: number): DownloadJob {
  return { ...moved(job, state), url: '', validator: null, endedAt: now, owesHistory: true };
}
