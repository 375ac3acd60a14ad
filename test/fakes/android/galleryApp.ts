import fs from 'node:fs';
import { posix } from 'node:path';
import { device, type Row } from './device';
import { SHARED, makeFolders, onDisk } from './disk';
import { deleteRow, moveRow, rowByUri, rowUriOf, scanFile } from './mediaStore';

const BIN_PREFIX = '.trashed-1800000000-';
const DAY_MS = 86_400_000;

function rename(uri: string, state: Row['state'], change: (name: string) => string) {
  const row = Object.assign(rowByUri(uri)!, { state });
  moveRow(row, `${posix.dirname(row.path)}/${change(posix.basename(row.path))}`);
}

/** What happens to the gallery outside the app. Paths count from the root of shared storage. */
export const galleryApp = {
  /** Gives the row's URI. A file that is not `owned` is another app's or an earlier install's. */
  put(path: string, bytes: Uint8Array | string, { owned = true, ageMs = DAY_MS } = {}) {
    const file = `${SHARED}/${path}`;
    const time = new Date(Date.now() - ageMs);
    makeFolders(posix.dirname(file));
    fs.writeFileSync(onDisk(file), bytes);
    fs.utimesSync(onDisk(file), time, time);
    return rowUriOf(scanFile(file, { owned }));
  },
  move: (uri: string, path: string) => moveRow(rowByUri(uri)!, `${SHARED}/${path}`),
  delete: (uri: string) => deleteRow(rowByUri(uri)!),
  trash: (uri: string) => rename(uri, 'trashed', (name) => BIN_PREFIX + name),
  restore: (uri: string) => rename(uri, 'published', (name) => name.slice(BIN_PREFIX.length)),
  /** The path of every row that a gallery shows, whoever owns it. */
  paths: () =>
    [...device.rows.values()]
      .filter((row) => row.state === 'published')
      .map((row) => posix.relative(SHARED, row.path))
      .sort(),
};
