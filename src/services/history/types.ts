import type { StoreApi } from 'zustand/vanilla';
import type { HistoryEntry } from '@/models/history';
import type { HistoryState } from '@/stores/history';

export interface HistoryService {
  store: StoreApi<HistoryState>;
  load(): Promise<void>;
  /** Never rejects: an entry that cannot be stored must not undo a download. */
  record(entry: Omit<HistoryEntry, 'id' | 'at'>): Promise<void>;
  /** Removes older entries, and any history text that was set aside. */
  removeBefore(time: number): Promise<void>;
}
