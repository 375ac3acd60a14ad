import type { StoreApi } from 'zustand/vanilla';
import type { HistoryEntry } from '@/models/history';
import type { HistoryState } from '@/stores/history';

export interface HistoryService {
  store: StoreApi<HistoryState>;
  load(): Promise<void>;
  /** Resolves to false if the write fails. `entry` is still shown, and retried with the next. */
  record(entry: Omit<HistoryEntry, 'id' | 'at'>): Promise<boolean>;
  /** Removes older entries and any set-aside text. Rejects if some may still be stored. */
  removeBefore(cutoffTime: number): Promise<void>;
}
