import { MINUTE_MS, SECOND_MS } from '@/constants/limits';
import { mediaTypeOfName } from '@/models/mediaType';
import { originHashOf } from '@/models/savedMedia';
import type { StatusItem } from '@/models/status';
import { nameOf } from '@/models/statusFolder';
import type { StatusDependencies } from './types';

/** How long a file must stay unmodified before autosave copies it. */
export const MIN_FILE_AGE_MS = 5 * SECOND_MS;
/** How long scans re-read a file after a change or a save, since WhatsApp's download can stall. */
const WATCH_PERIOD_MS = 5 * MINUTE_MS;

/** Cached metadata of a listed photo or video. Each uncached read blocks JavaScript. */
export interface ScanEntry {
  file: Pick<StatusItem, 'uri' | 'name' | 'kind' | 'folderUri'>;
  /** Null while the file is unread, empty or unreadable. */
  item: StatusItem | null;
  /** Whether the next scan must read the file's size. */
  needsRead: boolean;
  readAt: number;
  changedAt: number;
  savedAt: number;
}

/** Returns undefined unless `uri` names a photo or a video. */
export function createScanEntry(uri: string, folderUri: string): ScanEntry | undefined {
  const name = nameOf(uri);
  const kind = mediaTypeOfName(name)?.kind;
  // A leading dot marks Android's pending and trashed files, which the gallery would hide.
  if (!kind || name.startsWith('.')) return undefined;
  const file = { uri, name, kind, folderUri };
  return { file, item: null, needsRead: true, readAt: 0, changedAt: 0, savedAt: 0 };
}

export const isStable = ({ readAt, changedAt }: ScanEntry) => readAt - changedAt >= MIN_FILE_AGE_MS;

/** Updates `entry` in place. `entry.item` keeps its identity unless the size has changed. */
export async function refreshScanEntry(
  entry: ScanEntry,
  { statusFolders, clock }: StatusDependencies['ports'],
): Promise<void> {
  const { file } = entry;
  const size = await statusFolders.size(file.uri).catch(() => 0);
  const now = clock.now();

  if (size !== entry.item?.size) {
    const modifiedAt = size ? await statusFolders.modifiedAt(file.uri).catch(() => null) : null;
    entry.item =
      modifiedAt === null
        ? null
        : { ...file, size, modifiedAt, originHash: originHashOf(file.name, size) };
    entry.changedAt = modifiedAt ?? now;
  }
  entry.readAt = now;
  // Clamped, so that a future timestamp or a clock set back cannot extend either period.
  entry.changedAt = Math.min(entry.changedAt, now);
  entry.savedAt = Math.min(entry.savedAt, now);
  const isWatched = now - Math.max(entry.changedAt, entry.savedAt) < WATCH_PERIOD_MS;
  entry.needsRead = entry.item === null || isWatched;
}
