import type { NameProblem } from './library';
import { mediaTypeOfName, splitName } from './mediaType';

/** Of a typed name, without its extension. */
export const MAX_NAME_CHARACTERS = 120;
/** Of a whole name in UTF-8. Android allows 255, and lengthens a name while it is in the bin. */
export const MAX_NAME_BYTES = 200;

export const FORBIDDEN_CHARACTER = /[/\\:*?"<>|]/;
/** Also line separators, and the direction overrides that can disguise an extension. */
export const CONTROL_CHARACTER = /[\u0000-\u001f\u007f-\u009f\u2028-\u202e\u2066-\u2069]/;

// Invisible characters that text copied from a chat or a web page carries.
const FORMAT_MARKS = /[\u00ad\u061c\u200b\u200e\u200f\u202a-\u202c\u2060\u2066-\u2069\ufeff]/g;
// Joiners and variation selectors change how text is drawn, so a name keeps them.
const SHAPING_MARKS = /\u200c|\u200d|\ufe0e|\ufe0f/g;
const CURLY_APOSTROPHES = /[\u2018\u2019]/g;
const ARABIC_DIGITS = '٠١٢٣٤٥٦٧٨٩';
const PERSIAN_DIGITS = '۰۱۲۳۴۵۶۷۸۹';
const DEVANAGARI_DIGITS = '०१२३४५६७८९';
const NATIVE_DIGITS = ARABIC_DIGITS + PERSIAN_DIGITS + DEVANAGARI_DIGITS;
const NATIVE_DIGIT_PATTERN = new RegExp(`[${NATIVE_DIGITS}]`, 'g');

const NON_ASCII = /[^ -~]/;
const JOINS_THE_PREVIOUS = /^[\p{M}\u200c\u200d\u{1f3fb}-\u{1f3ff}\u{e0020}-\u{e007f}]/u;
const FLAG_HALVES_AT_END = /[\u{1f1e6}-\u{1f1ff}]*$/u;
const ZERO_WIDTH_JOINER = '\u200d';

export const isAscii = (text: string) => !NON_ASCII.test(text);

export function utf8Length(text: string): number {
  return new TextEncoder().encode(text).length;
}

/** Equal for names that differ only in case, Unicode form, invisible marks or keyboard variants. */
export function foldName(name: string): string {
  if (isAscii(name)) return name.toLowerCase();
  // Upper-casing maps ß to ss. The last two replacements undo the side effects of lower-casing.
  return name
    .replace(FORMAT_MARKS, '')
    .replace(SHAPING_MARKS, '')
    .replace(CURLY_APOSTROPHES, "'")
    .replace(NATIVE_DIGIT_PATTERN, (digit) => String(NATIVE_DIGITS.indexOf(digit) % 10))
    .normalize('NFKC')
    .toLowerCase()
    .toUpperCase()
    .toLowerCase()
    .replace(/ς/g, 'σ')
    .replace(/i\u0307/g, 'i')
    .normalize('NFC');
}

/** True where a cut would part a letter from its marks, or split an emoji or a flag. */
function splitsCharacter(kept: string, dropped: string): boolean {
  const flagHalves = [...(FLAG_HALVES_AT_END.exec(kept)?.[0] ?? '')].length;
  return (
    JOINS_THE_PREVIOUS.test(dropped) || kept.endsWith(ZERO_WIDTH_JOINER) || flagHalves % 2 === 1
  );
}

/** Joins a stem to an ending such as `.jpg`, shortening the stem to fit both limits. */
export function fitName(stem: string, ending: string): string {
  const room = MAX_NAME_BYTES - utf8Length(ending);
  if (stem.length <= MAX_NAME_CHARACTERS && utf8Length(stem) <= room) return stem + ending;

  let fitting = '';
  let whole = '';
  for (const codePoint of [...stem].slice(0, MAX_NAME_CHARACTERS)) {
    if (utf8Length(fitting + codePoint) > room) break;
    fitting += codePoint;
    if (fitting === stem || !splitsCharacter(fitting, stem.slice(fitting.length))) whole = fitting;
  }
  return (whole || fitting).trimEnd() + ending;
}

/** The name itself if it is free, or else the first free one of "name (2)", "name (3)" and so on. */
export function freeName(name: string, isTaken: (foldedName: string) => boolean): string {
  const { stem, extension } = splitName(name);
  let candidate = fitName(stem, extension);
  for (let copy = 2; isTaken(foldName(candidate)); copy += 1) {
    candidate = fitName(stem, ` (${copy})${extension}`);
  }
  return candidate;
}

function findNameProblem(stem: string, extension: string): NameProblem | null {
  if (foldName(stem).trim() === '') return 'empty';
  if (FORBIDDEN_CHARACTER.test(stem)) return 'forbidden-character';
  if (CONTROL_CHARACTER.test(stem)) return 'control-character';
  if (stem.startsWith('.')) return 'leading-dot';
  if ([...stem].length > MAX_NAME_CHARACTERS) return 'too-long';
  if (utf8Length(stem + extension) > MAX_NAME_BYTES) return 'too-many-bytes';
  return null;
}

export interface CheckedName {
  /** With the file's own extension, whether or not that was typed. */
  name: string;
  problem: NameProblem | null;
}

/** Validates `typed` and returns the resulting file name, before resolving name collisions. */
export function checkRename(typed: string, currentName: string): CheckedName {
  const { extension } = splitName(currentName);
  const text = typed.replace(FORMAT_MARKS, '').normalize('NFC').trim();
  const typedType = mediaTypeOfName(text);
  const endsInOwnType = typedType !== null && typedType === mediaTypeOfName(currentName);
  const stem = endsInOwnType ? splitName(text).stem.trimEnd() : text;
  return { name: stem + extension, problem: findNameProblem(stem, extension) };
}
