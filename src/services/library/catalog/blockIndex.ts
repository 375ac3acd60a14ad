import type { LibraryTab } from '@/models/library';
import type { Source } from '@/models/media';
import type { SavedMedia } from '@/models/savedMedia';
import type { Entry } from './entry';

export type Group = LibraryTab | Source;

/** Records laid out so that built-in functions do the looping, which matters without a JIT. */
interface Section {
  records: SavedMedia[];
  /** Their search keys, joined by `SEPARATOR`. */
  text: string;
  /** For each record, the offset in `text` of the next record's key. */
  endOffsets: number[];
}

type SectionsByGroup = Partial<Record<Group, Section>>;

export interface BlockIndex {
  all: SectionsByGroup;
  favourites: SectionsByGroup;
}

// Folded text has no capitals, so no search can match across one.
const SEPARATOR = 'X';

function createSection(entries: readonly Entry[]): Section {
  const searchKeys = entries.map((entry) => entry.searchKey);
  let endOffset = 0;
  return {
    records: entries.map((entry) => entry.media),
    text: searchKeys.join(SEPARATOR),
    endOffsets: searchKeys.map((key) => (endOffset += key.length + 1)),
  };
}

function createSections(entries: Entry[]): SectionsByGroup {
  const groups: Partial<Record<Group, Entry[]>> = { all: entries };
  for (const entry of entries) {
    (groups[entry.media.kind] ??= []).push(entry);
    (groups[entry.media.source] ??= []).push(entry);
  }
  return Object.fromEntries(
    Object.entries(groups).map(([group, members]) => [group, createSection(members)]),
  );
}

export function createBlockIndex(entries: Entry[]): BlockIndex {
  return {
    all: createSections(entries),
    favourites: createSections(entries.filter((entry) => entry.media.favourite)),
  };
}

/** Appends to `matches`, in order, the records whose search key contains `searchKey`. */
export function collectMatches(
  { records, text, endOffsets }: Section,
  searchKey: string,
  matches: SavedMedia[],
): void {
  let matchOffset = text.indexOf(searchKey);
  for (let index = 0; matchOffset >= 0; index += 1) {
    const endOffset = endOffsets[index]!;
    if (matchOffset < endOffset) {
      matches.push(records[index]!);
      matchOffset = text.indexOf(searchKey, endOffset);
    }
  }
}
