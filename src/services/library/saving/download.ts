import { SPARE_BYTES } from '@/constants/limits';
import type { SaveOutcome } from '@/models/library';
import { originHashOf, type SavedMedia } from '@/models/savedMedia';
import type { PrivatePath } from '@/ports';
import type { LibraryContext } from '../context';
import type { FinishedDownload } from '../types';
import { addToLibrary, savedCopies } from './addition';
import { SaveError } from './failure';

/** Two links can give different files of one name and size, so only the bytes can tell. */
async function identicalCopy(
  context: LibraryContext,
  originHash: string,
  path: PrivatePath,
): Promise<SavedMedia | undefined> {
  const { files, gallery } = context.ports;
  const copies = await savedCopies(context, originHash);
  const digest = copies.length > 0 && (await files.digest(path));
  for (const media of copies) if ((await gallery.digest(media.fileUri)) === digest) return media;
  return undefined;
}

export async function saveDownload(
  context: LibraryContext,
  { path, name, source }: FinishedDownload,
): Promise<SaveOutcome> {
  const { files } = context.ports;
  await context.reconciler.attemptIfInDoubt();
  const sizeBytes = await files.size(path);
  if (!sizeBytes) throw new SaveError('unknown');

  const originHash = originHashOf(name, sizeBytes);
  const saved = await identicalCopy(context, originHash, path);
  if (saved) return { result: 'duplicate', media: saved };
  if ((await files.freeBytes()) < sizeBytes + SPARE_BYTES) throw new SaveError('no-space');

  const [root, ...folders] = path;
  const partName = folders.pop()!;
  const freeName = context.catalog.freeName(name);
  const named: PrivatePath = [root, ...folders, freeName];
  try {
    if (freeName !== partName) await files.rename(path, freeName);
    const origin = { source, sizeBytes, originName: name, originHash };
    return { result: 'saved', media: await addToLibrary(context, { path: named, ...origin }) };
  } catch (error) {
    // Back where a retry will look for it.
    if (freeName !== partName) await files.rename(named, partName).catch(() => undefined);
    throw error;
  }
}
