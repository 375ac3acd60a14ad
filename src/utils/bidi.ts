// Control characters of the Unicode Bidirectional Algorithm.
const RIGHT_TO_LEFT_MARK = '\u200f';
const LEFT_TO_RIGHT_ISOLATE = '\u2066';
const FIRST_STRONG_ISOLATE = '\u2068';
const POP_ISOLATE = '\u2069';

const STARTS_WITH_ARABIC_LETTER = /^[\u0621-\u064a]/;

/** Untranslated text whose leading or trailing punctuation a right-to-left paragraph reorders. */
export const LEFT_TO_RIGHT_LITERALS = ['.Statuses', 'https://', '/ \\ : * ? " < > |'];

/** Makes `text` keep its own direction and order inside a paragraph of either direction. */
export const isolateText = (text: string) => `${FIRST_STRONG_ISOLATE}${text}${POP_ISOLATE}`;

/** Adds the control characters that `message` needs to display as a right-to-left paragraph. */
export function markRightToLeftMessage(message: string): string {
  let marked = message;
  for (const literal of LEFT_TO_RIGHT_LITERALS) {
    marked = marked.replaceAll(literal, `${LEFT_TO_RIGHT_ISOLATE}${literal}${POP_ISOLATE}`);
  }
  // Android ignores `writingDirection` and takes a paragraph's direction from its first letter.
  return STARTS_WITH_ARABIC_LETTER.test(marked) ? marked : `${RIGHT_TO_LEFT_MARK}${marked}`;
}
