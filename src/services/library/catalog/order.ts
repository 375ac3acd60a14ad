import type { Comparison, Entry } from './entry';

const BLOCK_LIMIT = 64;

export interface Block {
  entries: Entry[];
  /** No entry of the block comes after this one, and every later block's do. */
  last: Entry;
  /** Holds every entry's search key, so one native search can rule out the whole block. */
  text: string;
}

const blockOf = (entries: Entry[]): Block => ({
  entries,
  last: entries[entries.length - 1]!,
  text: entries.map((entry) => entry.searchKey).join(''),
});

/** A sorted list in short blocks, so that a change moves a few dozen entries at any size. */
export function createOrder(compare: Comparison) {
  const blocks: Block[] = [];

  function blockIndexFor(entry: Entry): number {
    let low = 0;
    let high = blocks.length - 1;
    while (low < high) {
      const middle = (low + high) >>> 1;
      if (compare(blocks[middle]!.last, entry) < 0) low = middle + 1;
      else high = middle;
    }
    return low;
  }

  function placeIn(entries: readonly Entry[], entry: Entry): number {
    let low = 0;
    let high = entries.length;
    while (low < high) {
      const middle = (low + high) >>> 1;
      if (compare(entries[middle]!, entry) < 0) low = middle + 1;
      else high = middle;
    }
    return low;
  }

  function insert(entry: Entry): void {
    const index = blockIndexFor(entry);
    const block = blocks[index];
    if (!block) {
      blocks.push(blockOf([entry]));
      return;
    }
    const { entries } = block;
    const place = placeIn(entries, entry);
    if (place === entries.length) block.last = entry;
    entries.splice(place, 0, entry);
    block.text += entry.searchKey;
    if (entries.length > BLOCK_LIMIT) {
      const upper = entries.splice(BLOCK_LIMIT / 2);
      blocks.splice(index, 1, blockOf(entries), blockOf(upper));
    }
  }

  /** The entry must be in the order. */
  function remove(entry: Entry): void {
    const index = blockIndexFor(entry);
    const { entries } = blocks[index]!;
    entries.splice(placeIn(entries, entry), 1);
    if (entries.length > 0) blocks[index] = blockOf(entries);
    else blocks.splice(index, 1);
  }

  return { blocks: blocks as readonly Block[], insert, remove };
}
