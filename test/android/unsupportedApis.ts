/** APIs that Node and Chromium have, and that Hermes with React Native's and Expo's globals lacks. */
export const UNSUPPORTED_APIS = {
  'Array methods': /\.toSorted\(|\bArray\.fromAsync\b/,
  groupBy: /\b(Object|Map)\.groupBy\b/,
  'iterator helpers':
    /(\.(keys|values|entries)\(\)|\.matchAll\(\w+\))\s*\.(map|filter|flatMap|forEach|find|some|every|reduce|take|drop|toArray)\(/,
  'Intl constructors':
    /\bIntl\.(Segmenter|RelativeTimeFormat|ListFormat|DisplayNames|DurationFormat|Locale)\b/,
  // These exist, but each comparison is a call into Java.
  collation: /\bIntl\.Collator\b|\.localeCompare\(/,
  'TextDecoder encodings': /new TextDecoder\(\s*['"](?!utf-?8)/i,
  'AbortSignal helpers': /\.throwIfAborted\(|\bAbortSignal\.abort\(/,
  'engine globals': /\b(FinalizationRegistry|WebAssembly)\b/,
  'Node globals': /\b(Buffer|crypto)\.\w|\bprocess\.(nextTick|hrtime|cwd)\b/,
};

/** Matches that were read and cannot run in this app, as `[kind, package]`. */
export const UNREACHABLE_USAGES = [
  // In the default formatter, which the app replaces, and in `dir()`, inside a try block.
  ['Intl constructors', 'i18next'],
  // In the grapheme and word validators, which no schema uses.
  ['Intl constructors', 'valibot'],
  // In the URLSearchParams that Expo replaces.
  ['collation', 'react-native'],
  // In deep-link parsing, which is not configured.
  ['collation', '@react-navigation/core'],
  // In `clearQueue` with the `rejectOnClear` option.
  ['AbortSignal helpers', 'p-limit'],
  // In `randomBytes`.
  ['Node globals', '@noble/hashes'],
  // Each use follows a check that the global exists.
  ['Node globals', 'axios'],
];

/** Checked in the app's own files only, because many libraries test for these before use. */
export const BROWSER_ONLY_APIS =
  /(?<![\w.'"`/])(document|window|navigator|localStorage|sessionStorage)\.\w|\bsignal\.reason\b/;

const removeComments = (source: string) => source.replace(/^\s*(\/\*[^]*?\*\/|\/\/.*)/gm, '');

/** Lists the paths in `sources` whose code matches `pattern`. */
export function findUsages(sources: Map<string, string>, pattern: RegExp): string[] {
  return [...sources]
    .filter(([file, source]) => !file.endsWith('.json') && pattern.test(removeComments(source)))
    .map(([file]) => file);
}
