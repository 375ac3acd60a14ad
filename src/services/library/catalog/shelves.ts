import { foldName } from '@/models/fileName';
import type { LibraryQuery, LibraryTotals, Tally } from '@/models/library';
import type { SavedMedia } from '@/models/savedMedia';
import type { ShellPort } from '@/ports';
import { inChunks } from '../chunks';
import { collectMatches, indexBlock, type Group } from './blockIndex';
import { ORDERINGS, type Entry } from './entry';
import { createOrder, type Block } from './order';

const BLOCKS_PER_SLICE = 8;

const indexOf = (block: Block) => (block.index ??= indexBlock(block.entries));
const emptyTally = (): Tally => ({ count: 0, bytes: 0 });

/** The records on show, kept sorted in all three orders and counted. */
export function createShelves() {
  const orders = {
    date: createOrder(ORDERINGS.date),
    name: createOrder(ORDERINGS.name),
    size: createOrder(ORDERINGS.size),
  };
  const tallies: Record<Group, Tally> = {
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
    const needle = foldName(search).trim();
    const sections = orders[sort].blocks.flatMap((block) => indexOf(block)[tab] ?? []);
    let found: SavedMedia[] = [];
    if (needle === '') found = found.concat(...sections.map((section) => section.records));
    else for (const section of sections) collectMatches(section, needle, found);
    if (favouritesOnly) found = found.filter((media) => media.favourite);
    return descending ? found.reverse() : found;
  }

  /** After many changes, does in slices what the next query would do in one go. */
  function prepare(shell: ShellPort): Promise<void> {
    const stale = Object.values(orders).flatMap(({ blocks }) => blocks.filter((it) => !it.index));
    return inChunks(shell, stale, BLOCKS_PER_SLICE, (blocks) => blocks.forEach(indexOf));
  }

  function totals(): LibraryTotals {
    const of = (group: Group) => ({ ...tallies[group] });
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

  return { add, remove, select, prepare, totals };
}
