import pLimit from 'p-limit';
import { createDatabase } from '@/database';
import { historyEntrySchema, type HistoryEntry } from '@/models/history';
import type { Ports } from '@/ports';
import { createHistoryState } from '@/stores/history';
import { newId } from '@/utils/id';
import type { HistoryService } from './types';

export type { HistoryService } from './types';

export function createHistoryService({
  ports,
}: {
  ports: Pick<Ports, 'keyValue' | 'shell' | 'clock'>;
}): HistoryService {
  const store = createHistoryState();
  const inTurn = pLimit(1);
  const history = createDatabase(ports).collection({
    name: 'history',
    schema: historyEntrySchema,
    perPage: 64,
  });
  // Shown all the same, and written with the next entry.
  let unstored: HistoryEntry[] = [];

  async function show(): Promise<void> {
    const entries = [...(await history.load()), ...unstored].reverse();
    store.setState({ entries: entries.sort((a, b) => b.at - a.at) });
  }

  return {
    store,
    load: () => inTurn(show),

    record(details) {
      const entry = { ...details, id: newId(), at: ports.clock.now() };
      return inTurn(async () => {
        const put = [...unstored, entry];
        unstored = await history.write({ put }).then(
          () => [],
          () => put,
        );
        await show();
        return unstored.length === 0;
      });
    },

    removeBefore: (time) =>
      inTurn(async () => {
        const old = (await history.load()).filter((entry) => entry.at < time);
        await history.write({ remove: old.map((entry) => entry.id) });
        unstored = unstored.filter((entry) => entry.at >= time);
        await show();
        await history.purgeSetAside();
      }),
  };
}
