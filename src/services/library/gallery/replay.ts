import { splitName } from '@/models/mediaType';
import { isPresent, type SavedMedia } from '@/models/savedMedia';
import type { GalleryFile } from '@/ports';
import { newId } from '@/utils/id';
import type { Records } from '../context';
import type { Addition, Renaming } from '../records/journal';
import { linkToFile, measure } from './linking';
import { closeJournalEntry, finishAddition, removeFile, renameFile } from './steps';

/** The media store resolves a name collision by appending to the stem of `requestedName`. */
const hasRequestedName = (file: GalleryFile, requestedName: string) =>
  file.name.startsWith(splitName(requestedName).stem);

async function findByDigest(
  { ports }: Records,
  files: GalleryFile[],
  getExpectedDigest: () => Promise<string>,
): Promise<GalleryFile | undefined> {
  if (files.length === 0) return undefined;
  const expectedDigest = await getExpectedDigest();
  for (const file of files) {
    if ((await ports.gallery.digest(file.uri)) === expectedDigest) return file;
  }
  return undefined;
}

/**
 * A replay attempts a delete only once, and keeps the file if that fails. Deleting can open a
 * system dialog, and a retry on every reconcile would reopen it each time the user denied it.
 */
const tryRemoveFile = (records: Records, uri: string) =>
  removeFile(records, uri).then(
    () => true,
    () => false,
  );

/** Returns the one of `candidates` that the addition created, if any. */
async function replayAddition(
  records: Records,
  id: string,
  step: Addition,
  candidates: GalleryFile[],
): Promise<GalleryFile | undefined> {
  const { ports, catalog } = records;
  const addedFile =
    (await ports.files.size(step.from)) === null
      ? candidates.find((file) => hasRequestedName(file, step.media.displayName))
      : await findByDigest(records, candidates, () => ports.files.digest(step.from));
  if (!addedFile) {
    await closeJournalEntry(records, id);
    return undefined;
  }

  const shortCopy = catalog.find(id);
  if (shortCopy && !(await tryRemoveFile(records, shortCopy.fileUri))) {
    const separateRecord = { id: newId(), fileUri: addedFile.uri, ...step.media };
    await closeJournalEntry(records, id, linkToFile(separateRecord, addedFile));
  } else {
    await finishAddition(records, id, step, addedFile);
  }
  return addedFile;
}

/**
 * A rename can fall back to a copy and a delete, and be interrupted after either.
 * Returns the one of `candidates` that was linked to the record or removed, if any.
 */
async function replayRenaming(
  records: Records,
  id: string,
  step: Renaming,
  candidates: GalleryFile[],
): Promise<GalleryFile | undefined> {
  const { ports, catalog } = records;
  const media = catalog.get(id)!;
  const namedFiles = candidates.filter((file) => hasRequestedName(file, step.name));
  if (!isPresent(media)) {
    const [renamedFile] = namedFiles;
    await closeJournalEntry(records, id, renamedFile && linkToFile(media, renamedFile));
    return renamedFile;
  }

  const copy = await findByDigest(records, namedFiles, () => ports.gallery.digest(media.fileUri));
  const isCopyRemoved = copy !== undefined && (await tryRemoveFile(records, copy.uri));
  if (step.retry) await renameFile(records, media, { ...step, retry: false });
  else await closeJournalEntry(records, id);
  return isCopyRemoved ? copy : undefined;
}

/** The unrecorded files of this `kind` and `sizeBytes`, newest first. */
async function findCandidates(
  { ports }: Records,
  unrecordedFiles: ReadonlySet<GalleryFile>,
  { kind, sizeBytes }: Pick<SavedMedia, 'kind' | 'sizeBytes'>,
): Promise<GalleryFile[]> {
  const filesOfKind = [...unrecordedFiles].filter((file) => file.kind === kind);
  return (await measure(ports, filesOfKind))
    .filter(({ size }) => size === sizeBytes)
    .map(({ file }) => file)
    .sort((a, b) => b.modifiedAt - a.modifiedAt);
}

/** Completes or rolls back each interrupted change, and removes its file from `unrecordedFiles`. */
export async function replayJournal(
  records: Records,
  unrecordedFiles: Set<GalleryFile>,
): Promise<void> {
  const { catalog, ledger } = records;
  for (const { id, step } of [...ledger.journal.values()]) {
    const media = step.action === 'add' ? step.media : catalog.get(id);
    if (!media) {
      await closeJournalEntry(records, id);
      continue;
    }
    const candidates = await findCandidates(records, unrecordedFiles, media);
    try {
      const claimedFile = await (step.action === 'add'
        ? replayAddition(records, id, step, candidates)
        : replayRenaming(records, id, step, candidates));
      if (claimedFile) unrecordedFiles.delete(claimedFile);
    } catch {
      // The entry stays open for the next reconcile, so none of its candidates may be adopted yet.
      for (const file of candidates) unrecordedFiles.delete(file);
    }
  }
}
