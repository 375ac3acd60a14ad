import type { Settings } from '@/models/settings';
import type { StatusItem } from '@/models/status';
import { newestFirst, summarize, type SaveSummary } from '@/models/statusList';
import type { AutosaveProblem, StatusesStore } from '@/stores/statuses';
import type { SaveOptions } from '../library/types';
import type { Scanner } from './scanner';
import { hasSettled, SETTLE_MS } from './sighting';
import type { StatusDependencies } from './types';

const LASTING_PROBLEMS: readonly AutosaveProblem[] = ['no-space', 'records-unwritable', 'unknown'];

interface Kept {
  summary: SaveSummary;
  /** A file had gone or grown since the scan. */
  stale: boolean;
}

/** Decides what to hand to the library, and tells the scanner what came of it. */
export function createKeeper(
  { ports, library }: StatusDependencies,
  scanner: Scanner,
  store: StatusesStore,
) {
  async function keep(items: readonly StatusItem[], options: SaveOptions): Promise<Kept> {
    // Oldest first: those expire soonest, and the Library then has them in the grid's order.
    const inOrder = [...items].sort(newestFirst).reverse();
    const outcomes = items.length > 0 ? await library.saveStatuses(inOrder, options) : [];
    const summary = summarize(outcomes);

    const written = new Set(
      outcomes.flatMap((outcome) => (outcome.result === 'saved' ? outcome.media.originHash : [])),
    );
    const asScanned = items.filter(({ originHash }) => written.has(originHash));
    const stale =
      asScanned.length < written.size ||
      summary.failures.some((reason) => reason === 'expired' || reason === 'still-writing');
    scanner.watch(stale ? items : asScanned);
    return { summary, stale };
  }

  /**
   * Autosaves the given kinds and mends short copies of the rest, as of the last scan.
   * Gives the time at which a file that had to wait will be ready, if there is one.
   */
  async function catchUp(kinds: Settings['backgroundKinds'] | 'none'): Promise<number | null> {
    const { sightings } = scanner.survey();
    const settled = sightings.filter(hasSettled).flatMap(({ item }) => item ?? []);
    const readyTimes = sightings
      .filter((sighting) => sighting.item && !hasSettled(sighting))
      .map(({ changedAt }) => changedAt + SETTLE_MS);
    const isWanted = ({ kind }: StatusItem) => kinds === 'both' || kinds === kind;

    const unwanted = settled.filter((item) => !isWanted(item));
    const mended = await keep(unwanted, { mode: 'repair' });
    const { summary } = await keep(settled.filter(isWanted), { mode: 'automatic' });
    report(summary);
    await forgetExpiredDeletes();

    if ([...mended.summary.failures, ...summary.failures].includes('still-writing')) {
      readyTimes.push(ports.clock.now() + SETTLE_MS);
    }
    // The latest time is at most five seconds off, and gathers a burst into one summary.
    return readyTimes.length > 0 ? Math.max(...readyTimes) : null;
  }

  function report({ saved, failures }: SaveSummary) {
    const problem = LASTING_PROBLEMS.find((lasting) => failures.includes(lasting)) ?? null;
    const { autosaved, autosaveProblem } = store.getState();
    if (saved === 0 && problem === autosaveProblem) return;
    store.setState({ autosaved: autosaved + saved, autosaveProblem: problem });
  }

  async function forgetExpiredDeletes() {
    const { sightings, complete } = scanner.survey();
    if (!complete) return;
    const listed = new Set(sightings.flatMap(({ item }) => item?.originHash ?? []));
    // A delete that is remembered too long does no harm, and the next scan tries again.
    await library.forgetDeletesExcept(listed).catch(() => {});
  }

  return { keep, catchUp };
}
