import type { BlockIndex } from './blockIndex';
import type { Entry, Ordering } from './entry';

const MAX_BLOCK_LENGTH = 128;

interface RankedEntries {
  entries: Entry[];
  /** Each entry's rank, so that a binary search need not dereference the entries. */
  ranks: number[];
}

export interface Block extends RankedEntries {
  /** Null from a change to the block until it is indexed again. */
  index: BlockIndex | null;
}

/** A sorted list in short blocks, so that a change touches only one of them. */
export function createSortedList({ compare, getRank }: Ordering) {
  const blocks: Block[] = [{ entries: [], ranks: [], index: null }];
  // The inclusive upper bound of each block but the last.
  const upperBounds: RankedEntries = { entries: [], ranks: [] };

  /** The index of the first of `entries` that does not sort before `entry`. */
  function findIndex({ entries, ranks }: RankedEntries, entry: Entry, rank: number): number {
    let low = 0;
    let high = ranks.length;
    while (low < high) {
      const middle = (low + high) >>> 1;
      const middleRank = ranks[middle]!;
      if (middleRank < rank || (middleRank === rank && compare(entries[middle]!, entry) < 0)) {
        low = middle + 1;
      } else {
        high = middle;
      }
    }
    return low;
  }

  function insertAt(target: RankedEntries, index: number, entry: Entry, rank: number): void {
    target.entries.splice(index, 0, entry);
    target.ranks.splice(index, 0, rank);
  }

  const removeRange = (target: RankedEntries, index: number, count: number): RankedEntries => ({
    entries: target.entries.splice(index, count),
    ranks: target.ranks.splice(index, count),
  });

  function insertEntry(entry: Entry): void {
    const rank = getRank(entry);
    const blockNumber = findIndex(upperBounds, entry, rank);
    const block = blocks[blockNumber]!;
    insertAt(block, findIndex(block, entry, rank), entry, rank);
    block.index = null;
    if (block.entries.length < MAX_BLOCK_LENGTH) return;
    const half = MAX_BLOCK_LENGTH / 2;
    blocks.splice(blockNumber + 1, 0, { ...removeRange(block, half, half), index: null });
    insertAt(upperBounds, blockNumber, block.entries[half - 1]!, block.ranks[half - 1]!);
  }

  /** `entry` must be in the list. */
  function removeEntry(entry: Entry): void {
    const rank = getRank(entry);
    const block = blocks[findIndex(upperBounds, entry, rank)]!;
    removeRange(block, findIndex(block, entry, rank), 1);
    block.index = null;
  }

  return { blocks: blocks as readonly Block[], insertEntry, removeEntry };
}
