import fc from 'fast-check';
import { expect, test } from 'vitest';
import { checkRename, fitName, foldName, freeName, MAX_NAME_BYTES } from '@/models/fileName';

test.each([
  ['trip', 'trip.jpg'],
  [' trip\u00a0\n', 'trip.jpg'],
  ['trip.jpg', 'trip.jpg'],
  ['trip .JPEG', 'trip.jpg'],
  ['trip.png', 'trip.png.jpg'],
  ['v1.2', 'v1.2.jpg'],
  ['cafe\u0301', 'café.jpg'],
  ['👨‍👩‍👧', '👨‍👩‍👧.jpg'],
  ['a'.repeat(120), `${'a'.repeat(120)}.jpg`],
  ['😀'.repeat(49), `${'😀'.repeat(49)}.jpg`],
])('%j renames a.jpg to %j', (typed, name) => {
  expect(checkRename(typed, 'a.jpg')).toEqual({ name, problem: null });
});

test.each([
  ['', 'empty'],
  ['  ', 'empty'],
  ...[...'/\\:*?"<>|'].map((character) => [`a${character}b`, 'forbidden-character']),
  ['a\tb', 'control-character'],
  ['a\u202eb', 'control-character'],
  ['.hidden', 'leading-dot'],
  [' .jpg', 'leading-dot'],
  ['a'.repeat(121), 'too-long'],
  ['😀'.repeat(50), 'too-many-bytes'],
])('%j is refused as %s', (typed, problem) => {
  expect(checkRename(typed, 'a.jpg').problem).toBe(problem);
});

test.each(['😀', 'কি', 'e\u0301', '👨‍👩‍👧', '👍🏽', '🇧🇷'])('shortening never splits %s', (character) => {
  for (const start of ['', 'a', 'abc', 'abcde']) {
    const name = fitName(start + character.repeat(150), '.jpg');
    expect(name.replaceAll(character, '')).toBe(`${start}.jpg`);
    expect(Buffer.byteLength(name)).toBeGreaterThan(MAX_NAME_BYTES - 25);
  }
});

test('clashing names stay distinct, valid and within the byte limit', () => {
  const stems = fc.string({
    unit: fc.constantFrom(...'aÉß海😀'),
    minLength: 1,
    maxLength: 130,
    size: 'max',
  });
  const property = fc.property(stems, (stem) => {
    const taken = new Set<string>();
    for (let copy = 1; copy <= 11; copy += 1) {
      const name = freeName(`${stem}.jpg`, (folded) => taken.has(folded));
      expect(checkRename(name, 'a.jpg')).toEqual({ name, problem: null });
      expect(name.endsWith(copy === 1 ? '.jpg' : ` (${copy}).jpg`)).toBe(true);
      taken.add(foldName(name.toUpperCase().normalize('NFD')));
    }
  });
  fc.assert(property, { seed: 1, numRuns: 40 });
});
