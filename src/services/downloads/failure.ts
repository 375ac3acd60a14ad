import type { DownloadFailure } from '@/models/downloadJob';
import { problemOfStatus } from '@/models/linkAnswer';
import { errorCodeOf, PortError, type PortErrorCode } from '@/ports';

// The link passed its check, so these now mean that it has stopped working.
const TURNED_AWAY: DownloadFailure[] = ['sign-in-required', 'forbidden', 'not-found'];

const PORT_FAILURES: Partial<Record<PortErrorCode, DownloadFailure>> = {
  aborted: 'connection-lost',
  connection: 'connection-lost',
  'host-not-found': 'host-not-found',
  certificate: 'certificate',
  'no-space': 'no-space',
};

export class DownloadError extends Error {
  readonly failure: DownloadFailure;
  readonly retryAfterMs: number | undefined;

  constructor(failure: DownloadFailure, retryAfterMs?: number) {
    super(failure);
    this.failure = TURNED_AWAY.includes(failure) ? 'link-expired' : failure;
    this.retryAfterMs = retryAfterMs;
  }
}

export function toDownloadError(error: unknown): DownloadError {
  if (error instanceof DownloadError) return error;
  if (error instanceof PortError && error.status) {
    return new DownloadError(problemOfStatus(error.status));
  }
  return new DownloadError(PORT_FAILURES[errorCodeOf(error)] ?? 'save-failed');
}
