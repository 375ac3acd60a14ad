import fs from 'node:fs';
import { describe, expect, test } from 'vitest';
import { SPARE_BYTES } from '@/constants/limits';
import { createLibraryService } from '@/services/library';
import { failing, type Interceptor } from '../../support/faults';
import { createMemoryPhone } from '../../support/memoryPhone';
import { createHarness, namesIn, save, saved } from './harness';

const following =
  (name: string, effect: () => void): Interceptor =>
  (call, proceed) =>
    proceed().finally(() => call === name && effect());

describe('statuses', () => {
  test('go to Pictures and Movies byte for byte, and stay saved after a restart', async () => {
    const { start, status, phone, clock } = createHarness();
    const items = [status(), status({ kind: 'video' })];
    const progress: number[][] = [];
    const onProgress = (...step: number[]) => progress.push(step);
    const outcomes = await (await start()).saveStatuses(items, { mode: 'asked', onProgress });

    expect(phone.gallery()).toMatchObject([
      { folder: 'Pictures/Amberkeep', name: items[0].name, bytes: items[0].bytes },
      { folder: 'Movies/Amberkeep', name: items[1].name, bytes: items[1].bytes },
    ]);
    expect(outcomes[1].media).toMatchObject({ mime: 'video/mp4', createdAt: clock.now() });
    expect(progress.flat()).toEqual([1, 2, 2, 2]);
    expect(await save(await start(), items)).toEqual(['duplicate', 'duplicate']);
  });

  test('cost one copy and one add each, and one look at free space for the batch', async () => {
    const { start, status, calls } = createHarness();
    await save(await start(), [status(), status()]);
    expect(calls.filter((call) => !/keyValue|\.size|files\.remove/.test(call))).toEqual([
      'files.freeBytes',
      ...['files.copyIn', 'gallery.add', 'files.copyIn', 'gallery.add'],
    ]);
  });

  test('are saved once when Save is tapped during autosave', async () => {
    const { start, status, phone } = createHarness();
    const library = await start();
    const items = [status(), status(), status()];
    await Promise.all([save(library, items, 'automatic'), save(library, [...items].reverse())]);
    expect(phone.gallery()).toHaveLength(3);
  });

  test('in a long batch do not keep a single one waiting', async () => {
    const { start, status } = createHarness();
    const library = await start();
    const batch = save(
      library,
      Array.from({ length: 30 }, () => status()),
    );
    await save(library, [status()]);
    expect(library.totals().all.count).toBeLessThanOrEqual(3);
    await batch;
  });

  test('are saved again once the file has left the gallery', async () => {
    const { start, status, pathOf, expectAgreement } = createHarness();
    const library = await start();
    const item = status();
    fs.rmSync(pathOf(await saved(library, item)));
    expect((await saved(library, item)).displayName).toBe(item.name);
    await expectAgreement(library);
  });

  test('are not doubled when a save comes before the first reconcile', async () => {
    const { launch, status, phone } = createHarness();
    const item = status();
    phone.addToGallery(item);
    expect(await save(launch(), [item], 'automatic')).toEqual([]);
    expect(phone.galleryNames()).toEqual([item.name]);
  });

  test('that expire are counted, and the rest are saved', async () => {
    const { start, status } = createHarness();
    const items = [status(), status(), status()];
    fs.rmSync(items[1].path);
    expect(await save(await start(), items)).toEqual(['saved', 'expired', 'saved']);
  });

  test('that expire after they were saved are reported as duplicates', async () => {
    const { start, status } = createHarness();
    const library = await start();
    const item = status();
    await saved(library, item);
    fs.rmSync(item.path);
    expect(await save(library, [item])).toEqual(['duplicate']);
  });

  test('are refused unless the staged copy and the gallery copy both fit', async () => {
    const { ports, addStatus } = createMemoryPhone();
    const item = addStatus('a.mp4', 2 * SPARE_BYTES);
    ports.files.freeBytes = async () => 2 * item.size - 1;
    expect(await save(createLibraryService({ ports }), [item])).toEqual(['no-space']);
  });

  test('that expire just after the copy are kept', async () => {
    const { start, status } = createHarness();
    const item = status();
    const library = await start(following('files.copyIn', () => fs.rmSync(item.path)));
    expect(await save(library, [item])).toEqual(['saved']);
  });

  test('that grow during the copy never reach the gallery', async () => {
    const { start, status, phone } = createHarness();
    const item = status();
    const library = await start(following('files.copyIn', () => fs.appendFileSync(item.path, 'x')));
    expect(await save(library, [item])).toEqual(['still-writing']);
    expect(phone.gallery()).toEqual([]);
  });

  test('whose staged copy is truncated never reach the gallery', async () => {
    const { start, status, phone } = createHarness();
    const item = status({ bytes: 'complete' });
    const truncatedSource = status({ bytes: 'comp' });
    const library = await start((call, proceed, [, stagedPath]) =>
      call === 'files.copyIn'
        ? phone.ports.files.copyIn(truncatedSource.uri, stagedPath)
        : proceed(),
    );
    expect(await save(library, [item])).toEqual(['still-writing']);
    expect(phone.gallery()).toEqual([]);
  });

  test('stop at the first that does not fit', async () => {
    const { start, status, calls } = createHarness();
    const items = ['ten bytes.', 'ten bytes!', '1'].map((bytes) => status({ bytes }));
    const library = await start(async (call, proceed) =>
      call === 'files.freeBytes' ? SPARE_BYTES + 15 : proceed(),
    );
    expect(await save(library, items)).toEqual(['saved', 'no-space', 'no-space']);
    expect(calls.filter((call) => call === 'files.copyIn')).toHaveLength(1);
  });

  test('are not added twice while the gallery cannot say whether the first add worked', async () => {
    const { start, status, phone } = createHarness();
    let broken = false;
    const library = await start(
      following('gallery.add', () => {
        broken = true;
        throw new Error('no answer');
      }),
      failing((call) => broken && call === 'gallery.list'),
    );
    const item = status();
    expect(await save(library, [item, item])).toEqual(['unknown', 'unknown']);
    broken = false;
    expect(await save(library, [item])).toEqual(['duplicate']);
    expect(phone.gallery()).toHaveLength(1);
  });
});

describe('downloads', () => {
  test('of one name and size are duplicates only if their bytes match', async () => {
    const { start, download, files, calls } = createHarness();
    const library = await start();
    const results = [];
    for (const bytes of ['one', 'two', 'one', 'two', 'six']) {
      results.push((await library.saveDownload(await download('a.jpg', bytes))).result);
    }
    expect(results).toEqual(['saved', 'saved', 'duplicate', 'duplicate', 'saved']);
    expect(files()).toEqual({ 'a.jpg': 'one', 'a (2).jpg': 'two', 'a (3).jpg': 'six' });
    expect(calls).not.toContain('files.copyIn');
  });

  test('clash whatever their case or Unicode form', async () => {
    const { start, download } = createHarness();
    const library = await start();
    await library.saveDownload(await download('CAFE\u0301.JPG', 'one'));
    await library.saveDownload(await download('café.jpg', 'other'));
    expect(namesIn(library)).toEqual(['CAFE\u0301.JPG', 'café (2).jpg']);
  });

  test.each([
    [50 * 1024 ** 2 - 1, 'failed'],
    [50 * 1024 ** 2, 'saved'],
  ])('that would leave %d bytes free end as %s', async (remainingBytes, expectedResult) => {
    const { start, download, phone } = createHarness();
    const library = await start();
    const finishedDownload = await download('a.mp4', 'video');
    phone.controls.setFreeBytes('video'.length + remainingBytes);
    expect((await library.saveDownload(finishedDownload)).result).toBe(expectedResult);
  });

  test('keep their bytes when there is no room for the copy', async () => {
    const { start, download, phone, files } = createHarness();
    const library = await start();
    const finished = await download('a.mp4', 'video');
    phone.controls.setFreeBytes(SPARE_BYTES + 4);
    expect(await library.saveDownload(finished)).toEqual({ result: 'failed', reason: 'no-space' });
    phone.controls.setFreeBytes(null);
    await library.saveDownload(finished);
    expect(files()).toEqual({ 'a.mp4': 'video' });
  });
});
