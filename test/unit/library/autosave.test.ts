import fs from 'node:fs';
import { describe, expect, test } from 'vitest';
import { KIB } from '@/constants/limits';
import { BUSINESS_FOLDER } from '../../support/phone';
import { createHarness, save, saved } from './harness';

test('a scan with nothing new calls no port and wakes no screen', async () => {
  const { start, status, calls } = createHarness();
  const items = [status(), status()];
  await save(await start(), items);
  const library = await start();
  const state = library.store.getState();

  expect(await save(library, items, 'automatic')).toEqual([]);
  expect(await save(library, [...items, status()], 'repair')).toEqual([]);
  await library.forgetDeletesExcept(new Set());
  expect(calls).toEqual([]);
  expect(library.store.getState()).toBe(state);
});

describe.each(['the Library', 'the Gallery'])('a status deleted in %s', (place) => {
  async function arrange() {
    const harness = createHarness();
    const item = harness.status({ name: 'a.jpg', bytes: 'half' });
    const before = await harness.start();
    const media = await saved(before, item);
    if (place === 'the Library') await before.remove([media.id]);
    else fs.rmSync(harness.pathOf(media));
    return { ...harness, item, library: await harness.start() };
  }

  test('is left alone by autosave, and can be saved by hand', async () => {
    const { library, item } = await arrange();
    await library.forgetDeletesExcept(new Set([item.originHash]));
    expect(library.isSaved(item.originHash)).toBe(false);
    expect(await save(library, [item], 'automatic')).toEqual([]);
    expect(await save(library, [item])).toEqual(['saved']);
  });

  test('stays deleted when its source grows', async () => {
    const { library, status, start } = await arrange();
    const grown = status({ name: 'a.jpg', bytes: 'half and whole' });
    expect(await save(library, [grown], 'automatic')).toEqual([]);
    await library.forgetDeletesExcept(new Set([grown.originHash]));
    expect(await save(await start(), [grown], 'automatic')).toEqual([]);
  });

  test("does not hold back another folder's file of that name", async () => {
    const { library, item, status, files } = await arrange();
    const other = status({ name: 'a.jpg', bytes: 'another', folder: BUSINESS_FOLDER });
    await save(library, [item, other], 'automatic');
    expect(files()).toEqual({ 'a.jpg': 'another' });
  });
});

test('a delete is forgotten once no folder lists the status', async () => {
  const { start, status, storedRecords } = createHarness();
  const library = await start();
  await library.remove([(await saved(library, status())).id]);
  expect(await storedRecords('deletes')).toHaveLength(1);
  await library.forgetDeletesExcept(new Set());
  expect(await storedRecords('deletes')).toEqual([]);
});

describe('a source that has grown', () => {
  test('since it was listed is hashed by its real size', async () => {
    const { start, status } = createHarness();
    const listed = status({ name: 'a.jpg', bytes: 'half' });
    const { originHash, size } = status({ name: 'a.jpg', bytes: 'half and whole' });
    expect(await saved(await start(), listed)).toMatchObject({ originHash, sizeBytes: size });
  });

  test.each(['asked', 'automatic', 'repair'])('replaces its short copy when %s', async (mode) => {
    const { start, status, files, clock } = createHarness();
    const library = await start();
    const { id, createdAt } = await saved(library, status({ name: 'a.jpg', bytes: 'half' }));
    await library.rename(id, 'trip');
    await library.setFavourite([id], true);
    clock.jump(1000);

    const grown = status({ name: 'a.jpg', bytes: 'half and whole' });
    expect(await save(library, [grown], mode)).toEqual(['saved']);
    expect(files()).toEqual({ 'trip.jpg': 'half and whole' });
    expect(library.find(id)).toMatchObject({ favourite: true, createdAt, sizeBytes: grown.size });
    expect(library.isSaved(grown.originHash)).toBe(true);
  });

  test('is told from a different file of the same name by every byte, and only once', async () => {
    const { start, status, phone, calls } = createHarness();
    const library = await start();
    const shared = 'x'.repeat(100 * KIB);
    await saved(library, status({ name: 'a.jpg', bytes: `${shared}1` }));
    const other = status({ name: 'a.jpg', bytes: `${shared}22`, folder: BUSINESS_FOLDER });

    expect(await save(library, [other], 'repair')).toEqual([]);
    calls.length = 0;
    await save(library, [other], 'repair');
    expect(calls).toEqual([]);
    expect(await save(library, [other], 'automatic')).toEqual(['saved']);
    expect(phone.galleryNames()).toEqual(['a (2).jpg', 'a.jpg']);
  });
});
