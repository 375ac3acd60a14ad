import { createStore, type StoreApi } from 'zustand/vanilla';
import type { FolderListing } from '@/models/statusList';

export type AutosaveProblem = 'no-space' | 'records-unwritable' | 'unknown';

export interface StatusesState {
  /** By folder URI. A granted folder is missing until its first scan ends. */
  listings: Readonly<Record<string, FolderListing>>;
  /** Set while a scan reads enough unseen files to be worth showing. */
  scanning: { done: number; total: number } | null;
  /** How many statuses autosave has kept since the user was last told. */
  autosaved: number;
  /** Lasts until autosave gets through or is switched off. */
  autosaveProblem: AutosaveProblem | null;
}

export type StatusesStore = StoreApi<StatusesState>;

export const createStatusesState = (): StatusesStore =>
  createStore<StatusesState>(() => ({
    listings: {},
    scanning: null,
    autosaved: 0,
    autosaveProblem: null,
  }));
