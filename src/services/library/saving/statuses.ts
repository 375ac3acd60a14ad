import { SPARE_BYTES } from '@/constants/limits';
import type { SaveFailure, SaveOutcome } from '@/models/library';
import { isPresent, originHashOf } from '@/models/savedMedia';
import type { StatusItem } from '@/models/status';
import { errorCodeOf, type PrivatePath } from '@/ports';
import { createTimeSlicer } from '@/utils/slices';
import type { LibraryContext } from '../context';
import type { SaveOptions } from '../types';
import { addToLibrary, savedCopies } from './addition';
import { failureOf, SaveError } from './failure';
import { createPrefixMatcher } from './prefixMatcher';
import { withStagingPath } from './staging';

interface Batch extends SaveOptions {
  /** Read before the first copy, then decremented by each save. */
  freeBytes?: number;
  fatalFailure?: SaveFailure;
}

/** After one of these, the rest of the batch fails without being attempted. */
const FATAL_FAILURES: SaveFailure[] = ['no-space', 'records-unwritable'];

function rethrowSourceError(error: unknown): never {
  const code = errorCodeOf(error);
  throw code === 'not-found' || code === 'grant-lost' ? new SaveError('expired') : error;
}

export function createStatusSaver(context: LibraryContext) {
  const { ports, catalog, ledger, reconciler, enqueue } = context;
  const prefixMatcher = createPrefixMatcher(context);

  /** Returns 0 for a status that has expired. */
  const readSourceSize = ({ uri }: StatusItem) =>
    ports.statusFolders.size(uri).catch(rethrowSourceError);

  /** Matches by name, because the hash changes while WhatsApp is writing the file. */
  function isDeleted({ name, originHash }: StatusItem): boolean {
    const records = [...catalog.withHash(originHash), ...catalog.getStatusCopies(name)];
    const isDeletedInGallery = records.some((media) => !isPresent(media));
    return isDeletedInGallery || ledger.isDeletedName(name);
  }

  const canAddFile = (item: StatusItem, { mode }: Batch) =>
    mode === 'asked' || (mode === 'automatic' && !isDeleted(item));

  function isEligible(item: StatusItem, batch: Batch): boolean {
    if (batch.mode === 'asked') return true;
    if (catalog.isSaved(item.originHash) || prefixMatcher.isKnownPrefix(item)) return false;
    const mayHaveShortCopy = prefixMatcher
      .getCandidates(item)
      .some((media) => media.sizeBytes < item.size);
    return mayHaveShortCopy || canAddFile(item, batch);
  }

  async function copyToStaging(item: StatusItem, stagedPath: PrivatePath): Promise<void> {
    await ports.files.copyIn(item.uri, stagedPath).catch(rethrowSourceError);
    const stagedSize = await ports.files.size(stagedPath);
    const sourceSize = await readSourceSize(item);
    // A complete copy is kept even if the source expired straight after it.
    if (stagedSize === item.size && (sourceSize === item.size || sourceSize === 0)) return;
    throw new SaveError(sourceSize === 0 ? 'expired' : 'still-writing');
  }

  async function copyToGallery(item: StatusItem, batch: Batch): Promise<SaveOutcome | null> {
    const { name, size, originHash } = item;
    const freeBytes = (batch.freeBytes ??= await ports.files.freeBytes());
    // The staged copy is temporary, so it may use the spare bytes.
    if (freeBytes < size + Math.max(size, SPARE_BYTES)) throw new SaveError('no-space');

    return withStagingPath(ports, catalog.freeName(name), async (path) => {
      await copyToStaging(item, path);
      const match = await prefixMatcher.findMatch(item, path);
      if (match && match.sizeBytes >= size) return { result: 'duplicate', media: match };
      if (!match && !canAddFile(item, batch)) return null;
      const media = await addToLibrary(context, {
        path,
        replaces: match,
        source: 'messaging',
        sizeBytes: size,
        originName: name,
        originHash,
      });
      batch.freeBytes = freeBytes - size;
      return { result: 'saved', media };
    });
  }

  /** Returns null if the batch skips `scannedItem`. */
  async function saveStatus(scannedItem: StatusItem, batch: Batch): Promise<SaveOutcome | null> {
    if (batch.isCancelled?.(scannedItem)) return null;
    if (!batch.fatalFailure) await reconciler.attemptIfInDoubt();
    if (!isEligible(scannedItem, batch)) return null;
    if (batch.fatalFailure && !catalog.isSaved(scannedItem.originHash)) {
      throw new SaveError(batch.fatalFailure);
    }

    let item = scannedItem;
    const size = await readSourceSize(item);
    if (size > 0 && size !== item.size) {
      // The scan's check of the file's age no longer holds.
      if (batch.mode !== 'asked') throw new SaveError('still-writing');
      item = { ...item, size, originHash: originHashOf(item.name, size) };
    }

    if (prefixMatcher.getCandidates(item).length > 0) {
      // A candidate may have been deleted in the Gallery since the last reconcile.
      await reconciler.run();
      if (!isEligible(item, batch)) return null;
    }
    const [savedCopy] = await savedCopies(context, item.originHash);
    if (savedCopy) return { result: 'duplicate', media: savedCopy };
    if (size === 0) throw new SaveError('expired');
    return copyToGallery(item, batch);
  }

  return async function saveStatuses(items: readonly StatusItem[], options: SaveOptions) {
    const batch: Batch = { ...options };
    const eligibleItems = items.filter((item) => isEligible(item, batch));
    const outcomes: SaveOutcome[] = [];
    const yieldIfDue = createTimeSlicer(ports.shell);
    for (const [index, item] of eligibleItems.entries()) {
      const outcome = await enqueue(() => saveStatus(item, batch)).catch(failureOf);
      if (outcome) outcomes.push(outcome);
      if (outcome?.result === 'failed' && FATAL_FAILURES.includes(outcome.reason)) {
        batch.fatalFailure = outcome.reason;
      }
      options.onProgress?.(index + 1, eligibleItems.length);
      await yieldIfDue();
    }
    return outcomes;
  };
}
