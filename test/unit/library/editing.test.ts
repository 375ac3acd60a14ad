import fs from 'node:fs';
import { describe, expect, test } from 'vitest';
import { failing } from '../../support/faults';
import { createHarness, namesIn, saved } from './harness';
import { createCountedRows } from './quirks';

async function withThreeFiles(...interceptors) {
  const harness = createHarness();
  const library = await harness.start(...interceptors);
  const add = (bytes: string) => saved(library, harness.status({ name: `${bytes}.jpg`, bytes }));
  return { ...harness, library, a: await add('a'), b: await add('b'), c: await add('c') };
}

describe('rename', () => {
  test.each([
    ['trip', 'trip.jpg'],
    [' trip.JPG ', 'trip.jpg'],
    ['B', 'B (2).jpg'],
    ['A', 'A.jpg'],
    ['a', 'a.jpg'],
  ])('to "%s" gives the real file the name %s', async (typed, displayName) => {
    const { library, a, files, start } = await withThreeFiles();
    const outcome = await library.rename(a.id, typed);
    expect(outcome).toMatchObject({ result: 'renamed', media: { id: a.id, displayName } });
    expect(files()).toEqual({ [displayName]: 'a', 'b.jpg': 'b', 'c.jpg': 'c' });
    expect((await start()).isSaved(a.originHash)).toBe(true);
  });

  test('refuses a bad name before it calls any port', async () => {
    const { library, a, calls } = await withThreeFiles();
    calls.length = 0;
    const outcome = await library.rename(a.id, 'a/b');
    expect(outcome).toEqual({ result: 'invalid', problem: 'forbidden-character' });
    expect(calls).toEqual([]);
  });

  test('says when the file has gone', async () => {
    const { library, a, pathOf } = await withThreeFiles();
    fs.rmSync(pathOf(a));
    expect(await library.rename(a.id, 'trip')).toEqual({ result: 'already-gone' });
    expect(namesIn(library)).toEqual(['b.jpg', 'c.jpg']);
  });
});

describe('delete', () => {
  test('counts what was removed, already gone and refused', async () => {
    let locked: string | undefined = undefined;
    const { library, a, b, c, pathOf, files, storedRecords } = await withThreeFiles(
      failing((call, [uri]) => call === 'gallery.remove' && uri === locked, 'outside-app-folders'),
    );
    fs.rmSync(pathOf(b));
    locked = c.fileUri;
    const progress: number[] = [];

    const summary = await library.remove([a.id, a.id, b.id, c.id], (done) => progress.push(done));
    expect(summary).toEqual({ removed: 1, alreadyGone: 1, failed: 1 });
    expect(progress).toEqual([1, 2, 3]);
    expect(files()).toEqual({ 'c.jpg': 'c' });
    expect(await storedRecords('media')).toEqual([c]);
  });

  test('works on a full disk, and is stored once there is room', async () => {
    const { library, a, b, c, phone, storedRecords } = await withThreeFiles();
    phone.controls.setFreeBytes(0);
    expect(await library.remove([a.id])).toMatchObject({ removed: 1 });
    expect(namesIn(library)).toEqual(['b.jpg', 'c.jpg']);
    phone.controls.setFreeBytes(null);
    await library.reconcile();
    expect(await storedRecords('media')).toEqual([b, c]);
  });
});

test('a favourite that cannot be stored is refused', async () => {
  const { library, a, phone } = await withThreeFiles();
  phone.controls.setStoreCap(0);
  await expect(library.setFavourite([a.id], true)).rejects.toMatchObject({ code: 'no-space' });
  expect(library.find(a.id)).toBe(a);
});

describe('after the media store renumbers its rows', () => {
  test('every record finds its own file', async () => {
    const rows = createCountedRows();
    const { a, b, c, start } = await withThreeFiles(rows.interceptor);
    rows.rebuild();
    const library = await start(rows.interceptor);
    expect(library.find(a.id)).toEqual({ ...a, fileUri: c.fileUri });
    expect(library.find(b.id)).toEqual({ ...b, fileUri: a.fileUri });
    expect(library.totals().all.count).toBe(3);
  });

  test('delete and rename touch only the file that was meant', async () => {
    const rows = createCountedRows();
    const { library, a, b, files } = await withThreeFiles(rows.interceptor);
    rows.rebuild();
    await library.rename(b.id, 'trip');
    rows.rebuild();
    await library.remove([a.id]);
    expect(files()).toEqual({ 'trip.jpg': 'b', 'c.jpg': 'c' });
  });

  test("a stranger of the same size in a lost file's row is not deleted for it", async () => {
    const rows = createCountedRows();
    const { library, c, phone, files } = await withThreeFiles(rows.interceptor);
    phone.addToGallery({ name: 'stranger.jpg', bytes: 's' });
    await rows.interceptor('gallery.list', phone.ports.gallery.list, []);
    fs.rmSync(phone.gallery().find((file) => file.name === 'c.jpg')!.path);
    rows.rebuild();
    expect(await library.remove([c.id])).toMatchObject({ alreadyGone: 1 });
    expect(files()).toEqual({ 'a.jpg': 'a', 'b.jpg': 'b', 'stranger.jpg': 's' });
  });

  test('nothing is deleted or renamed while the gallery cannot be listed', async () => {
    let broken = false;
    const { library, a, phone } = await withThreeFiles(
      failing((call) => broken && call === 'gallery.list'),
    );
    broken = true;
    expect(await library.remove([a.id])).toEqual({ removed: 0, alreadyGone: 0, failed: 1 });
    expect(await library.rename(a.id, 'trip')).toEqual({ result: 'failed' });
    expect(phone.galleryNames()).toEqual(['a.jpg', 'b.jpg', 'c.jpg']);
  });
});
