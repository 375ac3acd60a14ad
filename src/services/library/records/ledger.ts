import * as v from 'valibot';
import { createDatabase, type Change, type Identified } from '@/database';
import { mayBeStatus, originNameOf, savedMediaSchema, type SavedMedia } from '@/models/savedMedia';
import type { Ports } from '@/ports';
import type { Catalog } from '../catalog';
import { journalEntrySchema, type JournalEntry } from './journal';

export const MEDIA_COLLECTION = { name: 'media', schema: savedMediaSchema, perPage: 64 };
// At least 65 records, since the last page may hold only one.
const RECENT_PAGES = 2;

/** Makes autosave skip the status called `name`. `id` is the deleted record's `originHash`. */
const deleteMarkerSchema = v.object({ id: v.string(), name: v.string() });
type DeleteMarker = v.InferOutput<typeof deleteMarkerSchema>;

function createDeleteMarker(media: SavedMedia): DeleteMarker {
  return { id: media.originHash, name: originNameOf(media) };
}

interface LedgerChange {
  media?: Change<SavedMedia>;
  journal?: Change<JournalEntry>;
  deletes?: Change<DeleteMarker>;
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

/** Synchronizes the library's three stored collections with their in-memory copies. */
export function createLedger(
  ports: Pick<Ports, 'keyValue' | 'shell'>,
  catalog: Catalog,
  publish: () => void,
) {
  const journal = new Map<string, JournalEntry>();
  const deletes = new Map<string, DeleteMarker>();
  /** An index of `deletes`, rebuilt on first use after a change. */
  let deletedNames: Set<string> | undefined;
  const pendingChanges: LedgerChange[] = [];
  let hasUnpublishedChanges = false;

  const database = createDatabase(ports);
  const stored = {
    media: database.collection({
      ...MEDIA_COLLECTION,
      onRead: (put: readonly SavedMedia[]) => applyChange({ media: { put } }),
    }),
    journal: database.collection({
      name: 'journal',
      schema: journalEntrySchema,
      perPage: 4,
      onRead: (put) => applyChange({ journal: { put } }),
    }),
    deletes: database.collection({
      name: 'deletes',
      schema: deleteMarkerSchema,
      perPage: 256,
      onRead: (put) => applyChange({ deletes: { put } }),
    }),
  };

  function applyChange(change: LedgerChange): void {
    applyTo(catalog, change.media);
    applyTo(journal, change.journal);
    applyTo(deletes, change.deletes);
    if (change.deletes) deletedNames = undefined;
    hasUnpublishedChanges ||= Boolean(change.media?.put?.length || change.media?.remove?.length);
  }

  function publishChanges(): void {
    if (!hasUnpublishedChanges) return;
    hasUnpublishedChanges = false;
    publish();
  }

  const write = (change: LedgerChange) =>
    database.commit(
      stored.media.draft(change.media ?? {}),
      stored.journal.draft(change.journal ?? {}),
      stored.deletes.draft(change.deletes ?? {}),
    );

  async function flush(): Promise<void> {
    for (let change = pendingChanges[0]; change; change = pendingChanges[0]) {
      await write(change);
      pendingChanges.shift();
    }
  }

  /**
   * Records a change that has already happened in the gallery, so it applies at once and never
   * rejects. A failed write is retried before the next one, or redone by reconcile after a restart.
   */
  async function recordChange(change: LedgerChange): Promise<void> {
    applyChange(change);
    pendingChanges.push(change);
    await flush().catch(() => undefined);
    publishChanges();
  }

  return {
    journal: journal as ReadonlyMap<string, JournalEntry>,
    recordChange,

    async readRecent(): Promise<void> {
      await stored.media.read(RECENT_PAGES);
      publishChanges();
    },

    /** Reads unread pages and retries pending writes. With neither, it calls no port. */
    async syncWithStorage(): Promise<void> {
      await Promise.all(Object.values(stored).map((collection) => collection.read()));
      await flush().catch(() => undefined);
      publishChanges();
    },

    /** Applies `change` only after it is stored, and rejects if the write fails. */
    async commit(change: LedgerChange): Promise<void> {
      await flush();
      await write(change);
      applyChange(change);
      publishChanges();
    },

    /** Removes the records of deleted files, and writes a delete marker for each status. */
    removeRecords: (records: readonly SavedMedia[]) =>
      recordChange({
        media: { remove: records.map(({ id }) => id) },
        deletes: { put: records.filter(mayBeStatus).map(createDeleteMarker) },
      }),

    isDeletedName(statusName: string): boolean {
      deletedNames ??= new Set(Array.from(deletes.values(), ({ name }) => name));
      return deletedNames.has(statusName);
    },

    pruneDeletes(listedNames: ReadonlySet<string>): Promise<void> {
      const unlisted = [...deletes.values()].filter(({ name }) => !listedNames.has(name));
      return recordChange({ deletes: { remove: unlisted.map(({ id }) => id) } });
    },
  };
}
