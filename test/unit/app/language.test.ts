import { describe, expect, test } from 'vitest';
import { chooseLocale } from '@/models/language';
import { createLanguageService } from '@/services/language';
import { createSettingsState } from '@/stores/settings';

async function formatsFor(tag: string) {
  const language = createLanguageService({
    ports: { shell: { languages: () => [tag] } },
    settings: { store: createSettingsState() },
  });
  await language.refresh();
  return language.store.getState().wording.formats;
}

test.each([
  ['system', ['de-AT', 'en-US'], 'de', 'de-AT'],
  ['system', ['ja-JP', 'es-419'], 'es', 'es-419'],
  ['system', ['pt-PT'], 'pt-BR', 'pt-PT'],
  ['system', ['in-ID'], 'id', 'id-ID'],
  ['system', ['en-GB-u-fw-mon'], 'en', 'en-GB'],
  ['system', ['zh-Hant-TW'], 'en', 'en'],
  ['system', [], 'en', 'en'],
  ['fr', ['en-US', 'fr-CA'], 'fr', 'fr-CA'],
  ['hi', ['ar-EG'], 'hi', 'hi'],
])('the choice %s on a phone set to %j is %s', (choice, system, language, tag) => {
  expect(chooseLocale(choice, system)).toEqual({ language, tag, direction: 'ltr' });
});

test('Arabic runs right to left', () => {
  expect(chooseLocale('system', ['ar-EG']).direction).toBe('rtl');
});

describe('formats', () => {
  test.each([
    ['bytes', 0, '0 B'],
    ['bytes', 1_540_000, '1.54 MB'],
    ['duration', 7_000, '0:07'],
    ['duration', 59_700, '1:00'],
    ['duration', 3_723_000, '1:02:03'],
    ['span', 1_200, '2 s'],
    ['span', 7_300_000, '2 h'],
    ['percent', 0.29, '29%'],
    ['percent', 0.999, '99%'],
  ])('%s(%d) is %s', async (name, value, text) => {
    expect((await formatsFor('en-US'))[name](value)).toBe(text);
  });

  test('days go by the calendar, and dates by the region', async () => {
    const { day } = await formatsFor('en-GB');
    const at = (date: number, hour: number) => new Date(2026, 2, date, hour).getTime();
    expect(day(at(10, 0), at(10, 23))).toBe('Today');
    expect(day(at(9, 23), at(10, 0))).toBe('Yesterday');
    expect(day(at(8, 23), at(10, 0))).toBe('8 Mar 2026');
  });

  test('sizes use the local decimal mark', async () => {
    expect((await formatsFor('de-DE')).bytes(1_540_000)).toMatch(/^1,54\sMB$/);
  });
});
