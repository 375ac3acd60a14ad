import { splitName } from '@/models/mediaType';
import { isPresent, type SavedMedia } from '@/models/savedMedia';
import type { GalleryFile } from '@/ports';
import type { Records } from '../context';
import type { Addition, Renaming } from '../records/journal';
import { linkTo, measure } from './linking';
import { finishAddition, removeFile, renameFile } from './steps';

/** On a clash of its own, the gallery adds to the name that it was asked for. */
const isNamedAfter = (name: string) => (file: GalleryFile) =>
  file.name.startsWith(splitName(name).stem);

async function withDigest({ ports }: Records, files: GalleryFile[], digest: () => Promise<string>) {
  const wanted = files.length > 0 && (await digest());
  for (const file of files) if ((await ports.gallery.digest(file.uri)) === wanted) return file;
  return undefined;
}

/** Each replay is given the files that could be its own, and answers with the one that was. */
async function replayAddition(records: Records, id: string, step: Addition, files: GalleryFile[]) {
  const { ports, ledger } = records;
  const added =
    (await ports.files.size(step.from)) === null
      ? files.find(isNamedAfter(step.media.displayName))
      : await withDigest(records, files, () => ports.files.digest(step.from));
  if (added) await finishAddition(records, id, step, added);
  else await ledger.recordChange({ journal: { remove: [id] } });
  return added;
}

/** A rename can fall back to copying and then deleting, and be cut off after either. */
async function replayRenaming(records: Records, id: string, step: Renaming, files: GalleryFile[]) {
  const { ports, catalog, ledger } = records;
  const media = catalog.get(id)!;
  const named = files.filter(isNamedAfter(step.name));
  if (!isPresent(media)) {
    const [copy] = named;
    const put = copy ? [linkTo(media, copy)] : [];
    await ledger.recordChange({ media: { put }, journal: { remove: [id] } });
    return copy;
  }
  const copy = await withDigest(records, named, () => ports.gallery.digest(media.fileUri));
  if (copy) await removeFile(records, copy.uri);
  if (step.retry) await renameFile(records, media, { ...step, retry: false });
  else await ledger.recordChange({ journal: { remove: [id] } });
  return copy;
}

async function straysLike(
  { ports }: Records,
  strays: ReadonlySet<GalleryFile>,
  { kind, sizeBytes }: Pick<SavedMedia, 'kind' | 'sizeBytes'>,
): Promise<GalleryFile[]> {
  const ofKind = [...strays].filter((file) => file.kind === kind);
  return (await measure(ports, ofKind))
    .filter(({ size }) => size === sizeBytes)
    .map(({ file }) => file)
    .sort((a, b) => b.modifiedAt - a.modifiedAt);
}

/** Finishes or undoes each change that was cut off, and takes its file out of `strays`. */
export async function replayJournal(records: Records, strays: Set<GalleryFile>): Promise<void> {
  const { catalog, ledger } = records;
  for (const { id, step } of [...ledger.journal.values()]) {
    const media = step.action === 'add' ? step.media : catalog.get(id);
    if (!media) {
      await ledger.recordChange({ journal: { remove: [id] } });
      continue;
    }
    const files = await straysLike(records, strays, media);
    try {
      const own = await (step.action === 'add'
        ? replayAddition(records, id, step, files)
        : replayRenaming(records, id, step, files));
      if (own) strays.delete(own);
    } catch {
      // The entry stays for the next try, so no file that may be its own can be adopted yet.
      for (const file of files) strays.delete(file);
    }
  }
}
