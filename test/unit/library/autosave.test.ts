import { describe, expect, test } from 'vitest';
import { KIB } from '@/constants/limits';
import { BUSINESS_FOLDER } from '../../support/phone';
import { createHarness, save, saved, shown } from './harness';

test('a scan with nothing new calls no port and does not update the store', async () => {
  const { start, status, calls } = createHarness();
  const items = [status(), status()];
  await save(await start(), items);
  const library = await start();
  const state = library.store.getState();

  expect(await save(library, items, 'automatic')).toEqual([]);
  expect(await save(library, [...items, status()], 'repair')).toEqual([]);
  await library.pruneDeletes(new Set());
  expect(calls).toEqual([]);
  expect(library.store.getState()).toBe(state);
});

test('a delete marker is pruned once no directory lists the status', async () => {
  const { start, status, storedRecords } = createHarness();
  const library = await start();
  await library.remove([(await saved(library, status())).id]);
  expect(await storedRecords('deletes')).toHaveLength(1);
  await library.pruneDeletes(new Set());
  expect(await storedRecords('deletes')).toEqual([]);
});

test('an adopted status stays deleted when it was renamed before the delete', async () => {
  const { start, status, phone } = createHarness();
  const item = status({ name: 'a.jpg' });
  phone.addToGallery(item);
  const library = await start();
  const [{ id }] = shown(library);
  await library.rename(id, 'trip');
  await library.remove([id]);
  expect(await save(library, [item], 'automatic')).toEqual([]);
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
