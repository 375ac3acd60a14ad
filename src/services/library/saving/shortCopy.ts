import { KIB } from '@/constants/limits';
import { isPresent, type SavedMedia } from '@/models/savedMedia';
import { errorCodeOf, type PrivatePath } from '@/ports';
import { createBreather } from '@/utils/slices';
import type { LibraryPorts, Records } from '../context';
import { withStagingPath } from './staging';

const CHUNK_BYTES = 64 * KIB;

function isStartOf(ports: LibraryPorts, media: SavedMedia, whole: PrivatePath): Promise<boolean> {
  const { files } = ports;
  return withStagingPath(ports, 'short', async (short) => {
    await files.copyIn(media.fileUri, short).catch((error: unknown) => {
      if (errorCodeOf(error) !== 'not-found') throw error;
    });
    if ((await files.size(short)) !== media.sizeBytes) return false;
    const breathe = createBreather(ports.shell);
    for (let offset = 0; offset < media.sizeBytes; offset += CHUNK_BYTES) {
      const held = await files.read(short, offset, CHUNK_BYTES);
      const wanted = await files.read(whole, offset, held.length);
      if (held.some((byte, index) => byte !== wanted[index])) return false;
      await breathe();
    }
    return true;
  });
}

/** Finds the copy that was saved while WhatsApp was still writing a status. */
export function createShortCopies({ ports, catalog }: Records) {
  // Two folders can hold different files of one name. Each such pair is compared only once.
  const unrelated = new Set<string>();
  const pairOf = (media: SavedMedia, size: number) => `${media.id}/${size}`;

  const suspects = (name: string, size: number) =>
    catalog
      .copiesOfStatus(name)
      .filter(isPresent)
      .filter((media) => media.sizeBytes < size && !unrelated.has(pairOf(media, size)));

  return {
    mayExist: (name: string, size: number) => suspects(name, size).length > 0,

    async find(name: string, size: number, whole: PrivatePath): Promise<SavedMedia | undefined> {
      for (const media of suspects(name, size)) {
        if (await isStartOf(ports, media, whole)) return media;
        unrelated.add(pairOf(media, size));
      }
      return undefined;
    },
  };
}
