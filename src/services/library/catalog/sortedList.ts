import { createBlockIndex, type BlockIndex } from './blockIndex';
import type { Entry, Ordering } from './entry';

const MAX_BLOCK_LENGTH = 128;

/** `entries` is sorted only on a split or a read. An append misses the CPU cache less than a search. */
function createBlock(entries: Entry[], compare: Ordering['compare']) {
  let index: BlockIndex | null = null;
  return {
    isFull: () => entries.length >= MAX_BLOCK_LENGTH,
    isIndexed: () => index !== null,
    getIndex: () => (index ??= createBlockIndex(entries.sort(compare))),

    addEntry(entry: Entry): void {
      entries.push(entry);
      index = null;
    },

    removeEntry(entry: Entry): void {
      entries.splice(entries.indexOf(entry), 1);
      index = null;
    },

    removeUpperHalf() {
      const upperHalf = entries.sort(compare).splice(MAX_BLOCK_LENGTH / 2);
      index = null;
      return { upperHalf, upperBound: entries[entries.length - 1]! };
    },
  };
}

/** A sorted list in short blocks, so that a change touches only one of them. */
export function createSortedList({ compare, getRank }: Ordering) {
  const blocks = [createBlock([], compare)];
  // The inclusive upper bound of each block but the last, and the rank of each bound.
  const upperBounds: Entry[] = [];
  const boundRanks: number[] = [];

  function findBlockNumber(entry: Entry): number {
    const rank = getRank(entry);
    let low = 0;
    let high = boundRanks.length;
    while (low < high) {
      const middle = (low + high) >>> 1;
      const boundRank = boundRanks[middle]!;
      if (boundRank < rank || (boundRank === rank && compare(upperBounds[middle]!, entry) < 0)) {
        low = middle + 1;
      } else {
        high = middle;
      }
    }
    return low;
  }

  function insertEntry(entry: Entry): void {
    const blockNumber = findBlockNumber(entry);
    const block = blocks[blockNumber]!;
    block.addEntry(entry);
    if (!block.isFull()) return;
    const { upperHalf, upperBound } = block.removeUpperHalf();
    blocks.splice(blockNumber + 1, 0, createBlock(upperHalf, compare));
    upperBounds.splice(blockNumber, 0, upperBound);
    boundRanks.splice(blockNumber, 0, getRank(upperBound));
  }

  /** `entry` must be in the list. */
  function removeEntry(entry: Entry): void {
    blocks[findBlockNumber(entry)]!.removeEntry(entry);
  }

  return { blocks, insertEntry, removeEntry };
}
