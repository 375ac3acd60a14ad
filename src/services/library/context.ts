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
  /** The one queue of all changes. A batch takes many short turns, so a tap never waits long. */
  inTurn<T>(work: () => Promise<T>): Promise<T>;
}
