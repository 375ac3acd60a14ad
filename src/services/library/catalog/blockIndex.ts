import type { LibraryTab } from '@/models/library';
import type { Source } from '@/models/media';
import type { SavedMedia } from '@/models/savedMedia';
import type { Entry } from './entry';

export type Group = LibraryTab | Source;

/** Records laid out so that native calls do the looping, which matters without a JIT. */
interface Section {
  records: SavedMedia[];
  /** Their search keys, joined by the separator. */
  text: string;
  /** For each record, where the next one's key starts. */
  ends: number[];
}

export type BlockIndex = Partial<Record<Group, Section>>;

// Folded text has no capitals, so no search can match across one.
const SEPARATOR = 'X';

function sectionOf(entries: readonly Entry[]): Section {
  const keys = entries.map((entry) => entry.searchKey);
  let end = 0;
  return {
    records: entries.map((entry) => entry.media),
    text: keys.join(SEPARATOR),
    ends: keys.map((key) => (end += key.length + 1)),
  };
}

export function indexBlock(entries: Entry[]): BlockIndex {
  const groups: Partial<Record<Group, Entry[]>> = { all: entries };
  for (const entry of entries) {
    (groups[entry.media.kind] ??= []).push(entry);
    (groups[entry.media.source] ??= []).push(entry);
  }
  return Object.fromEntries(
    Object.entries(groups).map(([group, members]) => [group, sectionOf(members)]),
  );
}

/** Adds, in order, the records whose folded name contains the folded needle. */
export function collectMatches(
  { records, text, ends }: Section,
  needle: string,
  into: SavedMedia[],
): void {
  let index = 0;
  for (let at = text.indexOf(needle); at >= 0; at = text.indexOf(needle, ends[index])) {
    while (ends[index]! <= at) index += 1;
    into.push(records[index]!);
  }
}
