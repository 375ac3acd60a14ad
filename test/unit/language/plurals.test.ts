import { afterEach, beforeEach, expect, test } from 'vitest';
import { LANGUAGES } from '@/models/settings';
import { installPluralRules } from '@/utils/pluralRules';
import { loadWording } from './support';

const NativePluralRules = Intl.PluralRules;

// Every test here starts without Intl.PluralRules, as on Hermes.
beforeEach(() => {
  delete Intl.PluralRules;
});

afterEach(() => {
  Intl.PluralRules = NativePluralRules;
});

test.each(LANGUAGES)('the polyfill selects the same %s categories as ICU', (language) => {
  installPluralRules();
  const polyfilledRules = new Intl.PluralRules(language);
  const nativeRules = new NativePluralRules(language);
  const counts = [...Array(1_200).keys(), 10_003, 100_011, 1_000_000];

  const mismatchedCounts = counts.filter(
    (count) => polyfilledRules.select(count) !== nativeRules.select(count),
  );

  expect(mismatchedCounts).toEqual([]);
});

test.each([
  ['ar-MA', 0, 'لا ملفات'],
  ['ar-MA', 1, 'ملف واحد'],
  ['ar-MA', 2, 'ملفان'],
  ['ar-MA', 3, '\u200f3 ملفات'],
  ['ar-MA', 11, '\u200f11 ملفًا'],
  ['ar-MA', 100, '\u200f100 ملف'],
  ['ar-MA', 1_003, '\u200f1.003 ملفات'],
  ['de-DE', 1, '1 Datei'],
  ['de-DE', 1_000, '1.000 Dateien'],
  ['fr-FR', 0, '0 fichier'],
  ['es-ES', 1_000_000, '1.000.000 de archivos'],
  ['hi-IN', 100_000, '1,00,000 फ़ाइलें'],
  ['id-ID', 1, '1 file'],
])('in %s a count of %d selects "%s"', async (systemTag, count, expected) => {
  const { i18n } = await loadWording(systemTag);
  expect(i18n.t('storage.files', { count })).toBe(expected);
});
