// expo-file-system/legacy: FileSystemLegacyModule.kt
import fs from 'node:fs';
import { documentUriOf, parseDocumentUri, treeUriOf } from '../../../dev/phone/uris';
import { awaited } from '../android/calls';
import { device } from '../android/device';
import { SHARED, md5Of, onDisk, statOf } from '../android/disk';
import { demand, pathOf } from '../android/uris';

export const getFreeDiskStorageAsync = () =>
  awaited('getFreeDiskStorageAsync', () => device.freeBytes);

export const getInfoAsync = (uri: string, { md5 = false } = {}) =>
  awaited('getInfoAsync', async () => {
    demand(uri, 'READ');
    const path = pathOf(uri);
    const stats = statOf(path);
    if (!path || !stats) return { exists: false, isDirectory: false };
    return { exists: true, uri, size: stats.size, ...(md5 && { md5: await md5Of(path) }) };
  });

export const StorageAccessFramework = {
  /** With no answer queued, the user takes the folder that the picker opened at. */
  requestDirectoryPermissionsAsync: (hint: string) =>
    awaited('requestDirectoryPermissionsAsync', () => {
      device.seen.pickerHints.push(hint);
      const [folder = parseDocumentUri(hint).document] = device.pickerAnswers.splice(0, 1);
      if (folder === null || !statOf(`${SHARED}/${folder}`)) return { granted: false };
      device.grants.add(folder);
      return { granted: true, directoryUri: treeUriOf(folder) };
    }),
  readDirectoryAsync: (uri: string) =>
    awaited('readSAFDirectoryAsync', () => {
      const path = pathOf(uri);
      if (!path || !statOf(path)) throw new Error(`Location '${uri}' isn't readable.`);
      const { tree } = parseDocumentUri(uri);
      return fs.readdirSync(onDisk(path)).map((name) => documentUriOf(tree!, name));
    }),
};
