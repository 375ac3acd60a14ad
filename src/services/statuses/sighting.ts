import { MINUTE_MS, SECOND_MS } from '@/constants/limits';
import { mediaTypeOfName } from '@/models/mediaType';
import { originHashOf } from '@/models/savedMedia';
import type { StatusItem } from '@/models/status';
import { nameOf } from '@/models/statusFolder';
import type { StatusDependencies } from './types';

/** How long a file must have rested before it is saved unasked. */
export const SETTLE_MS = 5 * SECOND_MS;
/** How long after a change or a save a file is still looked at, since a download can stall. */
export const WATCH_MS = 5 * MINUTE_MS;

/** What is remembered of a listed photo or video, because each read blocks JavaScript. */
export interface Sighting {
  file: Pick<StatusItem, 'uri' | 'name' | 'kind' | 'folderUri'>;
  /** Null while the file is unread, empty or unreadable. */
  item: StatusItem | null;
  readAt: number;
  /** Never later than `readAt`, so that a time in the future holds nothing up. */
  changedAt: number;
  watchUntil: number;
}

/** Undefined for anything but a photo or a video. */
export function firstSighting(uri: string, folderUri: string): Sighting | undefined {
  const name = nameOf(uri);
  const kind = mediaTypeOfName(name)?.kind;
  // A leading dot marks Android's pending and binned files, which the gallery would hide.
  if (!kind || name.startsWith('.')) return undefined;
  const file = { uri, name, kind, folderUri };
  return { file, item: null, readAt: 0, changedAt: 0, watchUntil: 0 };
}

export const needsReading = ({ item, readAt, watchUntil }: Sighting) =>
  item === null || readAt < watchUntil;

export const hasSettled = ({ readAt, changedAt }: Sighting) => readAt - changedAt >= SETTLE_MS;

/** Keeps the item's identity unless its size has changed. */
export async function read(sighting: Sighting, ports: StatusDependencies['ports']): Promise<void> {
  const { file } = sighting;
  const size = await ports.statusFolders.size(file.uri).catch(() => 0);
  const now = ports.clock.now();

  if (size !== sighting.item?.size) {
    const modifiedAt = size
      ? await ports.statusFolders.modifiedAt(file.uri).catch(() => null)
      : null;
    sighting.item =
      modifiedAt === null
        ? null
        : { ...file, size, modifiedAt, originHash: originHashOf(file.name, size) };
    sighting.changedAt = modifiedAt ?? now;
  }
  sighting.readAt = now;
  sighting.changedAt = Math.min(sighting.changedAt, now);
  sighting.watchUntil = Math.max(sighting.watchUntil, sighting.changedAt + WATCH_MS);
}
