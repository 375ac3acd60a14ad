import fs from 'node:fs';
import path from 'node:path';
import { describe, expect, test } from 'vitest';
import { LANGUAGES } from '@/models/settings';
import { LEFT_TO_RIGHT_LITERALS } from '@/utils/bidi';
import { loadMessages, removePluralSuffix } from './support';

const SOURCE_DIRECTORY = path.join(__dirname, '../../../src');
const UNTRANSLATED_LITERALS = [...LEFT_TO_RIGHT_LITERALS, 'Pictures/Amberkeep', 'Movies/Amberkeep'];

const english = await loadMessages('en');
const baseKeys = [...new Set(Object.keys(english).map(removePluralSuffix))];

/** Returns the English message for `key`, in its `other` form if `key` is a plural form. */
function getEnglishMessage(key: string): string {
  const baseKey = removePluralSuffix(key);
  return english[baseKey] ?? english[`${baseKey}_other`] ?? '';
}

function listPlaceholders(key: string, message: string): string[] {
  const placeholders = message.match(/\{+[^{}]*\}+/g) ?? [];
  // These forms can spell out the count: "Delete this file?".
  const isCountOptional = /_(zero|one|two)$/.test(key);
  return placeholders.filter((name) => !(isCountOptional && name === '{{count}}')).sort();
}

describe.each(LANGUAGES)('the %s catalogue', async (language) => {
  const messages = await loadMessages(language);

  test('has exactly the English keys, with every plural form of its language', () => {
    const { pluralCategories } = new Intl.PluralRules(language).resolvedOptions();
    const expectedKeys = baseKeys.flatMap((key) =>
      key in english ? key : pluralCategories.map((category) => `${key}_${category}`),
    );
    expect(Object.keys(messages).sort()).toEqual(expectedKeys.sort());
  });

  test('has no empty message', () => {
    expect(Object.keys(messages).filter((key) => messages[key].trim() === '')).toEqual([]);
  });

  test('has the English placeholders in every message', () => {
    for (const [key, message] of Object.entries(messages)) {
      const expected = listPlaceholders(key, getEnglishMessage(key));
      expect.soft(listPlaceholders(key, message), key).toEqual(expected);
    }
  });

  test('leaves paths and other literals untranslated', () => {
    for (const [key, message] of Object.entries(messages)) {
      const literals = UNTRANSLATED_LITERALS.filter((text) =>
        getEnglishMessage(key).includes(text),
      );
      for (const literal of literals) expect.soft(message, key).toContain(literal);
    }
  });
});

test('every English key is referenced in src/', () => {
  const sourceCode = fs
    .readdirSync(SOURCE_DIRECTORY, { recursive: true, encoding: 'utf8' })
    .filter((file) => /\.tsx?$/.test(file))
    .map((file) => fs.readFileSync(path.join(SOURCE_DIRECTORY, file), 'utf8'))
    .join('\n');
  // A template literal such as `help.${topic}.title` references every key that it can match.
  const templatePatterns = [...sourceCode.matchAll(/`(\w+\.[\w.-]*\$\{[^`\n]+)`/g)].map(
    ([, template]) => new RegExp(`^${template.replace(/\$\{.+?\}/g, '.+')}$`),
  );
  const isReferenced = (key: string) =>
    sourceCode.includes(`'${key}'`) || templatePatterns.some((pattern) => pattern.test(key));

  expect(baseKeys.filter((key) => !isReferenced(key))).toEqual([]);
});
