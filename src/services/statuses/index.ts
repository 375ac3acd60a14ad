import type { StatusItem } from '@/models/status';
import type { SaveSummary } from '@/models/statusList';
import type { Unsubscribe } from '@/ports';
import { createStatusesState } from '@/stores/statuses';
import { coalesceCalls } from '@/utils/coalesce';
import type { SaveOptions } from '../library/types';
import { createFolders } from './folders';
import { createSaver } from './saver';
import { createScanner } from './scanner';
import type { StatusDependencies } from './types';

export type StatusService = ReturnType<typeof createStatusService>;

export function createStatusService(dependencies: StatusDependencies) {
  const { ports, settings } = dependencies;
  const store = createStatusesState();
  const scanner = createScanner(dependencies, store);
  const saver = createSaver(dependencies, scanner, store);
  const pendingItems = new Set<StatusItem>();
  let cancelRetryTimer: Unsubscribe | undefined;
  let hasStarted = false;

  const runAutosave = coalesceCalls(async () => {
    hasStarted = true;
    cancelRetryTimer?.();
    const retryAt = await saver.runAutosave(() => settings.store.getState().autosave);
    if (retryAt === null) return;
    cancelRetryTimer = ports.clock.after(Math.max(0, retryAt - ports.clock.now()), refresh);
  });

  async function refresh(): Promise<void> {
    await scanner.scan();
    void runAutosave();
  }

  function isBackgroundAutosaveEnabled(): boolean {
    const { autosave, backgroundAutosave } = settings.store.getState();
    return autosave && backgroundAutosave;
  }

  function shouldSaveInBackground({ kind }: StatusItem): boolean {
    const { backgroundKinds } = settings.store.getState();
    return (
      isBackgroundAutosaveEnabled() && (backgroundKinds === 'both' || backgroundKinds === kind)
    );
  }

  // Loading the settings also changes `autosave`, and must not start the library's full load.
  settings.store.subscribe((current, previous) => {
    if (hasStarted && current.autosave !== previous.autosave) void refresh();
  });

  return {
    store,
    ...createFolders(dependencies, refresh),

    /** Puts the granted folders' statuses in the store, without touching the library. */
    scan: scanner.scan,
    /** Autosaves the last scan's statuses. With autosave off, it only repairs short copies. */
    runAutosave,
    /** Scans, then autosaves. Resolves after the scan, while saving continues. */
    refresh,

    /** Skips items that an earlier call is still saving, so that a double tap reports once. */
    async save(
      items: readonly StatusItem[],
      onProgress?: SaveOptions['onProgress'],
    ): Promise<SaveSummary> {
      const batch = items.filter((item) => !pendingItems.has(item));
      batch.forEach((item) => pendingItems.add(item));
      if (batch.length > 0) onProgress?.(0, batch.length);
      const { summary, isScanStale } = await saver.saveBatch(batch, { mode: 'asked', onProgress });
      batch.forEach((item) => pendingItems.delete(item));
      if (isScanStale) await refresh();
      return summary;
    },

    /** For the headless task. It sets no timer: a file that is too recent waits for the next run. */
    async saveInBackground(): Promise<void> {
      if (!isBackgroundAutosaveEnabled()) return;
      // A process can live for days, and a stalled download can resume after its watch period.
      if (!ports.shell.isForeground()) scanner.invalidateEntries();
      await scanner.scan();
      await saver.runAutosave(shouldSaveInBackground);
      await settings.update({ backgroundRanAt: ports.clock.now() });
    },

    acknowledgeAutosave: () => store.setState({ autosaved: 0 }),
  };
}
