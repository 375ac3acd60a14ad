import { foldName, isAscii } from '@/models/fileName';
import type { LibraryQuery } from '@/models/library';
import { splitName } from '@/models/mediaType';
import type { SavedMedia } from '@/models/savedMedia';

/** A record with its keys worked out once. On Hermes each Collator comparison is a call to Java. */
export interface Entry {
  media: SavedMedia;
  searchKey: string;
  sortKey: string;
}

type Comparison = (a: Entry, b: Entry) => number;

export interface Ordering {
  /** No two records compare equal, so an order never depends on how it was reached. */
  compare: Comparison;
  /** A number that never falls along the order. Only equal ranks need comparing. */
  rank(entry: Entry): number;
}

// Letters that sort with a plain one, though Unicode does not split them into letter and accent.
const PLAIN_LETTERS: Record<string, string> = { æ: 'ae', œ: 'oe', ø: 'o', ł: 'l', đ: 'd', ð: 'd' };

const withoutAccents = (text: string) =>
  text.normalize('NFD').replace(/[\u0300-\u036fæœøłđð]/g, (found) => PLAIN_LETTERS[found] ?? '');

/** A longer number is a larger one. The 0 keeps numbers between punctuation and letters. */
const withLength = (_run: string, digits: string) =>
  `0${String.fromCharCode(digits.length)}${digits}`;

/** Compares with `<` in natural order: 2 before 10, é with e, and "trip" before "trip (2)". */
function sortKeyOf(foldedName: string): string {
  const { stem, extension } = splitName(
    isAscii(foldedName) ? foldedName : withoutAccents(foldedName),
  );
  return `${stem}\0${extension}`.replace(/0*(\d+)/g, withLength);
}

export function entryOf(media: SavedMedia): Entry {
  const searchKey = foldName(media.displayName);
  return { media, searchKey, sortKey: sortKeyOf(searchKey) };
}

const byId: Comparison = ({ media: a }, { media: b }) => (a.id < b.id ? -1 : Number(a.id > b.id));

const byName: Comparison = (a, b) => {
  if (a.sortKey < b.sortKey) return -1;
  return a.sortKey > b.sortKey ? 1 : a.media.createdAt - b.media.createdAt || byId(a, b);
};

const byDate: Comparison = (a, b) => a.media.createdAt - b.media.createdAt || byName(a, b);

const bySize: Comparison = (a, b) => a.media.sizeBytes - b.media.sizeBytes || byDate(a, b);

/** Seven bits for each of the key's first seven characters, up to the first beyond ASCII. */
function nameRank({ sortKey }: Entry): number {
  let rank = 0;
  for (let at = 0, code = 0; at < 7; at += 1) {
    if (code < 127) code = Math.min(sortKey.charCodeAt(at) || 0, 127);
    rank = rank * 128 + code;
  }
  return rank;
}

export const ORDERINGS: Record<LibraryQuery['sort'], Ordering> = {
  name: { compare: byName, rank: nameRank },
  date: { compare: byDate, rank: (entry) => entry.media.createdAt },
  size: { compare: bySize, rank: (entry) => entry.media.sizeBytes },
};
