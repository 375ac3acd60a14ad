import type { Ports } from '@/ports';
import type { BackgroundService } from './background';
import type { ConnectionService } from './connection';
import type { DownloadService } from './downloads/types';
import type { LanguageService } from './language';
import type { LibraryService } from './library';
import type { LinkService } from './links';
import type { RetentionService } from './retention';
import type { SettingsService } from './settings';
import type { SharingService } from './sharing';
import type { StatusService } from './statuses';

// Delays the full library load, which would compete with the first grid render for the JS thread.
const LIBRARY_LOAD_DELAY_MS = 250;

interface Dependencies {
  ports: Pick<Ports, 'clock' | 'shell'>;
  settings: SettingsService;
  language: LanguageService;
  connection: ConnectionService;
  library: LibraryService;
  statuses: StatusService;
  sharing: SharingService;
  downloads: DownloadService;
  links: LinkService;
  retention: RetentionService;
  background: BackgroundService;
}

/** Orders startup: the data for the first screen, then all other work. */
export function createLifecycle(app: Dependencies) {
  const { ports, settings, language, connection, library, statuses, retention, background } = app;
  let startupPromise: Promise<void> | undefined;

  function subscribeToSettings(): void {
    settings.store.subscribe((now, before) => {
      if (now.language !== before.language) void language.refresh();
      if (
        now.autosave !== before.autosave ||
        now.backgroundAutosave !== before.backgroundAutosave
      ) {
        void background.schedule();
      }
    });
  }

  async function loadFirstGrid(): Promise<void> {
    await Promise.all([library.loadRecent(), statuses.scan()]);
    await new Promise<void>((resolve) => ports.clock.after(LIBRARY_LOAD_DELAY_MS, resolve));
  }

  function refreshOnForeground() {
    return Promise.all([
      language.refresh(),
      connection.refresh(),
      library.reconcile(),
      statuses.refresh(),
      retention.purge(),
    ]);
  }

  async function startServices(): Promise<void> {
    const firstGrid = loadFirstGrid();
    subscribeToSettings();
    app.links.start();
    ports.shell.subscribeToForeground((foreground) => {
      if (foreground) void firstGrid.then(refreshOnForeground);
    });

    await Promise.all([firstGrid, connection.refresh(), app.downloads.start()]);
    await Promise.all([
      library.reconcile(),
      statuses.runAutosave(),
      retention.purge(),
      app.sharing.sweep(),
      background.schedule(),
    ]);
  }

  return {
    /** Call before the first render. */
    loadPreferences: () => settings.load().then(language.refresh),
    /** Call after the first render. Idempotent, since Android can remount the root component. */
    startServices: () => (startupPromise ??= startServices()),
  };
}
