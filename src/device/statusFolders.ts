import { File } from 'expo-file-system';
import { StorageAccessFramework } from 'expo-file-system/legacy';
import type { StatusFolderPort } from '@/ports';
import { guarded } from './errors';

export const statusFolders: StatusFolderPort = {
  pick: guarded(async (hintUri) => {
    const answer = await StorageAccessFramework.requestDirectoryPermissionsAsync(hintUri);
    return answer.granted ? answer.directoryUri : null;
  }),
  // `Directory.list` would block JavaScript, and show a lost grant as an empty folder.
  list: guarded((folderUri) => StorageAccessFramework.readDirectoryAsync(folderUri), 'grant-lost'),
  // Typed as a number, but null for a missing file.
  size: guarded((fileUri) => new File(fileUri).size ?? 0),
  async modifiedAt(fileUri) {
    try {
      // A missing file gives 0, and a folder throws.
      return new File(fileUri).lastModified || null;
    } catch {
      return null;
    }
  },
};
