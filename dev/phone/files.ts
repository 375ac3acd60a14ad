import fs from 'node:fs';
import path from 'node:path';
import type { PrivateFilesPort } from '@/ports';
import { md5Of, namesIn, plainName, statOf, withFileErrors, type Disk } from './disk';

export function createFiles(disk: Disk, fileOf: (uri: string) => string): PrivateFilesPort {
  const at = disk.resolvePrivate;
  return withFileErrors<PrivateFilesPort>({
    copyIn: async (fromUri, to) => disk.copy(fileOf(fromUri), at(to)),
    async rename(place, name) {
      const file = at(place);
      fs.renameSync(file, path.join(path.dirname(file), plainName(name)));
    },
    async size(place) {
      const stats = statOf(at(place));
      return stats?.isFile() ? stats.size : null;
    },
    async read(place, offset, length) {
      const descriptor = fs.openSync(at(place), 'r');
      try {
        const bytes = new Uint8Array(length);
        return bytes.slice(0, fs.readSync(descriptor, bytes, 0, length, offset));
      } finally {
        fs.closeSync(descriptor);
      }
    },
    digest: async (place) => md5Of(at(place)),
    list: async (folder) => namesIn(at(folder)),
    remove: async (place) => fs.rmSync(at(place), { recursive: true, force: true }),
    freeBytes: async () => disk.freeBytes(),
  });
}
