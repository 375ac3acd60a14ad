import { createDatabase } from '@/database';
import { HOUR_MS, MINUTE_MS } from '@/constants/limits';
import { MAX_NAME_BYTES } from '@/models/fileName';
import type { MediaKind } from '@/models/media';
import { originHashOf, type SavedMedia } from '@/models/savedMedia';
import type { StatusItem } from '@/models/status';
import type { Ports } from '@/ports';
import { MEDIA_COLLECTION } from '@/services/library/records/ledger';
import { createMemoryPhone, type MemoryPhone } from './memoryPhone';

export interface SeedOptions {
  count: number;
  seed?: number;
  /** `typical` is nine statuses to one download; `longest` fills the byte limit. */
  names?: 'typical' | 'longest';
}

const FIRST_SAVED_AT = Date.UTC(2020, 0, 1);
const WORDS = ['Trip', 'beach', 'Éclair', 'IMG_', 'über', 'clip', 'Zoo', 'सूरज', 'بحر', 'año'];

/** Lehmer's generator: whole numbers below `limit`, the same for the same seed. */
export function createRandom(seed: number) {
  let state = (Math.abs(seed) % 2147483646) + 1;
  return (limit: number) => (state = (state * 48271) % 2147483647) % limit;
}

const hexName = (random: (limit: number) => number) =>
  Array.from({ length: 8 }, () => random(0x10000).toString(16).padStart(4, '0')).join('');

export const longestName = (stem: string, extension: string) =>
  stem + '海'.repeat((MAX_NAME_BYTES - Buffer.byteLength(stem + extension)) / 3) + extension;

/** Oldest first, about fifty a day. */
export function seededRecords({ count, seed = 1, names = 'typical' }: SeedOptions): SavedMedia[] {
  const random = createRandom(seed);
  return Array.from({ length: count }, (_, index) => {
    const isVideo = random(4) === 0;
    const isStatus = random(10) > 0;
    const extension = isVideo ? '.mp4' : '.jpg';
    const stem = isStatus ? hexName(random) : `${WORDS[random(WORDS.length)]} ${index}`;
    const originName = stem + extension;
    const sizeBytes = 20_000 + random(isVideo ? 16_000_000 : 400_000);
    const createdAt = FIRST_SAVED_AT + index * 29 * MINUTE_MS;
    return {
      id: index.toString(36).padStart(14, '0'),
      fileUri: `content://media/external/${isVideo ? 'video' : 'images'}/media/${1e9 + index}`,
      displayName: names === 'longest' ? longestName(stem, extension) : originName,
      kind: isVideo ? 'video' : 'image',
      source: isStatus ? 'messaging' : 'web',
      sizeBytes,
      mime: isVideo ? 'video/mp4' : 'image/jpeg',
      createdAt,
      originHash: originHashOf(originName, sizeBytes),
      fileModifiedAt: createdAt,
      ...(isVideo && { durationMs: 1000 + random(59_000) }),
      ...(random(20) === 0 && { favourite: true }),
      ...(names === 'longest' && isStatus && { originName }),
    };
  });
}

/** Writes records to any store, in the app's own format. */
export async function storeRecords(ports: Pick<Ports, 'keyValue' | 'shell'>, put: SavedMedia[]) {
  await createDatabase(ports).collection(MEDIA_COLLECTION).write({ put });
}

/** A phone in memory whose store and gallery agree on these records. */
export async function createSeededPhone(options: SeedOptions) {
  const phone = createMemoryPhone();
  const records = seededRecords(options);
  await storeRecords(phone.ports, records);
  for (const media of records) phone.addToGallery(media);
  return { ...phone, records };
}

/** Puts unsaved statuses on a phone in memory. */
export function seededStatuses(phone: MemoryPhone, count: number, seed = 2): StatusItem[] {
  const random = createRandom(seed);
  return Array.from({ length: count }, () =>
    phone.addStatus(`${hexName(random)}.jpg`, 20_000 + random(400_000)),
  );
}

/** Describes the files of a Statuses directory, newest first. A quarter of them are videos. */
export function generateStatusFiles(count: number, seed: number) {
  const random = createRandom(seed);
  return Array.from({ length: count }, (_, index) => {
    const kind: MediaKind = index % 4 === 3 ? 'video' : 'image';
    const name = hexName(random) + (kind === 'video' ? '.mp4' : '.jpg');
    return { name, kind, ageMs: HOUR_MS + index * MINUTE_MS };
  });
}
