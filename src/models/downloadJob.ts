import * as v from 'valibot';
import { SPARE_BYTES } from '@/constants/limits';
import { LINK_PROBLEMS, type RemoteFile } from './link';
import { sourceSchema } from './media';

/** Why a download failed. Each has its own message. */
export const DOWNLOAD_FAILURES = [
  ...LINK_PROBLEMS,
  'link-expired',
  'not-media',
  'keeps-changing',
  'records-unwritable',
  'save-failed',
] as const;
export type DownloadFailure = (typeof DOWNLOAD_FAILURES)[number];

export const downloadJobSchema = v.object({
  // It names the job's folder.
  id: v.pipe(v.string(), v.regex(/^[\w-]+$/)),
  /** Empty once the job is done or cancelled. */
  url: v.string(),
  fileName: v.string(),
  mime: v.string(),
  totalBytes: v.nullable(v.number()),
  doneBytes: v.number(),
  resumable: v.boolean(),
  state: v.picklist(['queued', 'running', 'paused', 'failed', 'cancelled', 'done']),
  /** Also set while a job waits for an automatic retry. */
  error: v.nullable(v.picklist(DOWNLOAD_FAILURES)),
  /** 1, and one more for each Retry. */
  attempts: v.number(),
  createdAt: v.number(),
  source: sourceSchema,

  /** Of the version of the file that the bytes on disk belong to. */
  validator: v.nullable(v.string()),
  pausedBy: v.nullable(v.picklist(['user', 'network'])),
  /** Automatic retries used. */
  retries: v.number(),
  retryAt: v.nullable(v.number()),
  /** The most bytes held at any failure. Only getting well past it earns new retries. */
  furthestBytes: v.number(),
  /** Every byte is on disk, and only the save is left. */
  fetched: v.boolean(),
  mediaId: v.nullable(v.string()),
  alreadySaved: v.boolean(),
  endedAt: v.nullable(v.number()),
  /** It has ended, and the history does not say so yet. */
  owesHistory: v.boolean(),
});
export type DownloadJob = v.InferOutput<typeof downloadJobSchema>;
export type EndedJob = DownloadJob & { state: 'done' | 'failed' | 'cancelled' };

/** What keeps the whole queue off the network. */
export type QueueHold = 'offline' | 'needs-wifi';

export type JobPhase = DownloadJob['state'] | QueueHold | 'retrying' | 'saving';

/** The groups of the Downloads list. */
export type JobSection = 'active' | 'failed' | 'closed';

export type JobAction = 'pause' | 'resume' | 'retry' | 'replace-link' | 'cancel';

// Servers turn an old link away with a 4xx, or send it on to a page.
const STALE_LINK_FAILURES: DownloadJob['error'][] = ['link-expired', 'refused', 'web-page'];

export const isActive = ({ state }: DownloadJob) =>
  state === 'queued' || state === 'running' || state === 'paused';

export const hasEnded = (job: DownloadJob): job is EndedJob => !isActive(job);

/** Unlike a failed job, one that is closed can never run again. */
export const isClosed = ({ state }: DownloadJob) => state === 'done' || state === 'cancelled';

const isSaving = (job: DownloadJob) => job.state === 'running' && job.fetched;

/** True if `file` has the size and validator of the version that `job` has been downloading. */
export const isSameVersion = (job: DownloadJob, file: RemoteFile) =>
  file.size === job.totalBytes && file.validator === job.validator;

/** Hosts serve a placeholder image for a video that has expired or been removed. */
export const isPlaceholderImage = (job: DownloadJob, receivedMime: string) =>
  job.mime.startsWith('video/') && receivedMime.startsWith('image/');

/** Returns the free space for the remaining bytes and the gallery's copy, or null if unknown. */
export function getRequiredFreeBytes({ totalBytes, doneBytes }: DownloadJob): number | null {
  if (totalBytes === null) return null;
  const remainingBytes = totalBytes - doneBytes;
  return remainingBytes + totalBytes + SPARE_BYTES;
}

/** The job's state, with the reason for any wait. `paused` is always the user's own pause. */
export function phaseOf(job: DownloadJob, hold: QueueHold | null): JobPhase {
  if (isSaving(job)) return 'saving';
  if (job.state !== 'queued' && job.pausedBy !== 'network') return job.state;
  if (hold && !job.fetched) return hold;
  return job.retryAt === null ? 'queued' : 'retrying';
}

export function actionsOf(job: DownloadJob): JobAction[] {
  if (isClosed(job) || isSaving(job)) return [];
  if (job.state === 'paused') return job.pausedBy === 'user' ? ['resume', 'cancel'] : ['cancel'];
  if (job.state !== 'failed')
    return job.resumable && !job.fetched ? ['pause', 'cancel'] : ['cancel'];
  return STALE_LINK_FAILURES.includes(job.error)
    ? ['replace-link', 'retry', 'cancel']
    : ['retry', 'cancel'];
}
