import { expect, test } from 'vitest';
import { loadWording } from './support';

const getMarchTime = (day: number, hour: number) => new Date(2026, 2, day, hour).getTime();

test.each([
  ['en-US', 'bytes', 0, '0 B'],
  ['en-US', 'bytes', 1_540_000, '1.54 MB'],
  ['de-DE', 'bytes', 1_540_000, '1,54\u00a0MB'],
  ['fr-FR', 'bytes', 1_540_000, '1,54\u00a0Mo'],
  ['ar-EG', 'bytes', 1_540_000, '\u200f١٫٥٤\u00a0م.ب'],
  ['en-US', 'duration', 7_000, '0:07'],
  ['en-US', 'duration', 59_700, '1:00'],
  ['en-US', 'duration', 3_723_000, '1:02:03'],
  ['ar-EG', 'duration', 7_000, '٠:٠٧'],
  ['ar-EG-u-nu-latn', 'duration', 7_000, '0:07'],
  ['en-US', 'span', 1_200, '2 s'],
  ['en-US', 'span', 7_300_000, '2 h'],
  ['de-DE', 'span', 7_300_000, '2\u00a0Std.'],
  ['en-US', 'percent', 0.29, '29%'],
  ['en-US', 'percent', 0.999, '99%'],
  ['de-DE', 'percent', 0.29, '29\u00a0%'],
])('in %s, %s(%d) is "%s"', async (systemTag, formatName, value, expected) => {
  const { formats } = await loadWording(systemTag);
  expect(formats[formatName](value)).toBe(expected);
});

test.each([
  ['en-US', 'Mar 8, 2026'],
  ['en-GB', '8 Mar 2026'],
  ['de-DE', '8. März 2026'],
  ['ar-EG', '٨ مارس ٢٠٢٦'],
])('in %s, a date is "%s"', async (systemTag, expected) => {
  const { formats } = await loadWording(systemTag);
  expect(formats.date(getMarchTime(8, 12))).toBe(expected);
});

test('a day heading counts calendar days, not elapsed hours', async () => {
  const { formats } = await loadWording('en-GB');
  expect(formats.day(getMarchTime(10, 0), getMarchTime(10, 23))).toBe('Today');
  expect(formats.day(getMarchTime(9, 23), getMarchTime(10, 0))).toBe('Yesterday');
  expect(formats.day(getMarchTime(8, 23), getMarchTime(10, 0))).toBe('8 Mar 2026');
});

test('pixel dimensions have no grouping separator', async () => {
  const { formats } = await loadWording('de-DE');
  expect(formats.formatDimensions(1080, 1920)).toBe('1080 × 1920');
});

test("pixel dimensions use the locale's digits", async () => {
  const { formats } = await loadWording('ar-EG');
  expect(formats.formatDimensions(1080, 1920)).toContain('١٠٨٠');
});
