import fs from 'node:fs';
import path from 'node:path';
import { MIB } from '@/constants/limits';
import { PortError, type KeyValuePort } from '@/ports';
import { namesIn, statOf, withFileErrors, writeWhole, type Disk } from './disk';
import { RECORDS_FOLDER } from './layout';

const READABLE_BYTES = 2 * MIB;
const DEFAULT_CAP_BYTES = 256 * MIB;
const SUFFIX = '.json';

type Change = [key: string, value: string | null];

/** A file for each key. A change to several is written down first, and finished after a kill. */
export function createKeyValue(disk: Disk) {
  const folder = disk.resolve(RECORDS_FOLDER);
  const transaction = path.join(folder, 'transaction');
  const fileOf = (key: string) => disk.resolve(RECORDS_FOLDER, encodeURIComponent(key) + SUFFIX);
  const sizeOf = (key: string) => statOf(fileOf(key))?.size ?? 0;
  const keys = () =>
    namesIn(folder)
      .filter((name) => name.endsWith(SUFFIX))
      .map((name) => decodeURIComponent(name.slice(0, -SUFFIX.length)));

  function apply(changes: Change[]) {
    for (const [key, value] of changes) {
      if (value === null) fs.rmSync(fileOf(key), { force: true });
      else writeWhole(fileOf(key), value);
    }
    fs.rmSync(transaction, { force: true });
  }

  if (statOf(transaction)) apply(JSON.parse(fs.readFileSync(transaction, 'utf8')));
  let capBytes = DEFAULT_CAP_BYTES;
  let usedBytes = keys().reduce((sum, key) => sum + sizeOf(key), 0);

  function commit(requested: Change[]) {
    const changes = [...new Map(requested)];
    const growth = changes.reduce(
      (sum, [key, value]) => sum + Buffer.byteLength(value ?? '') - sizeOf(key),
      0,
    );
    if (growth > 0 && usedBytes + growth > capBytes) throw new PortError('no-space');
    if (changes.length > 1) writeWhole(transaction, JSON.stringify(changes));
    apply(changes);
    usedBytes += growth;
  }

  const port = withFileErrors<KeyValuePort>({
    keys: async () => keys(),
    async get(key) {
      const file = fileOf(key);
      const stats = statOf(file);
      if (!stats) return null;
      if (stats.size > READABLE_BYTES) throw new PortError('unreadable');
      // AsyncStorage reads an empty value as a missing one.
      return fs.readFileSync(file, 'utf8') || null;
    },
    async setMany(entries) {
      if (disk.freeBytes() === 0) throw new PortError('no-space');
      commit(entries);
    },
    removeMany: async (removed) => commit(removed.map((key) => [key, null])),
  });

  return {
    port,
    setCap(bytes: number | null) {
      capBytes = bytes ?? DEFAULT_CAP_BYTES;
    },
  };
}
