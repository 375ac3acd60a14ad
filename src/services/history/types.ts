import type { StoreApi } from 'zustand/vanilla';
import type { HistoryEntry } from '@/models/history';
import type { HistoryState } from '@/stores/history';

export interface HistoryService {
  store: StoreApi<HistoryState>;
  load(): Promise<void>;
  /** Says whether it was stored. One that was not is still shown, and is stored with the next. */
  record(entry: Omit<HistoryEntry, 'id' | 'at'>): Promise<boolean>;
  /** Removes older entries and any set-aside text. Rejects if some may still be stored. */
  removeBefore(cutoffTime: number): Promise<void>;
}
