import type * as v from 'valibot';

export interface Identified {
  id: string;
}

export interface CollectionOptions<T extends Identified> {
  /** Its keys are `<name>/<page number>`. */
  name: string;
  /** A `v.object`. Stored fields that it does not name are kept through every rewrite. */
  schema: v.GenericSchema<unknown, T> & { entries: v.ObjectEntries };
  /** Few enough that a page of the largest records stays under about 40 KB. */
  perPage: number;
  /** Hears of each page's records, also when a page is read late because it failed at first. */
  onRead?(records: readonly T[]): void;
}

export interface Change<T> {
  /** Added, or replaced by id. */
  put?: readonly T[];
  remove?: readonly string[];
}

export interface PreparedWrite {
  entries: [key: string, value: string][];
  /** Called once the entries are stored. Gives the keys that are no longer needed. */
  confirm(): string[];
}

/** One collection's share of a transaction. */
export type Draft = () => Promise<PreparedWrite>;

export interface Collection<T extends Identified> {
  /** Reads every page not yet read, and gives all known records, oldest first. Never rejects. */
  load(): Promise<T[]>;
  /** Reads up to this many of the last pages, for `onRead` alone. Never rejects. */
  read(lastPages?: number): Promise<void>;
  /** False while a page is unread or of a newer format, and so may hold more records. */
  isWhole(): boolean;
  /** One transaction. When it rejects, the collection is as it was. */
  write(change: Change<T>): Promise<void>;
  draft(change: Change<T>): Draft;
  /** Erases the collection's malformed text, whether or not it has been set aside yet. */
  purgeSetAside(): Promise<void>;
}

export interface Database {
  /** Open each name once: a collection trusts what it has read. */
  collection<T extends Identified>(options: CollectionOptions<T>): Collection<T>;
  /** Stores changes to several collections, one draft for each, in one transaction. */
  commit(...drafts: Draft[]): Promise<void>;
}
