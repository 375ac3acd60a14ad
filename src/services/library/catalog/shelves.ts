import { foldName } from '@/models/fileName';
import type { LibraryQuery, LibraryTab, LibraryTotals, Tally } from '@/models/library';
import type { SavedMedia } from '@/models/savedMedia';
import { COMPARISONS, type Entry } from './entry';
import { createOrder } from './order';

const emptyTally = (): Tally => ({ count: 0, bytes: 0 });

/** The records on show, kept sorted in all three orders and counted. */
export function createShelves() {
  const orders = {
    date: createOrder(COMPARISONS.date),
    name: createOrder(COMPARISONS.name),
    size: createOrder(COMPARISONS.size),
  };
  const tallies: Record<LibraryTab | 'web', Tally> = {
    all: emptyTally(),
    image: emptyTally(),
    video: emptyTally(),
    messaging: emptyTally(),
    networkA: emptyTally(),
    networkB: emptyTally(),
    web: emptyTally(),
  };

  function tally({ kind, source, sizeBytes }: SavedMedia, sign: 1 | -1): void {
    for (const group of [tallies.all, tallies[kind], tallies[source]]) {
      group.count += sign;
      group.bytes += sign * sizeBytes;
    }
  }

  function add(entry: Entry): void {
    orders.date.insert(entry);
    orders.name.insert(entry);
    orders.size.insert(entry);
    tally(entry.media, 1);
  }

  function remove(entry: Entry): void {
    orders.date.remove(entry);
    orders.name.remove(entry);
    orders.size.remove(entry);
    tally(entry.media, -1);
  }

  function select({ tab, search, favouritesOnly, sort, descending }: LibraryQuery): SavedMedia[] {
    const found: SavedMedia[] = [];
    if (tallies[tab].count === 0) return found;
    const needle = foldName(search).trim();
    const { blocks } = orders[sort];
    // Indexed loops: without a JIT, iterators and callbacks would cost more than the tests do.
    for (let at = 0; at < blocks.length; at += 1) {
      const { entries, text } = blocks[at]!;
      if (needle !== '' && !text.includes(needle)) continue;
      for (let index = 0; index < entries.length; index += 1) {
        const entry = entries[index]!;
        const { media } = entry;
        if (tab !== 'all' && media.kind !== tab && media.source !== tab) continue;
        if (favouritesOnly && !media.favourite) continue;
        if (needle === '' || entry.searchKey.includes(needle)) found.push(media);
      }
    }
    return descending ? found.reverse() : found;
  }

  function totals(): LibraryTotals {
    const of = (group: keyof typeof tallies) => ({ ...tallies[group] });
    return {
      all: of('all'),
      byKind: { image: of('image'), video: of('video') },
      bySource: {
        messaging: of('messaging'),
        networkA: of('networkA'),
        networkB: of('networkB'),
        web: of('web'),
      },
    };
  }

  return { add, remove, select, totals };
}
