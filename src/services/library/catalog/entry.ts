import { foldName, isAscii } from '@/models/fileName';
import type { LibraryQuery } from '@/models/library';
import { splitName } from '@/models/mediaType';
import type { SavedMedia } from '@/models/savedMedia';

/** A record with its cached keys. On Hermes each `Intl.Collator` comparison is a call to Java. */
export interface Entry {
  media: SavedMedia;
  searchKey: string;
  sortKey: string;
}

type Comparator = (a: Entry, b: Entry) => number;

export interface Ordering {
  /** No two records compare equal, so an order never depends on the insertion order. */
  compare: Comparator;
  /** Never decreases along the order, so only entries of equal rank need `compare`. */
  getRank(entry: Entry): number;
}

// Letters that sort with a plain one, though Unicode does not split them into letter and accent.
const PLAIN_LETTERS: Record<string, string> = { æ: 'ae', œ: 'oe', ø: 'o', ł: 'l', đ: 'd', ð: 'd' };

// Seven characters of seven bits fit in a number's 53 bits.
const RANK_LENGTH = 7;
const MAX_RANK_CODE = 127;

function removeAccents(text: string): string {
  if (isAscii(text)) return text;
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036fæœøłđð]/g, (match) => PLAIN_LETTERS[match] ?? '');
}

/** A longer number is a larger one. The 0 keeps numbers between punctuation and letters. */
const encodeNumber = (_match: string, digits: string) =>
  `0${String.fromCharCode(digits.length)}${digits}`;

/** Compares with `<` in natural order: 2 before 10, é with e, and "trip" before "trip (2)". */
function createSortKey(searchKey: string): string {
  const { stem, extension } = splitName(removeAccents(searchKey));
  return `${stem}\0${extension}`.replace(/0*(\d+)/g, encodeNumber);
}

export function createEntry(media: SavedMedia): Entry {
  const searchKey = foldName(media.displayName);
  return { media, searchKey, sortKey: createSortKey(searchKey) };
}

const compareText = (a: string, b: string) => (a < b ? -1 : Number(a > b));

const compareNames: Comparator = (a, b) =>
  compareText(a.sortKey, b.sortKey) ||
  a.media.createdAt - b.media.createdAt ||
  compareText(a.media.id, b.media.id);

const compareDates: Comparator = (a, b) =>
  a.media.createdAt - b.media.createdAt || compareNames(a, b);

const compareSizes: Comparator = (a, b) =>
  a.media.sizeBytes - b.media.sizeBytes || compareDates(a, b);

/** Packs the start of the sort key into a number, saturating at the first non-ASCII character. */
function getNameRank({ sortKey }: Entry): number {
  let rank = 0;
  for (let index = 0, code = 0; index < RANK_LENGTH; index += 1) {
    if (code < MAX_RANK_CODE) code = Math.min(sortKey.charCodeAt(index) || 0, MAX_RANK_CODE);
    rank = rank * (MAX_RANK_CODE + 1) + code;
  }
  return rank;
}

export const ORDERINGS: Record<LibraryQuery['sort'], Ordering> = {
  name: { compare: compareNames, getRank: getNameRank },
  date: { compare: compareDates, getRank: (entry) => entry.media.createdAt },
  size: { compare: compareSizes, getRank: (entry) => entry.media.sizeBytes },
};
