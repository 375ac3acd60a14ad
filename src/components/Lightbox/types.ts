import type { ReactNode } from 'react';
import type { MediaFile, Source } from '@/models/media';

export interface LightboxProps<T> {
  items: readonly T[];
  initialKey: string;
  keyOf(item: T): string;
  fileOf(item: T): MediaFile;
  /** For the Info of saved files. */
  sourceOf?(item: T): Source;
  /** Statuses: their pictures are kept in memory only. */
  transient?: boolean;
  /** Up to four `BarAction`s, for the bottom. */
  renderActions(item: T): ReactNode;
  /** Icon buttons to go beside Info. */
  renderTools?(item: T): ReactNode;
  onClose(): void;
}
