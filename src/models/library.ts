import type { MediaKind, Source } from './media';
import type { SavedMedia } from './savedMedia';
import type { Settings } from './settings';

export const LIBRARY_TABS = ['all', 'image', 'video', 'messaging', 'networkA', 'networkB'] as const;
export type LibraryTab = (typeof LIBRARY_TABS)[number];

export interface LibraryQuery {
  tab: LibraryTab;
  search: string;
  favouritesOnly: boolean;
  sort: Settings['sort'];
  descending: boolean;
}

export interface Tally {
  count: number;
  bytes: number;
}

export interface LibraryTotals {
  all: Tally;
  byKind: Record<MediaKind, Tally>;
  bySource: Record<Source, Tally>;
}

export type SaveFailure =
  'expired' | 'still-writing' | 'no-space' | 'records-unwritable' | 'unknown';

export type SaveOutcome =
  { result: 'saved' | 'duplicate'; media: SavedMedia } | { result: 'failed'; reason: SaveFailure };

export type NameProblem =
  | 'empty'
  | 'too-long'
  | 'too-many-bytes'
  | 'forbidden-character'
  | 'control-character'
  | 'leading-dot';

export type RenameOutcome =
  | { result: 'renamed'; media: SavedMedia }
  | { result: 'invalid'; problem: NameProblem }
  | { result: 'already-gone' | 'failed' };

export interface RemovalSummary {
  removed: number;
  alreadyGone: number;
  failed: number;
}
