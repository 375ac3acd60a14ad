import type { SavedMedia } from '@/models/savedMedia';
import { errorCodeOf, type GalleryFile } from '@/ports';
import type { Records } from '../context';
import type { Addition, Renaming } from '../records/journal';
import { linkToFile } from './linking';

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

/** Removes the journal entry `id` and stores `media`, if given, in one transaction. */
export function closeJournalEntry({ ledger }: Records, id: string, media?: SavedMedia) {
  return ledger.recordChange({ media: { put: media ? [media] : [] }, journal: { remove: [id] } });
}

export async function renameFile(
  records: Records,
  media: SavedMedia,
  step: Renaming,
): Promise<SavedMedia> {
  const { ports, catalog, ledger } = records;
  const { id } = media;
  const name = catalog.freeName(step.name, id);
  let renamedMedia = media;
  if (name !== media.displayName) {
    await ledger.commit({ journal: { put: [{ id, step: { ...step, name } }] } });
    renamedMedia = linkToFile(media, await ports.gallery.rename(media.fileUri, name));
  }
  await closeJournalEntry(records, id, renamedMedia);
  return renamedMedia;
}

/**
 * Records `file` once it is in the gallery. If record `id` exists it is a short copy, whose file
 * the caller has removed, and `file` takes over that record and its name.
 */
export async function finishAddition(
  records: Records,
  id: string,
  { media }: Addition,
  file: GalleryFile,
): Promise<SavedMedia> {
  const shortCopy = records.catalog.get(id);
  if (!shortCopy) {
    const addedMedia = linkToFile({ id, fileUri: file.uri, ...media }, file);
    await closeJournalEntry(records, id, addedMedia);
    return addedMedia;
  }

  const { sizeBytes, originHash } = media;
  const completeMedia = linkToFile({ ...shortCopy, sizeBytes, originHash }, file);
  const step: Renaming = { action: 'rename', name: shortCopy.displayName, retry: true };
  await records.ledger.recordChange({
    media: { put: [completeMedia] },
    journal: { put: [{ id, step }] },
  });
  return renameFile(records, completeMedia, step);
}
