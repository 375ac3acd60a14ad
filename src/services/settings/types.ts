import type { StoreApi } from 'zustand/vanilla';
import type { Settings } from '@/models/settings';

export interface SettingsService {
  store: StoreApi<Settings>;
  load(): Promise<void>;
  /** Takes effect at once, and rejects if it could not also be stored. */
  update(change: Partial<Settings>): Promise<void>;
}
