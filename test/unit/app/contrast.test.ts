import { expect, test } from 'vitest';
import { PALETTES } from '@/constants/theme';

const INKS = ['ink', 'inkSoft', 'accentInk', 'good', 'bad'];
const GROUNDS = ['page', 'raised', 'sunken', 'accentWash', 'badWash'];

function luminance(hex: string): number {
  const [red, green, blue] = [...Buffer.from(hex.slice(1), 'hex')]
    .map((channel) => channel / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function contrast(...colors: string[]): number {
  const levels = colors.map((color) => luminance(color) + 0.05);
  return Math.max(...levels) / Math.min(...levels);
}

test.each(Object.entries(PALETTES))('all %s text reaches 5:1 on every ground', (_, colors) => {
  const pairs = [
    ['onAccent', 'accent'],
    ...INKS.flatMap((ink) => GROUNDS.map((ground) => [ink, ground])),
  ];
  expect(pairs.filter(([ink, ground]) => contrast(colors[ink], colors[ground]) < 5)).toEqual([]);
});
