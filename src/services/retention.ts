import { DAY_MS } from '@/constants/limits';
import type { Ports } from '@/ports';
import type { DownloadService } from './downloads/types';
import type { HistoryService } from './history/types';
import type { SettingsService } from './settings/types';

interface Dependencies {
  ports: Pick<Ports, 'clock'>;
  settings: SettingsService;
  history: HistoryService;
  downloads: DownloadService;
}

export type RetentionService = ReturnType<typeof createRetentionService>;

/** Forgets history and the jobs behind it. It has no way to reach a saved file. */
export function createRetentionService({ ports, settings, history, downloads }: Dependencies) {
  return {
    /** Whatever cannot be removed now goes on the next run. */
    async purge(): Promise<void> {
      const days = settings.store.getState().historyRetentionDays;
      if (days === 0) return;
      const cutoff = ports.clock.now() - days * DAY_MS;
      await Promise.allSettled([history.removeBefore(cutoff), downloads.removeEndedBefore(cutoff)]);
    },

    async clear(): Promise<void> {
      await Promise.all([history.removeBefore(Infinity), downloads.clearFinished()]);
    },
  };
}
