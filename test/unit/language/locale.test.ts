import { expect, test } from 'vitest';
import { chooseLocale, getIntlLocales } from '@/models/language';

test.each([
  ['system', ['de-AT', 'en-US'], 'de', 'de-AT'],
  ['system', ['ja-JP', 'es-419'], 'es', 'es-419'],
  ['system', ['pt-PT'], 'pt-BR', 'pt-PT'],
  ['system', ['in-ID'], 'id', 'id-ID'],
  ['system', ['en-GB-u-fw-mon'], 'en', 'en-GB'],
  ['system', ['hi-IN-u-fw-mon-nu-deva'], 'hi', 'hi-IN-u-nu-deva'],
  ['system', ['zh-Hant-TW'], 'en', 'en'],
  ['system', [], 'en', 'en'],
  ['fr', ['en-US', 'fr-CA'], 'fr', 'fr-CA'],
  ['hi', ['ar-EG'], 'hi', 'hi'],
])('the setting %s with system languages %j selects %s', (choice, systemTags, language, tag) => {
  expect(chooseLocale(choice, systemTags)).toEqual({ language, tag, direction: 'ltr' });
});

test('Arabic is right to left', () => {
  expect(chooseLocale('system', ['ar-EG']).direction).toBe('rtl');
});

test('Intl is given the language as a fallback for the regional tag', () => {
  expect(getIntlLocales(chooseLocale('de', ['en-US', 'de-US']))).toEqual(['de-US', 'de']);
});
