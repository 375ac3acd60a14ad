import type { Source } from '@/models/media';
import { mediaTypeOfName } from '@/models/mediaType';
import { isPresent, type SavedMedia } from '@/models/savedMedia';
import type { PrivatePath } from '@/ports';
import { newId } from '@/utils/id';
import type { LibraryContext } from '../context';
import { finishAddition, removeFile } from '../gallery/steps';
import type { Addition } from '../records/journal';
import { SaveError } from './failure';

interface IncomingFile {
  /** A private file, already under a name that is free in the gallery. */
  path: PrivatePath;
  source: Source;
  sizeBytes: number;
  originName: string;
  originHash: string;
  /** The record of a short copy, which this file then takes over. */
  replaces?: SavedMedia;
}

/** The saved files with this hash, each just seen to be in the gallery. */
export async function savedCopies(
  { ports, catalog, ledger, reconciler }: LibraryContext,
  originHash: string,
): Promise<SavedMedia[]> {
  const copies = () => catalog.withHash(originHash).filter(isPresent);
  const checks = copies().map(
    async (media) => (await ports.gallery.size(media.fileUri)) === media.sizeBytes,
  );
  if ((await Promise.all(checks)).includes(false)) await reconciler.run();

  for (const { step } of ledger.journal.values()) {
    // An earlier try may have left its file, and the gallery cannot yet say.
    if (step.action === 'add' && step.media.originHash === originHash) {
      throw new SaveError('unknown');
    }
  }
  return copies();
}

/** Journals the file, copies it into the gallery, and records it. */
export async function addToLibrary(
  context: LibraryContext,
  { path, replaces, ...origin }: IncomingFile,
): Promise<SavedMedia> {
  const { ports, catalog, ledger, reconciler } = context;
  const displayName = path[path.length - 1]!;
  const type = mediaTypeOfName(displayName);
  if (!type) throw new SaveError('unknown');

  const id = replaces?.id ?? newId();
  const { kind, mime } = type;
  const media = { displayName, kind, mime, createdAt: ports.clock.now(), ...origin };
  const step: Addition = { action: 'add', from: [...path], media };
  await ledger.commit({ journal: { put: [{ id, step }] } }).catch(() => {
    throw new SaveError('records-unwritable');
  });

  const getCopies = () => catalog.withHash(origin.originHash).filter(isPresent);
  const previousIds = new Set(getCopies().map((copy) => copy.id));
  try {
    const file = await ports.gallery.add(path, kind);
    // The short copy is removed only once the complete file is in the gallery.
    if (replaces) await removeFile(context, replaces.fileUri);
    return await finishAddition(context, id, step, file);
  } catch (error) {
    // A port call can reject after taking effect, so the gallery decides the outcome.
    await reconciler.attempt();
    const addedMedia = getCopies().find((copy) => !previousIds.has(copy.id));
    if (!addedMedia) throw error;
    return addedMedia;
  }
}
