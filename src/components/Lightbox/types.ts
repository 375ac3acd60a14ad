import type { ReactNode } from 'react';
import type { MediaDetails } from '@/components/MediaInfo';
import type { MediaFile } from '@/models/media';

export interface LightboxProps<T> {
  items: readonly T[];
  initialKey: string;
  getKey(item: T): string;
  getFile(item: T): MediaFile;
  /** The content of the Info sheet, for items that have more than a `MediaFile` holds. */
  getDetails?(item: T): MediaDetails;
  /** True for statuses, whose images must not be cached on disk. */
  transient?: boolean;
  /** Up to four `BarAction`s for the bottom bar. */
  renderActions(item: T): ReactNode;
  /** Icon buttons for the top bar, before Info. */
  renderTools?(item: T): ReactNode;
  onCurrentItemRemoved?(): void;
  onClose(): void;
}
