import type { SavedMedia } from '@/models/savedMedia';
import { errorCodeOf, type GalleryFile } from '@/ports';
import type { Records } from '../context';
import type { Addition, Renaming } from '../records/journal';
import { linkTo } from './linking';

/** False when the file was already gone. */
export async function removeFile({ ports }: Records, uri: string): Promise<boolean> {
  try {
    await ports.gallery.remove(uri);
    return true;
  } catch (error) {
    const code = errorCodeOf(error);
    if (code === 'not-found') return false;
    // A call can fail after it has done its work.
    if (code === 'unknown' && (await ports.gallery.size(uri)) === null) return true;
    throw error;
  }
}

/** Stores a record and closes its journal entry, in one transaction. */
async function conclude({ ledger }: Records, media: SavedMedia): Promise<SavedMedia> {
  await ledger.recordChange({ media: { put: [media] }, journal: { remove: [media.id] } });
  return media;
}

export async function renameFile(
  records: Records,
  media: SavedMedia,
  wanted: Renaming,
): Promise<SavedMedia> {
  const { id } = media;
  const name = records.catalog.freeName(wanted.name, id);
  if (name === media.displayName) return conclude(records, media);
  await records.ledger.commit({ journal: { put: [{ id, step: { ...wanted, name } }] } });
  return conclude(records, linkTo(media, await records.ports.gallery.rename(media.fileUri, name)));
}

/** What remains of an addition once its file is in the gallery. */
export async function finishAddition(
  records: Records,
  id: string,
  { media }: Addition,
  file: GalleryFile,
): Promise<SavedMedia> {
  const { catalog, ledger } = records;
  const short = catalog.get(id);
  if (!short) return conclude(records, linkTo({ id, fileUri: file.uri, ...media }, file));

  // The whole file went in under a spare name, so that the short copy could go last.
  if (catalog.find(id)) await removeFile(records, short.fileUri);
  const whole = linkTo(
    { ...short, sizeBytes: media.sizeBytes, originHash: media.originHash },
    file,
  );
  const step: Renaming = { action: 'rename', name: short.displayName, retry: true };
  await ledger.recordChange({
    media: { put: [whole] },
    journal: { put: [{ id, step }] },
  });
  return renameFile(records, whole, step);
}
