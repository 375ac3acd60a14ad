import type { Ports } from '@/ports';
import type { Catalog } from './catalog';
import type { Reconciler } from './gallery/reconciler';
import type { Ledger } from './records/ledger';

export type LibraryPorts = Pick<
  Ports,
  'keyValue' | 'gallery' | 'files' | 'statusFolders' | 'shell' | 'clock'
>;

export interface Records {
  ports: LibraryPorts;
  catalog: Catalog;
  ledger: Ledger;
}

export interface LibraryContext extends Records {
  reconciler: Reconciler;
  /** Serializes all changes. A batch enqueues many short tasks, so a tap never waits long. */
  enqueue<T>(task: () => Promise<T>): Promise<T>;
}
