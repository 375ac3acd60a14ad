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

// The grid has JavaScript to itself for this long, since loading a big library would slow it.
const FIRST_PAINT_MS = 250;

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

/** The order in which the app wakes: what the first screen needs, then everything else. */
export function createLifecycle(app: Dependencies) {
  const { ports, settings, language, connection, library, statuses, retention, background } = app;
  let awake: Promise<void> | undefined;

  function followSettings(): void {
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

  async function showFirstGrid(): Promise<void> {
    await Promise.all([library.loadRecent(), statuses.scan()]);
    await new Promise<void>((resolve) => ports.clock.after(FIRST_PAINT_MS, resolve));
  }

  function catchUpOnReturn() {
    return Promise.all([
      language.refresh(),
      connection.refresh(),
      library.reconcile(),
      statuses.refresh(),
      retention.purge(),
    ]);
  }

  async function wake(): Promise<void> {
    const firstGrid = showFirstGrid();
    followSettings();
    app.links.start();
    ports.shell.subscribeToForeground((foreground) => {
      if (foreground) void firstGrid.then(catchUpOnReturn);
    });

    await Promise.all([firstGrid, connection.refresh(), app.downloads.start()]);
    await Promise.all([
      library.reconcile(),
      statuses.keepUp(),
      retention.purge(),
      app.sharing.sweep(),
      background.schedule(),
    ]);
  }

  return {
    /** Before anything is drawn. */
    prepare: () => settings.load().then(language.refresh),
    /** Once the first screen is up. Android can rebuild the screens while the services live on. */
    wake: () => (awake ??= wake()),
  };
}
