import type { BlockIndex } from './blockIndex';
import type { Entry, Ordering } from './entry';

const BLOCK_LIMIT = 128;

interface Run {
  entries: Entry[];
  /** Each entry's rank. A search among plain numbers need not fetch the entries from memory. */
  ranks: number[];
}

export interface Block extends Run {
  /** Dropped by a change, and made again when next needed. */
  index: BlockIndex | null;
}

/** A sorted list in short blocks, so that a change touches only one of them. */
export function createOrder({ compare, rank: rankOf }: Ordering) {
  const blocks: Block[] = [{ entries: [], ranks: [], index: null }];
  // Between each block and the next: nothing in the first comes after it, and all in the second do.
  const bounds: Run = { entries: [], ranks: [] };

  function placeIn({ entries, ranks }: Run, entry: Entry, rank: number): number {
    let low = 0;
    let high = ranks.length;
    while (low < high) {
      const middle = (low + high) >>> 1;
      const other = ranks[middle]!;
      if (other < rank || (other === rank && compare(entries[middle]!, entry) < 0))
        low = middle + 1;
      else high = middle;
    }
    return low;
  }

  function putAt(run: Run, place: number, entry: Entry, rank: number): void {
    run.entries.splice(place, 0, entry);
    run.ranks.splice(place, 0, rank);
  }

  const cut = (run: Run, place: number, count: number): Run => ({
    entries: run.entries.splice(place, count),
    ranks: run.ranks.splice(place, count),
  });

  function insert(entry: Entry): void {
    const rank = rankOf(entry);
    const at = placeIn(bounds, entry, rank);
    const block = blocks[at]!;
    putAt(block, placeIn(block, entry, rank), entry, rank);
    block.index = null;
    if (block.entries.length < BLOCK_LIMIT) return;
    const half = BLOCK_LIMIT / 2;
    blocks.splice(at + 1, 0, { ...cut(block, half, half), index: null });
    putAt(bounds, at, block.entries[half - 1]!, block.ranks[half - 1]!);
  }

  /** The entry must be in the order. */
  function remove(entry: Entry): void {
    const rank = rankOf(entry);
    const block = blocks[placeIn(bounds, entry, rank)]!;
    cut(block, placeIn(block, entry, rank), 1);
    block.index = null;
  }

  return { blocks: blocks as readonly Block[], insert, remove };
}
