import { File, FileMode } from 'expo-file-system';
import { getFreeDiskStorageAsync, getInfoAsync } from 'expo-file-system/legacy';
import { PortError, type PrivateFilesPort, type PrivatePath } from '@/ports';
import { guarded } from './errors';
import { existingFileAt, fileAt, folderAt, parentOf } from './privatePaths';

/** `File.md5` would block JavaScript for as long as the file takes to read. */
export async function md5Of(uri: string): Promise<string> {
  const info = await getInfoAsync(uri, { md5: true });
  if (!info.exists || !info.md5) throw new PortError('not-found');
  return info.md5;
}

function remove(path: PrivatePath) {
  const file = fileAt(path);
  if (file.exists) return file.delete();
  const folder = folderAt(path);
  if (folder.exists) folder.delete();
}

export const files: PrivateFilesPort = {
  copyIn: guarded(async (fromUri, to) => {
    const source = new File(fromUri);
    const target = fileAt(to);
    folderAt(parentOf(to)).create({ intermediates: true, idempotent: true });
    try {
      await source.copy(target, { overwrite: true });
    } catch (error) {
      if (target.exists) target.delete();
      throw source.exists ? error : new PortError('not-found');
    }
  }),
  rename: guarded((path, name) => {
    const file = existingFileAt(path);
    if (name === path.at(-1)) return;
    remove([...parentOf(path), name]);
    file.rename(name);
  }),
  size: guarded((path) => {
    const file = fileAt(path);
    return file.exists ? file.size : null;
  }),
  read: guarded((path, offset, length) => {
    // The default mode would create a missing file.
    const handle = fileAt(path).open(FileMode.ReadOnly);
    try {
      handle.offset = offset;
      return handle.readBytes(length);
    } finally {
      handle.close();
    }
  }),
  digest: guarded((path) => md5Of(fileAt(path).uri)),
  list: guarded((path) => {
    const folder = folderAt(path);
    return folder.exists ? folder.list().map((entry) => entry.name) : [];
  }),
  remove: guarded(remove),
  // `Paths.availableDiskSpace` also counts the blocks that only the system may use.
  freeBytes: guarded(getFreeDiskStorageAsync),
};
