import * as v from 'valibot';
import { createDatabase, type Change, type Identified } from '@/database';
import { savedMediaSchema, type SavedMedia } from '@/models/savedMedia';
import type { Ports } from '@/ports';
import type { Catalog } from '../catalog';
import { journalEntrySchema, type JournalEntry } from './journal';

export const MEDIA_COLLECTION = { name: 'media', schema: savedMediaSchema, perPage: 64 };
// At least 65 records, since the last page may hold only one.
const RECENT_PAGES = 2;

/** A status that autosave leaves alone. The id is its `originHash`. */
const deleteSchema = v.object({ id: v.string(), name: v.optional(v.string()) });
type Delete = v.InferOutput<typeof deleteSchema>;

export interface LedgerChange {
  media?: Change<SavedMedia>;
  journal?: Change<JournalEntry>;
  deletes?: Change<Delete>;
}

export type Ledger = ReturnType<typeof createLedger>;

interface Table<T> {
  set(id: string, record: T): unknown;
  delete(id: string): unknown;
}

function applyTo<T extends Identified>(table: Table<T>, change: Change<T> = {}): void {
  change.remove?.forEach((id) => table.delete(id));
  change.put?.forEach((record) => table.set(record.id, record));
}

/** Keeps the library's three collections and their copies in memory in step. */
export function createLedger(
  ports: Pick<Ports, 'keyValue' | 'shell'>,
  catalog: Catalog,
  publish: () => void,
) {
  const journal = new Map<string, JournalEntry>();
  const deletes = new Map<string, Delete>();
  const unstored: LedgerChange[] = [];
  let unpublished = false;

  const database = createDatabase(ports);
  const stored = {
    media: database.collection({
      ...MEDIA_COLLECTION,
      onRead: (put: readonly SavedMedia[]) => apply({ media: { put } }),
    }),
    journal: database.collection({
      name: 'journal',
      schema: journalEntrySchema,
      perPage: 4,
      onRead: (put) => apply({ journal: { put } }),
    }),
    deletes: database.collection({
      name: 'deletes',
      schema: deleteSchema,
      perPage: 256,
      onRead: (put) => apply({ deletes: { put } }),
    }),
  };

  function apply(change: LedgerChange): void {
    applyTo(catalog, change.media);
    applyTo(journal, change.journal);
    applyTo(deletes, change.deletes);
    unpublished ||= Boolean(change.media?.put?.length || change.media?.remove?.length);
  }

  function publishChanges(): void {
    if (!unpublished) return;
    unpublished = false;
    publish();
  }

  const write = (change: LedgerChange) =>
    database.commit(
      stored.media.draft(change.media ?? {}),
      stored.journal.draft(change.journal ?? {}),
      stored.deletes.draft(change.deletes ?? {}),
    );

  async function flush(): Promise<void> {
    for (let change = unstored[0]; change; change = unstored[0]) {
      await write(change);
      unstored.shift();
    }
  }

  return {
    journal: journal as ReadonlyMap<string, JournalEntry>,
    deletes: deletes as ReadonlyMap<string, Delete>,

    async readRecent(): Promise<void> {
      await stored.media.read(RECENT_PAGES);
      publishChanges();
    },

    /** Reads what is unread and stores what is unstored. With neither, it calls no port. */
    async catchUp(): Promise<void> {
      await Promise.all(Object.values(stored).map((collection) => collection.read()));
      await flush().catch(() => undefined);
      publishChanges();
    },

    /** For an intention: it takes effect once it is stored, and rejects if it cannot be. */
    async commit(change: LedgerChange): Promise<void> {
      await flush();
      await write(change);
      apply(change);
      publishChanges();
    },

    /**
     * For what has already happened in the gallery: it takes effect at once. If it cannot be
     * stored it waits for the next write, and after a restart reconciling finds it out again.
     */
    async note(change: LedgerChange): Promise<void> {
      apply(change);
      unstored.push(change);
      await flush().catch(() => undefined);
      publishChanges();
    },
  };
}
