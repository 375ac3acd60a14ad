import fs from 'node:fs';
import path from 'node:path';
import { expect, test } from 'vitest';
import { DAY_MS } from '@/constants/limits';
import { failing } from '../../support/faults';
import { createHarness, namesIn, save, saved, shown } from './harness';

async function withAFavourite() {
  const harness = createHarness();
  const library = await harness.start();
  const item = harness.status();
  const { id } = await saved(library, item);
  await library.setFavourite([id], true);
  const media = library.find(id)!;
  const file = harness.pathOf(media);
  const beside = (name: string) => path.join(path.dirname(file), name);
  return { ...harness, library, item, media, file, beside, bin: beside('.trashed') };
}

test('with nothing changed, reconciling is one query and no write', async () => {
  const { library, calls } = await withAFavourite();
  const [list, totals] = [shown(library), library.totals()];
  calls.length = 0;
  await Promise.all([library.reconcile(), library.reconcile()]);
  expect(calls).toEqual(['gallery.list']);
  expect(shown(library)).toBe(list);
  expect(library.totals()).toBe(totals);
});

test('a file in the bin is hidden, and comes back as it was', async () => {
  const { library, item, media, file, bin, start } = await withAFavourite();
  fs.renameSync(file, bin);
  await library.reconcile();
  expect(shown(library)).toEqual([]);
  expect(library.find(media.id)).toBeUndefined();
  expect(library.isSaved(item.originHash)).toBe(false);
  expect(library.totals().all).toEqual({ count: 0, bytes: 0 });

  fs.renameSync(bin, file);
  expect(shown(await start())).toEqual([media]);
});

test('a file restored beside its second save keeps its own record', async () => {
  const { library, item, media, file, bin, beside, expectAgreement } = await withAFavourite();
  fs.renameSync(file, bin);
  await saved(library, item);
  fs.renameSync(bin, beside('restored.jpg'));
  await library.reconcile();
  expect(library.find(media.id)).toMatchObject({ displayName: 'restored.jpg', favourite: true });
  await expectAgreement(library);
});

test('a hidden record is dropped once no bin could still hold its file', async () => {
  const { library, file, clock, storedRecords } = await withAFavourite();
  fs.rmSync(file);
  const counts = [];
  for (const days of [0, 89, 2]) {
    clock.jump(days * DAY_MS);
    await library.reconcile();
    counts.push((await storedRecords('media')).length);
  }
  expect(counts).toEqual([1, 1, 0]);
});

test('a file renamed in the Gallery keeps its record and stays saved', async () => {
  const { library, item, media, file, beside } = await withAFavourite();
  fs.renameSync(file, beside('trip.jpg'));
  await library.reconcile();
  expect(shown(library)).toEqual([{ ...media, displayName: 'trip.jpg', originName: item.name }]);
  expect(await save(library, [item])).toEqual(['duplicate']);
});

test('a file edited in the Gallery is measured again, and is not taken for a short copy', async () => {
  const { library, item, media, file, files } = await withAFavourite();
  fs.writeFileSync(file, 'cropped');
  const later = new Date(media.fileModifiedAt! + DAY_MS);
  fs.utimesSync(file, later, later);
  await library.reconcile();
  await save(library, [item], 'automatic');
  expect(shown(library)).toMatchObject([{ id: media.id, sizeBytes: 7 }]);
  expect(files()).toEqual({ [item.name]: 'cropped' });
});

test.each(['gallery.list', 'gallery.size'])('nothing changes when %s fails', async (broken) => {
  const { media, file, beside, start, storedRecords } = await withAFavourite();
  fs.renameSync(file, beside('trip.jpg'));
  expect(shown(await start(failing((call) => call === broken)))).toEqual([media]);
  expect(await storedRecords('media')).toEqual([media]);
});

test('with every record lost, the Library is rebuilt from the files', async () => {
  const { phone, item, start } = await withAFavourite();
  const video = phone.addToGallery({ name: 'trip.mp4' });
  const createdAt = Math.floor(video.modifiedAt / 1000) * 1000;
  const { keyValue } = phone.ports;
  await keyValue.removeMany(await keyValue.keys());

  const library = await start();
  expect(shown(library)).toMatchObject([
    { displayName: item.name, source: 'messaging', originHash: item.originHash },
    { source: 'web', kind: 'video', mime: 'video/mp4', createdAt },
  ]);
  expect(shown(await start())).toEqual(shown(library));
  expect(namesIn(library)).toEqual(phone.galleryNames());
});

test.each([
  [`${'aB3'.repeat(10)}f0.jpg`, 'messaging'],
  [`${'a'.repeat(31)}.jpg`, 'web'],
  [`${'a'.repeat(33)}.jpg`, 'web'],
  [`${'g'.repeat(32)}.jpg`, 'web'],
])('%s is adopted with the source %s', async (name, expectedSource) => {
  const { phone, start } = createHarness();
  phone.addToGallery({ name });
  expect(shown(await start())).toMatchObject([{ source: expectedSource }]);
});
