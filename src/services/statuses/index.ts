import type { StatusItem } from '@/models/status';
import type { SaveSummary } from '@/models/statusList';
import type { Unsubscribe } from '@/ports';
import { createStatusesState } from '@/stores/statuses';
import type { SaveOptions } from '../library/types';
import { coalesce } from './coalesce';
import { createFolders } from './folders';
import { createKeeper } from './keeper';
import { createScanner } from './scanner';
import type { StatusDependencies } from './types';

export type StatusService = ReturnType<typeof createStatusService>;

export function createStatusService(dependencies: StatusDependencies) {
  const { ports, settings } = dependencies;
  const store = createStatusesState();
  const scanner = createScanner(dependencies, store);
  const keeper = createKeeper(dependencies, scanner, store);
  const beingSaved = new Set<StatusItem>();
  let cancelTimer: Unsubscribe | undefined;
  let started = false;

  const keepUp = coalesce(async () => {
    started = true;
    cancelTimer?.();
    const readyAt = await keeper.catchUp(settings.store.getState().autosave ? 'both' : 'none');
    if (readyAt === null) return;
    cancelTimer = ports.clock.after(Math.max(0, readyAt - ports.clock.now()), refresh);
  });

  async function refresh(): Promise<void> {
    await scanner.scan();
    void keepUp();
  }

  // Loading the settings also flips the switch, and must not start the library's full load.
  settings.store.subscribe((now, before) => {
    if (started && now.autosave !== before.autosave) void refresh();
  });

  return {
    store,
    ...createFolders(dependencies, refresh),

    /** Puts the granted folders' statuses in the store, without touching the library. */
    scan: scanner.scan,
    /** Autosaves what the last scan found, or with autosave off only mends short copies. */
    keepUp,
    /** Both of those. It resolves after the scan, while the saving goes on. */
    refresh,

    /** Leaves out what an earlier tap is still saving, so that a double tap reports once. */
    async save(
      items: readonly StatusItem[],
      onProgress?: SaveOptions['onProgress'],
    ): Promise<SaveSummary> {
      const batch = items.filter((item) => !beingSaved.has(item));
      batch.forEach((item) => beingSaved.add(item));
      if (batch.length > 0) onProgress?.(0, batch.length);
      const { summary, stale } = await keeper.keep(batch, { mode: 'asked', onProgress });
      batch.forEach((item) => beingSaved.delete(item));
      if (stale) await refresh();
      return summary;
    },

    /** For the headless task. It sets no timer: a file that is too young waits for the next run. */
    async saveInBackground(): Promise<void> {
      const { autosave, backgroundAutosave, backgroundKinds } = settings.store.getState();
      if (!autosave || !backgroundAutosave) return;
      await scanner.scan();
      await keeper.catchUp(backgroundKinds);
      await settings.update({ backgroundRanAt: ports.clock.now() });
    },

    acknowledgeAutosave: () => store.setState({ autosaved: 0 }),
  };
}
