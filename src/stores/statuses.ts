import { createStore, type StoreApi } from 'zustand/vanilla';
import type { FolderListing } from '@/models/statusList';

export interface Progress {
  done: number;
  total: number;
}

export type AutosaveProblem = 'no-space' | 'records-unwritable' | 'unknown';

export interface StatusesState {
  /** By folder URI. A granted folder is missing until its first scan ends. */
  listings: Readonly<Record<string, FolderListing>>;
  /** Set while a scan reads enough unseen files to be worth showing. */
  scanning: Progress | null;
  /** Set during a save that the user asked for. */
  saving: Progress | null;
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
    saving: null,
    autosaved: 0,
    autosaveProblem: null,
  }));
