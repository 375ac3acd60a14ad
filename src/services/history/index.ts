import pLimit from 'p-limit';
import { createDatabase } from '@/database';
import { historyEntrySchema, type HistoryEntry } from '@/models/history';
import { PortError, type Ports } from '@/ports';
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
  const enqueue = pLimit(1);
  const history = createDatabase(ports).collection({
    name: 'history',
    schema: historyEntrySchema,
    perPage: 64,
  });
  // Entries whose write failed. They are displayed, and retried with the next entry.
  let pendingEntries: HistoryEntry[] = [];

  async function publishEntries(): Promise<void> {
    const entries = [...(await history.load()), ...pendingEntries].reverse();
    store.setState({ entries: entries.sort((a, b) => b.at - a.at) });
  }

  return {
    store,
    load: () => enqueue(publishEntries),

    record(details) {
      const entry = { ...details, id: newId(), at: ports.clock.now() };
      return enqueue(async () => {
        const put = [...pendingEntries, entry];
        pendingEntries = await history.write({ put }).then(
          () => [],
          () => put,
        );
        await publishEntries();
        return pendingEntries.length === 0;
      });
    },

    removeBefore: (cutoffTime) =>
      enqueue(async () => {
        const expiredEntries = (await history.load()).filter((entry) => entry.at < cutoffTime);
        await history.write({ remove: expiredEntries.map((entry) => entry.id) });
        pendingEntries = pendingEntries.filter((entry) => entry.at >= cutoffTime);
        await publishEntries();
        await history.purgeSetAside();
        if (!history.isWhole()) throw new PortError('unreadable');
      }),
  };
}
