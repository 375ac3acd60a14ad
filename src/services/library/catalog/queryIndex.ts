import { foldName } from '@/models/fileName';
import type { LibraryQuery, LibraryTotals, Tally } from '@/models/library';
import type { SavedMedia } from '@/models/savedMedia';
import type { ShellPort } from '@/ports';
import { forEachChunk } from '../chunks';
import { collectMatches, type Group } from './blockIndex';
import { ORDERINGS, type Entry } from './entry';
import { createSortedList } from './sortedList';

const BLOCKS_PER_CHUNK = 8;

const createTally = (): Tally => ({ count: 0, bytes: 0 });

function updateTally(tally: Tally, media: SavedMedia, sign: 1 | -1): void {
  tally.count += sign;
  tally.bytes += sign * media.sizeBytes;
}

/** The visible records, kept sorted in all three orders and counted. */
export function createQueryIndex() {
  const lists = {
    date: createSortedList(ORDERINGS.date),
    name: createSortedList(ORDERINGS.name),
    size: createSortedList(ORDERINGS.size),
  };
  const tallies: Record<Group, Tally> = {
    all: createTally(),
    image: createTally(),
    video: createTally(),
    messaging: createTally(),
    networkA: createTally(),
    networkB: createTally(),
    web: createTally(),
  };

  function updateTallies(media: SavedMedia, sign: 1 | -1): void {
    updateTally(tallies.all, media, sign);
    updateTally(tallies[media.kind], media, sign);
    updateTally(tallies[media.source], media, sign);
  }

  function addEntry(entry: Entry): void {
    lists.date.insertEntry(entry);
    lists.name.insertEntry(entry);
    lists.size.insertEntry(entry);
    updateTallies(entry.media, 1);
  }

  function removeEntry(entry: Entry): void {
    lists.date.removeEntry(entry);
    lists.name.removeEntry(entry);
    lists.size.removeEntry(entry);
    updateTallies(entry.media, -1);
  }

  function selectRecords(query: LibraryQuery): SavedMedia[] {
    const searchKey = foldName(query.search).trim();
    const subset = query.favouritesOnly ? 'favourites' : 'all';
    const sections = lists[query.sort].blocks.flatMap(
      (block) => block.getIndex()[subset][query.tab] ?? [],
    );
    let matches: SavedMedia[] = [];
    if (searchKey === '') matches = matches.concat(...sections.map(({ records }) => records));
    else for (const section of sections) collectMatches(section, searchKey, matches);
    return query.descending ? matches.reverse() : matches;
  }

  /** Indexes the changed blocks in time slices. The next query would do so without yielding. */
  function indexChangedBlocks(shell: ShellPort): Promise<void> {
    const changedBlocks = Object.values(lists).flatMap(({ blocks }) =>
      blocks.filter((block) => !block.isIndexed()),
    );
    return forEachChunk(shell, changedBlocks, BLOCKS_PER_CHUNK, (blocks) =>
      blocks.forEach((block) => block.getIndex()),
    );
  }

  function getTotals(): LibraryTotals {
    const copyTally = (group: Group) => ({ ...tallies[group] });
    return {
      all: copyTally('all'),
      byKind: { image: copyTally('image'), video: copyTally('video') },
      bySource: {
        messaging: copyTally('messaging'),
        networkA: copyTally('networkA'),
        networkB: copyTally('networkB'),
        web: copyTally('web'),
      },
    };
  }

  return { addEntry, removeEntry, selectRecords, indexChangedBlocks, getTotals };
}
