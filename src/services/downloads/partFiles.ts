import type { PrivateFilesPort, PrivatePath } from '@/ports';

// Not the cache, which Android may empty under a paused download.
const ROOT: PrivatePath = ['documents', 'downloads'];
const PART_NAME = 'download.part';

export interface PartFile {
  path: PrivatePath;
  /** 0 when there is no file yet. */
  size: number;
}

export type PartFiles = ReturnType<typeof createPartFiles>;

/** Each job has a folder with one file. Saving renames that file, so it is found by listing. */
export function createPartFiles(files: PrivateFilesPort) {
  return {
    jobIds: () => files.list(ROOT),
    discard: (id: string) => files.remove([...ROOT, id]),
    async of(id: string): Promise<PartFile> {
      const [name = PART_NAME] = await files.list([...ROOT, id]);
      const path: PrivatePath = [...ROOT, id, name];
      return { path, size: (await files.size(path)) ?? 0 };
    },
  };
}
