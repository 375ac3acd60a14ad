import { createStore } from 'zustand/vanilla';
import type { HistoryEntry } from '@/models/history';

export interface HistoryState {
  /** Newest first. */
  entries: readonly HistoryEntry[];
}

export const createHistoryState = () => createStore<HistoryState>(() => ({ entries: [] }));
