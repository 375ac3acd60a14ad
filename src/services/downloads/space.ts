import { SPARE_BYTES } from '@/constants/limits';
import type { PrivateFilesPort } from '@/ports';
import { DownloadError } from './failure';
import type { Jobs } from './jobs';

export type Space = ReturnType<typeof createSpace>;

/** Shares out the free space. Of two jobs that fit only singly, the first to ask gets it. */
export function createSpace(files: PrivateFilesPort, jobs: Jobs) {
  const claimants = new Set<string>();

  function bytesToCome(id: string): number {
    const job = jobs.find(id);
    return job?.state === 'running' && job.totalBytes ? job.totalBytes - job.doneBytes : 0;
  }

  return {
    /** Rejects with `no-space` unless these bytes fit beside what other jobs have yet to write. */
    async claim(id: string, bytes: number): Promise<void> {
      const free = await files.freeBytes();
      const others = [...claimants].filter((other) => other !== id);
      const promised = others.reduce((sum, other) => sum + bytesToCome(other), 0);
      if (free - promised < bytes + SPARE_BYTES) throw new DownloadError('no-space');
      claimants.add(id);
    },
    release: (id: string) => void claimants.delete(id),
  };
}
