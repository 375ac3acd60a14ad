import type { StatusItem } from '@/models/status';
import { newestFirst, summarize, type SaveSummary } from '@/models/statusList';
import type { AutosaveProblem, StatusesStore } from '@/stores/statuses';
import type { SaveOptions } from '../library/types';
import { isStable, MIN_FILE_AGE_MS } from './scanEntry';
import type { Scanner } from './scanner';
import type { StatusDependencies } from './types';

/** In order of priority. */
const REPORTED_PROBLEMS: readonly AutosaveProblem[] = ['no-space', 'records-unwritable', 'unknown'];

interface BatchResult {
  summary: SaveSummary;
  /** Whether a file had expired or grown since the last scan. */
  isScanStale: boolean;
}

/** Passes scanned statuses to the library, and updates the scan cache from the outcomes. */
export function createSaver(
  { ports, library }: StatusDependencies,
  scanner: Scanner,
  store: StatusesStore,
) {
  async function saveBatch(
    items: readonly StatusItem[],
    options: SaveOptions,
  ): Promise<BatchResult> {
    // The oldest expire soonest, and this order also makes the Library match the grid.
    const oldestFirst = [...items].sort(newestFirst).reverse();
    const outcomes = items.length > 0 ? await library.saveStatuses(oldestFirst, options) : [];
    const summary = summarize(outcomes);

    const savedHashes = new Set(
      outcomes.flatMap((outcome) => (outcome.result === 'saved' ? outcome.media.originHash : [])),
    );
    const savedItems = items.filter(({ originHash }) => savedHashes.has(originHash));
    const isScanStale =
      savedItems.length < savedHashes.size ||
      summary.failures.some((reason) => reason === 'expired' || reason === 'still-writing');
    scanner.markSaved(savedItems);
    if (isScanStale) scanner.invalidateEntries(items);
    return { summary, isScanStale };
  }

  function publishSummary({ saved, failures }: SaveSummary) {
    const problem = REPORTED_PROBLEMS.find((reason) => failures.includes(reason)) ?? null;
    const { autosaved, autosaveProblem } = store.getState();
    if (saved === 0 && problem === autosaveProblem) return;
    store.setState({ autosaved: autosaved + saved, autosaveProblem: problem });
  }

  async function pruneDeletes() {
    if (!scanner.isScanComplete()) return;
    await library.pruneDeletes(new Set(scanner.getEntries().map(({ file }) => file.name)));
  }

  /**
   * Saves the last scan's statuses that pass `shouldSave`, and repairs short copies of the rest.
   * Returns the time at which to retry files that were too recent, or null if there are none.
   */
  async function runAutosave(shouldSave: (item: StatusItem) => boolean): Promise<number | null> {
    const entries = scanner.getEntries();
    const stableItems = entries.filter(isStable).flatMap(({ item }) => item ?? []);
    const retryTimes = entries
      .filter((entry) => entry.item && !isStable(entry))
      .map(({ changedAt }) => changedAt + MIN_FILE_AGE_MS);
    const itemsToRepair = stableItems.filter((item) => !shouldSave(item));
    const itemsToSave = stableItems.filter(shouldSave);

    const repairResult = await saveBatch(itemsToRepair, {
      mode: 'repair',
      isCancelled: (item) => !scanner.isGranted(item.folderUri),
    });
    const { summary } = await saveBatch(itemsToSave, {
      mode: 'automatic',
      isCancelled: (item) => !scanner.isGranted(item.folderUri) || !shouldSave(item),
    });
    publishSummary(summary);
    await pruneDeletes();

    if ([...repairResult.summary.failures, ...summary.failures].includes('still-writing')) {
      retryTimes.push(ports.clock.now() + MIN_FILE_AGE_MS);
    }
    // The latest time is at most MIN_FILE_AGE_MS away, and merges a burst into one summary.
    return retryTimes.length > 0 ? Math.max(...retryTimes) : null;
  }

  return { saveBatch, runAutosave };
}
