import type { Selection } from '@/hooks/media';
import type { MediaFile } from '@/models/media';
import type { Settings } from '@/models/settings';

/** What the grid hands to each tile. */
export interface TileProps<T> {
  item: T;
  layout: Settings['layout'];
  selection: Selection<T>;
  onOpen(item: T): void;
}

/** What a tile shows. */
export interface TileFacts {
  file: MediaFile;
  /** A status: its thumbnail is kept in memory only. */
  transient?: boolean;
  saved?: boolean;
  favourite?: boolean;
  durationMs?: number;
  /** A few characters, such as an age. */
  caption?: string;
}
