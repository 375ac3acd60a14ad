import { expect, test } from 'vitest';
import { loadWording } from './support';

test('Arabic isolates an interpolated file name', async () => {
  const { i18n } = await loadWording('ar');
  expect(i18n.t('library.renamed', { name: '2026 trip (2).jpg' })).toContain(
    '\u20682026 trip (2).jpg\u2069',
  );
});

test.each([
  ['help.hidden.text', '.Statuses'],
  ['link.problem.no-host', 'https://'],
  ['library.nameProblem.forbidden-character', '/ \\ : * ? " < > |'],
])('Arabic %s isolates %s as left to right', async (key, literal) => {
  const { i18n } = await loadWording('ar');
  expect(i18n.t(key)).toContain(`\u2066${literal}\u2069`);
});

test('an Arabic message that starts with Latin text gets a right-to-left mark', async () => {
  const { i18n } = await loadWording('ar');
  expect(i18n.t('link.details', { type: 'video/mp4', size: '1' })).toMatch(/^\u200f/);
});

test('a left-to-right language gets no bidi control characters', async () => {
  const { i18n } = await loadWording('de');
  expect(i18n.t('accounts.refused.wrong-name', { name: 'DCIM' })).not.toMatch(/\p{Bidi_Control}/u);
});

test.each(['{{count}}.jpg', '$t(common.save).jpg', "$& Tom's & co.jpg"])(
  'the file name %s is interpolated verbatim',
  async (name) => {
    const { i18n } = await loadWording('en');
    expect(i18n.t('library.renamed', { name })).toBe(`Renamed to ${name}`);
  },
);
