import { forEachChunk } from '../chunks';
import type { Records } from '../context';
import { compareWithGallery } from './compare';
import { adopt, measure } from './linking';
import { replayJournal } from './replay';

// Changed records may each be on a page of their own, while new ones share the last few pages.
export const CHANGES_PER_WRITE = 32;
const ADOPTIONS_PER_WRITE = 64;

export type Reconciler = ReturnType<typeof createReconciler>;

/** Its callers must hold the queue. */
export function createReconciler(records: Records) {
  const { ports, ledger } = records;
  let hasRun = false;

  /** Once it resolves, every visible record points at its own file. */
  async function run(): Promise<void> {
    await ledger.syncWithStorage();
    const { changed, duplicateIds, expired, unrecordedFiles } = await compareWithGallery(records);
    await forEachChunk(ports.shell, [...changed.values()], CHANGES_PER_WRITE, (put) =>
      ledger.recordChange({ media: { put } }),
    );
    await forEachChunk(ports.shell, duplicateIds, CHANGES_PER_WRITE, (remove) =>
      ledger.recordChange({ media: { remove } }),
    );
    await forEachChunk(ports.shell, expired, CHANGES_PER_WRITE, ledger.removeRecords);
    await replayJournal(records, unrecordedFiles);
    // Oldest first, which leaves the newest on the last pages, where start-up looks for them.
    const filesToAdopt = [...unrecordedFiles].sort((a, b) => a.modifiedAt - b.modifiedAt);
    await forEachChunk(ports.shell, filesToAdopt, ADOPTIONS_PER_WRITE, async (files) =>
      ledger.recordChange({ media: { put: (await measure(ports, files)).map(adopt) } }),
    );
    hasRun = true;
  }

  /** Says whether it worked. */
  const attempt = () =>
    run().then(
      () => true,
      () => false,
    );

  return {
    run,
    attempt,
    /** Until this has worked, the gallery may hold a file that the records don't know. */
    async attemptIfInDoubt(): Promise<void> {
      if (!hasRun || ledger.journal.size > 0) await attempt();
    },
  };
}
