import { KIB } from '@/constants/limits';
import { isPresent, type SavedMedia } from '@/models/savedMedia';
import type { StatusItem } from '@/models/status';
import type { PrivatePath } from '@/ports';
import { createTimeSlicer } from '@/utils/slices';
import type { LibraryPorts, Records } from '../context';
import { withStagingPath } from './staging';

const CHUNK_BYTES = 64 * KIB;

/** Whether the shorter of the two files is a prefix of the longer. */
async function isPrefixPair(
  { files, shell }: LibraryPorts,
  firstPath: PrivatePath,
  secondPath: PrivatePath,
): Promise<boolean> {
  const byteCount = Math.min(
    (await files.size(firstPath)) ?? 0,
    (await files.size(secondPath)) ?? 0,
  );
  const yieldIfDue = createTimeSlicer(shell);
  for (let offset = 0; offset < byteCount; offset += CHUNK_BYTES) {
    const length = Math.min(CHUNK_BYTES, byteCount - offset);
    const firstChunk = await files.read(firstPath, offset, length);
    const secondChunk = await files.read(secondPath, offset, length);
    if (firstChunk.some((byte, index) => byte !== secondChunk[index])) return false;
    await yieldIfDue();
  }
  return byteCount > 0;
}

async function matchesSavedFile(ports: LibraryPorts, stagedPath: PrivatePath, media: SavedMedia) {
  // A media store row can outlive its file. Any other failure rejects, so that it is not cached.
  if (!(await ports.gallery.size(media.fileUri))) return false;
  return withStagingPath(ports, 'saved', async (savedPath) => {
    await ports.files.copyIn(media.fileUri, savedPath);
    return isPrefixPair(ports, savedPath, stagedPath);
  });
}

const getPairKey = (item: StatusItem, media: SavedMedia) =>
  `${item.originHash}/${media.id}/${media.sizeBytes}`;

/**
 * Matches a status to a saved copy of another length, which `originHash` cannot do. Either side
 * can be the truncated one: the copy, if it was saved while WhatsApp was writing, or the status,
 * if a second account has downloaded only part of it.
 */
export function createPrefixMatcher({ ports, catalog }: Records) {
  // Cached so that a rescan repeats no comparison.
  const resultsByPairKey = new Map<string, boolean>();
  const getCachedResult = (item: StatusItem, media: SavedMedia) =>
    resultsByPairKey.get(getPairKey(item, media));

  /** Saved statuses with the name of `item` and another hash, unless known to be unrelated. */
  const getCandidates = (item: StatusItem) =>
    catalog
      .getStatusCopies(item.name)
      .filter((media) => isPresent(media) && media.originHash !== item.originHash)
      .filter((media) => getCachedResult(item, media) !== false);

  return {
    getCandidates,

    /** Whether an earlier comparison found every byte of `item` in a saved file. */
    isKnownPrefix: (item: StatusItem) =>
      getCandidates(item).some(
        (media) => media.sizeBytes >= item.size && getCachedResult(item, media),
      ),

    async findMatch(item: StatusItem, stagedPath: PrivatePath): Promise<SavedMedia | undefined> {
      for (const media of getCandidates(item)) {
        const isMatch = await matchesSavedFile(ports, stagedPath, media);
        resultsByPairKey.set(getPairKey(item, media), isMatch);
        if (isMatch) return media;
      }
      return undefined;
    },
  };
}
