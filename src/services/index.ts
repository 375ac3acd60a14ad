import type { Ports } from '@/ports';
import { createChromeState } from '@/stores/chrome';
import { createConnectionService } from './connection';
import { createCrashService } from './crashes';
import { createHistoryService } from './history';
import { createLanguageService } from './language';
import { createLibraryService } from './library';
import { createLifecycle } from './lifecycle';
import { createSettingsService } from './settings';
import { createSharingService } from './sharing';
import { createStatusService } from './statuses';

export type Services = ReturnType<typeof createServices>;

/** The whole app without its screens. The screens and the background task share one. */
export function createServices(ports: Ports) {
  const settings = createSettingsService({ ports });
  const language = createLanguageService({ ports, settings });
  const crashes = createCrashService({ ports, settings });
  const connection = createConnectionService({ ports });
  const history = createHistoryService({ ports });
  const sharing = createSharingService({ ports });
  const library = createLibraryService({ ports });
  const statuses = createStatusService({ ports, settings, library });

  const parts = {
    ports,
    settings,
    language,
    crashes,
    connection,
    history,
    sharing,
    library,
    statuses,
  };
  return { ...parts, chrome: createChromeState(), lifecycle: createLifecycle(parts) };
}
