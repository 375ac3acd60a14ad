import { SPARE_BYTES } from '@/constants/limits';
import type { SaveFailure, SaveOutcome } from '@/models/library';
import { originHashOf } from '@/models/savedMedia';
import type { StatusItem } from '@/models/status';
import { errorCodeOf, type PrivatePath } from '@/ports';
import { createBreather } from '@/utils/slices';
import type { LibraryContext } from '../context';
import type { SaveOptions } from '../types';
import { addToLibrary, savedCopies } from './addition';
import { grownSinceDeleted } from './deletes';
import { failureOf, SaveError } from './failure';
import { createShortCopies } from './shortCopy';
import { withStagingPath } from './staging';

interface Batch {
  mode: SaveOptions['mode'];
  /** Read before the first copy, and counted down from there. */
  freeBytes?: number;
  stoppedBy?: SaveFailure;
}

const STOPS_A_BATCH: SaveFailure[] = ['no-space', 'records-unwritable'];

function asExpired(error: unknown): never {
  const code = errorCodeOf(error);
  throw code === 'not-found' || code === 'grant-lost' ? new SaveError('expired') : error;
}

export function createStatusSaver(context: LibraryContext) {
  const { ports, catalog, ledger, reconciler, inTurn } = context;
  const shortCopies = createShortCopies(context);

  function isWanted({ originHash, name, size }: StatusItem, { mode }: Batch): boolean {
    if (mode === 'asked') return true;
    // A hidden record counts too: its file was deleted in the Gallery.
    if (catalog.withHash(originHash).length > 0 || ledger.deletes.has(originHash)) return false;
    return mode === 'automatic' || shortCopies.mayExist(name, size);
  }

  async function asItIsNow(listed: StatusItem): Promise<StatusItem> {
    const size = await ports.statusFolders.size(listed.uri).catch(asExpired);
    if (size === 0) throw new SaveError('expired');
    if (size === listed.size) return listed;
    return { ...listed, size, originHash: originHashOf(listed.name, size) };
  }

  async function copyWhole({ uri, size }: StatusItem, path: PrivatePath): Promise<void> {
    await ports.files.copyIn(uri, path).catch(asExpired);
    const copied = await ports.files.size(path);
    const after = await ports.statusFolders.size(uri).catch(asExpired);
    // A status that expired just after a full copy is still worth keeping.
    if (copied === size && (after === size || after === 0)) return;
    throw new SaveError(after === 0 ? 'expired' : 'still-writing');
  }

  /** Null for a status that is passed over. */
  async function saveOne(listed: StatusItem, batch: Batch): Promise<SaveOutcome | null> {
    if (!batch.stoppedBy) await reconciler.attemptIfInDoubt();
    if (!isWanted(listed, batch)) return null;
    if (batch.stoppedBy && !catalog.isSaved(listed.originHash)) {
      throw new SaveError(batch.stoppedBy);
    }

    const item = await asItIsNow(listed);
    const { name, size, originHash } = item;
    if (!isWanted(item, batch)) return null;
    const [saved] = await savedCopies(context, originHash);
    if (saved) return { result: 'duplicate', media: saved };

    const freeBytes = (batch.freeBytes ??= await ports.files.freeBytes());
    if (freeBytes < size + SPARE_BYTES) throw new SaveError('no-space');

    return withStagingPath(ports, catalog.freeName(name), async (path) => {
      await copyWhole(item, path);
      const replaces = await shortCopies.find(name, size, path);
      if (!replaces && batch.mode === 'repair') return null;
      const origin = {
        source: 'messaging',
        sizeBytes: size,
        originName: name,
        originHash,
      } as const;
      const media = await addToLibrary(context, { path, replaces, ...origin });
      batch.freeBytes = freeBytes - size;
      return { result: 'saved', media };
    });
  }

  return async (items: readonly StatusItem[], { mode, onProgress }: SaveOptions) => {
    const batch: Batch = { mode };
    const put = mode === 'asked' ? [] : grownSinceDeleted(context, items);
    if (put.length > 0) await inTurn(() => ledger.note({ deletes: { put } }));

    const wanted = items.filter((item) => isWanted(item, batch));
    const outcomes: SaveOutcome[] = [];
    const breathe = createBreather(ports.shell);
    for (const [index, item] of wanted.entries()) {
      const outcome = await inTurn(() => saveOne(item, batch)).catch(failureOf);
      if (outcome) outcomes.push(outcome);
      if (outcome?.result === 'failed' && STOPS_A_BATCH.includes(outcome.reason)) {
        batch.stoppedBy = outcome.reason;
      }
      onProgress?.(index + 1, wanted.length);
      await breathe();
    }
    return outcomes;
  };
}
