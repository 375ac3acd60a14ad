import type { Ports } from '@/ports';
import type { LibraryService } from '../library/types';
import type { SettingsService } from '../settings/types';

export interface StatusDependencies {
  ports: Pick<Ports, 'clock' | 'shell' | 'statusFolders'>;
  settings: SettingsService;
  library: Pick<LibraryService, 'pruneDeletes' | 'saveStatuses'>;
}
