import type { DownloadJob } from '@/models/downloadJob';
import type { RunEvent } from '@/models/downloadMachine';
import type { DownloadContext } from '../context';
import type { Remote } from '../remote';

/** One spell of work on one job. */
export interface Run extends DownloadContext {
  id: string;
  /** Aborts when the job leaves the running state. */
  signal: AbortSignal;
  remote: Remote;
  /** The job as it is now. Throws once it has stopped running, which ends the run. */
  job(): DownloadJob;
  report(event: RunEvent): void;
}
