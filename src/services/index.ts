import type { Ports } from '@/ports';
import { createChromeState } from '@/stores/chrome';
import { createBackgroundService } from './background';
import { createConnectionService } from './connection';
import { createCrashService } from './crashes';
import { createDownloadService } from './downloads';
import { createHistoryService } from './history';
import { createLanguageService } from './language';
import { createLibraryService } from './library';
import { createLifecycle } from './lifecycle';
import { createLinkService, createProbe } from './links';
import { createRetentionService } from './retention';
import { createSettingsService } from './settings';
import { createSharingService } from './sharing';
import { createStatusService } from './statuses';

export type ServiceContainer = ReturnType<typeof createServiceContainer>;

/** Creates every service. The UI and the background task must share one instance. */
export function createServiceContainer(ports: Ports) {
  const settings = createSettingsService({ ports });
  const connection = createConnectionService({ ports });
  const history = createHistoryService({ ports });
  const library = createLibraryService({ ports });
  const sharing = createSharingService({ ports });
  const probe = createProbe({ ports });
  const statuses = createStatusService({ ports, settings, library });
  const downloads = createDownloadService({ ports, settings, connection, library, history, probe });
  const retention = createRetentionService({ ports, settings, history, downloads });

  const services = {
    ports,
    settings,
    connection,
    history,
    library,
    sharing,
    statuses,
    downloads,
    retention,
    links: createLinkService({ ports, connection, history, probe, downloads }),
    background: createBackgroundService({ ports, settings, statuses, retention, sharing }),
    language: createLanguageService({ ports, settings }),
    crashes: createCrashService({ ports, settings }),
    chrome: createChromeState(),
  };
  return { ...services, lifecycle: createLifecycle(services) };
}
