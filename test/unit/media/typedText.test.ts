import { describe, expect, it } from 'vitest';
import { checkRename, foldName } from '@/models/fileName';

describe('search text', () => {
  it.each([
    ['a direction mark', '\u200etrip', 'trip'],
    ['a direction embedding', '\u202a+49 170\u202c', '+49 170'],
    ['a zero-width space', 'tr\u200bip', 'trip'],
    ['a soft hyphen', 'Ur\u00adlaub', 'Urlaub'],
    ['a no-break space', 'my\u00a0trip', 'my trip'],
    ['a curly apostrophe', 'Mum\u2019s', "Mum's"],
    ['an emoji variation selector', '\u2764\ufe0f', '\u2764'],
    ['Arabic digits', '٢٠٢٦', '2026'],
    ['Persian digits', '۱۹', '19'],
    ['Devanagari digits', '१०', '10'],
  ])('with %s matches the plain name', (_variant, typed, name) => {
    expect(foldName(typed)).toBe(foldName(name));
  });
});

describe('rename text', () => {
  it.each([
    ['\u200etrip', 'trip.jpg'],
    ['\u2068trip.JPG\u2069 ', 'trip.jpg'],
    ['\u202a+49 170\u202c', '+49 170.jpg'],
    ['\ufefftrip\u200b', 'trip.jpg'],
  ])('drops the invisible marks of pasted %j', (typed, expected) => {
    expect(checkRename(typed, 'a.jpg')).toEqual({ name: expected, problem: null });
  });

  it.each(['👩\u200d👧', '\u2764\ufe0f', 'Mum\u2019s', 'يوم ٢'])('keeps %s as typed', (typed) => {
    expect(checkRename(typed, 'a.jpg')).toEqual({ name: `${typed}.jpg`, problem: null });
  });

  it.each(['\u200b', '\u200f ', '\u200d\ufe0f'])('treats invisible %j as empty', (typed) => {
    expect(checkRename(typed, 'a.jpg').problem).toBe('empty');
  });

  it('detects a leading dot after an invisible mark', () => {
    expect(checkRename('\u200e.trip', 'a.jpg').problem).toBe('leading-dot');
  });
});
