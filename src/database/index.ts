import pLimit from 'p-limit';
import { createCollection, type CollectionContext } from './collection';
import type { Database, Draft } from './types';

export type { Change, Collection, Database, Identified } from './types';

/** Reads and writes run one at a time, in the order they were asked for. */
export function createDatabase(ports: CollectionContext['ports']): Database {
  const inTurn = pLimit(1);

  const commit = (...drafts: Draft[]) =>
    inTurn(async () => {
      const writes = await Promise.all(drafts.map((prepare) => prepare()));
      const entries = writes.flatMap((write) => write.entries);
      if (entries.length === 0) return;
      await ports.keyValue.setMany(entries);
      const emptied = writes.flatMap((write) => write.confirm());
      // The transaction has already emptied these pages, so one that stays does no harm.
      if (emptied.length > 0) await ports.keyValue.removeMany(emptied).catch(() => undefined);
    });

  return {
    commit,
    collection: (options) => createCollection({ ports, inTurn, commit }, options),
  };
}
