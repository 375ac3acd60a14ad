import { describe, expect, test } from 'vitest';
import { MIB } from '@/constants/limits';
import { failing } from '../../support/faults';
import { createHarness, save, shown } from './harness';

const PAGE = 'media/0';

async function withTwoFiles() {
  const harness = createHarness();
  const { keyValue } = harness.phone.ports;
  const library = await harness.start();
  const items = [harness.status({ name: 'a.jpg' }), harness.status({ name: 'b.jpg' })];
  await save(library, items);

  return {
    ...harness,
    items,
    keyValue,
    records: shown(library),
    async damage(change: (text: string) => string) {
      const damaged = change((await keyValue.get(PAGE))!);
      await keyValue.setMany([[PAGE, damaged]]);
      return damaged;
    },
    async setAside() {
      const keys = (await keyValue.keys()).filter((key) => key.startsWith('set-aside/media/'));
      return Promise.all(keys.map((key) => keyValue.get(key)));
    },
    /** The app opens, knows both files, and saves a third that outlives a restart. */
    async expectToWork() {
      const reopened = await harness.start();
      expect(await save(reopened, [...items, harness.status()], 'automatic')).toEqual(['saved']);
      expect(shown(await harness.start())).toEqual(shown(reopened));
      await harness.expectAgreement(reopened);
      return reopened;
    },
  };
}

test.each([
  ['truncated JSON', (text: string) => text.slice(0, -40)],
  ['blank text', () => ' '],
  ['null', () => 'null'],
  ['a bare array', (text: string) => JSON.stringify(JSON.parse(text).records)],
  ['records that are no list', () => '{"version":1,"records":{}}'],
])('%s is set aside before its page is rewritten', async (_kind, change) => {
  const { damage, setAside, expectToWork } = await withTwoFiles();
  const damaged = await damage(change);
  await expectToWork();
  expect(await setAside()).toEqual([damaged]);
});

test('a bad record is set aside, and its neighbour is untouched', async () => {
  const { damage, setAside, expectToWork, records } = await withTwoFiles();
  await damage((text) => text.replace('"image"', '"scent"'));
  expect((await expectToWork()).find(records[1].id)).toEqual(records[1]);
  const texts = await setAside();
  expect(texts.map((text) => JSON.parse(text!))).toEqual([[{ ...records[0], kind: 'scent' }]]);
});

test.each([
  ['too large to read', (text: string) => text + ' '.repeat(2 * MIB)],
  ['of a newer format', (text: string) => text.replace('"version":1', '"version":2')],
])('a page %s is never written', async (_kind, change) => {
  const { damage, keyValue, expectToWork, setAside } = await withTwoFiles();
  const damaged = await damage(change);
  const before = await keyValue.get(PAGE).catch((error) => error.code);
  const library = await expectToWork();
  await library.remove(shown(library).map((media) => media.id));

  expect([damaged, 'unreadable']).toContain(before);
  expect(await keyValue.get(PAGE).catch((error) => error.code)).toBe(before);
  expect(await setAside()).toEqual([]);
});

describe.each([
  ['a page', (call: string, [key]: string[]) => call === 'keyValue.get' && key === PAGE],
  ['the list of keys', (call: string) => call === 'keyValue.keys'],
])('when %s cannot be read for a while', (_what, isBroken) => {
  test.each(['a return', 'a restart'])('the first records are back after %s', async (event) => {
    const { start, items, records, storedRecords } = await withTwoFiles();
    let broken = true;
    let library = await start(failing((...call) => broken && isBroken(...call), 'unreadable'));
    expect(await save(library, items)).toEqual(['duplicate', 'duplicate']);

    broken = false;
    if (event === 'a restart') library = await start();
    else await library.reconcile();
    expect(shown(library)).toEqual(records);
    expect(await storedRecords('media')).toEqual(records);
  });
});

test('a favourite chosen while the first record was unreadable passes to it', async () => {
  const { start, records } = await withTwoFiles();
  const library = await start(failing((call, [key]) => call === 'keyValue.get' && key === PAGE));
  await library.setFavourite([shown(library)[0].id], true);
  expect(shown(await start())).toEqual([{ ...records[0], favourite: true }, records[1]]);
});

test('a full store refuses saves before any file is written, and still lets files go', async () => {
  const { start, status, phone, records } = await withTwoFiles();
  phone.controls.setStoreCap(0);
  const library = await start();
  const more = [status(), status()];
  expect(await save(library, more)).toEqual(['records-unwritable', 'records-unwritable']);
  await library.remove([records[0].id]);
  expect(phone.galleryNames()).toEqual(['b.jpg']);
  expect(shown(await start())).toEqual([records[1]]);
});
