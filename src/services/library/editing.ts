import { checkRename } from '@/models/fileName';
import type { RemovalSummary, RenameOutcome } from '@/models/library';
import type { SavedMedia } from '@/models/savedMedia';
import { forEachChunk } from './chunks';
import type { LibraryContext } from './context';
import { CHANGES_PER_WRITE } from './gallery/reconciler';
import { removeFile, renameFile } from './gallery/steps';

// Rename and delete reconcile first, and refuse if they cannot: a row number that was right at the
// last look may be another file's now.

export async function rename(
  context: LibraryContext,
  id: string,
  typedName: string,
): Promise<RenameOutcome> {
  const { catalog, ledger, reconciler } = context;
  const known = catalog.get(id);
  if (!known) return { result: 'already-gone' };
  const { name, problem } = checkRename(typedName, known.displayName);
  if (problem) return { result: 'invalid', problem };

  if (!(await reconciler.attempt()) || ledger.journal.has(id)) return { result: 'failed' };
  const before = catalog.find(id);
  if (!before) return { result: 'already-gone' };
  try {
    const media = await renameFile(context, before, { action: 'rename', name, retry: false });
    return { result: 'renamed', media };
  } catch {
    await reconciler.attempt();
    const media = catalog.find(id);
    if (!media) return { result: 'already-gone' };
    if (media.displayName === before.displayName) return { result: 'failed' };
    return { result: 'renamed', media };
  }
}

/**
 * Needs no journal, and so works on a full disk: the file is deleted first, and a record whose
 * file is missing is hidden.
 */
export async function removeMedia(
  context: LibraryContext,
  ids: readonly string[],
  onProgress?: (done: number) => void,
): Promise<RemovalSummary> {
  const { ports, catalog, ledger, reconciler, enqueue } = context;
  const uniqueIds = [...new Set(ids)];
  const summary = { removed: 0, alreadyGone: 0, failed: 0 };
  if (!(await enqueue(reconciler.attempt))) return { ...summary, failed: uniqueIds.length };

  async function removeFileById(id: string): Promise<keyof RemovalSummary> {
    const media = catalog.find(id);
    return media && (await removeFile(context, media.fileUri)) ? 'removed' : 'alreadyGone';
  }

  async function removeChunk(chunk: string[]): Promise<void> {
    const deletedRecords: SavedMedia[] = [];
    for (const id of chunk) {
      const result = await removeFileById(id).catch(() => 'failed' as const);
      const media = catalog.get(id);
      if (media && result !== 'failed') deletedRecords.push(media);
      summary[result] += 1;
      onProgress?.(summary.removed + summary.alreadyGone + summary.failed);
    }
    await ledger.removeRecords(deletedRecords);
  }

  await forEachChunk(ports.shell, uniqueIds, CHANGES_PER_WRITE, (chunk) =>
    enqueue(() => removeChunk(chunk)),
  );
  return summary;
}

export function setFavourite(
  { ports, catalog, ledger, enqueue }: LibraryContext,
  ids: readonly string[],
  favourite: boolean,
): Promise<void> {
  const getChangedRecords = (chunk: string[]) =>
    chunk
      .flatMap((id) => catalog.get(id) ?? [])
      .filter((media) => Boolean(media.favourite) !== favourite)
      .map((media) => ({ ...media, favourite }));
  return forEachChunk(ports.shell, ids, CHANGES_PER_WRITE, (chunk) =>
    enqueue(() => ledger.commit({ media: { put: getChangedRecords(chunk) } })),
  );
}
