import type { StoreApi } from 'zustand/vanilla';
import type {
  LibraryQuery,
  LibraryTotals,
  RemovalSummary,
  RenameOutcome,
  SaveOutcome,
} from '@/models/library';
import type { Source } from '@/models/media';
import type { SavedMedia } from '@/models/savedMedia';
import type { StatusItem } from '@/models/status';
import type { PrivatePath } from '@/ports';
import type { LibraryState } from '@/stores/library';

export interface SaveOptions {
  /**
   * `asked` saves every item. `automatic` skips items that are saved or were deleted.
   * `repair` only replaces short copies of files that have since grown.
   */
  mode: 'asked' | 'automatic' | 'repair';
  onProgress?(done: number, total: number): void;
  /** Evaluated just before each item is saved. True skips the item. */
  isCancelled?(item: StatusItem): boolean;
}

export interface FinishedDownload {
  /** Renamed where it lies, and left for the caller to remove. */
  path: PrivatePath;
  name: string;
  source: Source;
}

export interface LibraryService {
  store: StoreApi<LibraryState>;
  /** Reads only the newest records: enough for the saved badges, at a cost that never grows. */
  loadRecent(): Promise<void>;
  /** Reads the rest and replays the journal, once. Every change waits for it. */
  load(): Promise<void>;
  reconcile(): Promise<void>;

  /** One outcome for each item that was not skipped. Never rejects. */
  saveStatuses(items: readonly StatusItem[], options: SaveOptions): Promise<SaveOutcome[]>;
  saveDownload(download: FinishedDownload): Promise<SaveOutcome>;
  rename(id: string, typedName: string): Promise<RenameOutcome>;
  remove(ids: readonly string[], onProgress?: (done: number) => void): Promise<RemovalSummary>;
  setFavourite(ids: readonly string[], favourite: boolean): Promise<void>;
  /** Drops the delete marker of every status that is not in `listedNames`. Never rejects. */
  pruneDeletes(listedNames: ReadonlySet<string>): Promise<void>;

  // These are for store selectors: each returns the same reference until the library changes.
  isSaved(originHash: string): boolean;
  find(id: string): SavedMedia | undefined;
  query(query: LibraryQuery): readonly SavedMedia[];
  totals(): LibraryTotals;
}
