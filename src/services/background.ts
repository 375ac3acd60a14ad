import type { Ports } from '@/ports';
import type { RetentionService } from './retention';
import type { SettingsService } from './settings/types';
import type { SharingService } from './sharing';
import type { StatusService } from './statuses';

const HOURLY = 60;
const DAILY = 24 * HOURLY;

interface Dependencies {
  ports: Pick<Ports, 'background'>;
  settings: SettingsService;
  statuses: StatusService;
  retention: RetentionService;
  sharing: SharingService;
}

export type BackgroundService = ReturnType<typeof createBackgroundService>;

export function createBackgroundService({
  ports,
  settings,
  statuses,
  retention,
  sharing,
}: Dependencies) {
  return {
    /** Android may refuse, and the next start asks again. */
    async schedule(): Promise<void> {
      const { autosave, backgroundAutosave } = settings.store.getState();
      await ports.background
        .schedule(autosave && backgroundAutosave ? HOURLY : DAILY)
        .catch(() => {});
    },

    /** The app's one background task. It needs no screen, and may run beside one. */
    async run(): Promise<void> {
      await settings.load();
      await Promise.all([retention.purge(), sharing.sweep()]);
      await statuses.saveInBackground();
    },
  };
}
