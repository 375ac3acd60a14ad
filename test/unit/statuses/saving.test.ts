import fs from 'node:fs';
import { expect, it, vi } from 'vitest';
import { HOUR_MS } from '@/constants/limits';
import { createRig } from './rig';

it('saves byte for byte with progress, and only once', async () => {
  const rig = await createRig();
  const photo = rig.phone.addStatus();
  const video = rig.phone.addStatus({ kind: 'video' });
  await rig.grant();
  const onProgress = vi.fn();

  const first = await rig.statuses.save(rig.shown(), onProgress);
  expect(first).toEqual({ saved: 2, duplicates: 0, failures: [] });
  expect(onProgress.mock.calls.map((call) => call.join('/'))).toEqual(['0/2', '1/2', '2/2']);
  expect(await rig.statuses.save(rig.shown())).toEqual({ saved: 0, duplicates: 2, failures: [] });
  expect(rig.phone.gallery()).toMatchObject([
    { folder: 'Pictures/Amberkeep', name: photo.name, bytes: photo.bytes },
    { folder: 'Movies/Amberkeep', name: video.name, bytes: video.bytes },
  ]);
});

it('reports a double tap once', async () => {
  const rig = await createRig();
  rig.phone.addStatus();
  await rig.grant();
  const onProgress = vi.fn();

  const taps = [rig.statuses.save(rig.shown()), rig.statuses.save(rig.shown(), onProgress)];
  expect(await Promise.all(taps)).toEqual([
    { saved: 1, duplicates: 0, failures: [] },
    { saved: 0, duplicates: 0, failures: [] },
  ]);
  expect(onProgress).not.toHaveBeenCalled();
});

it('saves the rest when one expires in the middle of a batch, and counts both', async () => {
  const rig = await createRig();
  const [, middle] = ['a.jpg', 'b.jpg', 'c.jpg'].map((name) => rig.phone.addStatus({ name }));
  await rig.grant();

  const summary = await rig.statuses.save(rig.shown(), (done) => {
    if (done === 1) fs.rmSync(middle.path);
  });
  expect(summary).toEqual({ saved: 2, duplicates: 0, failures: ['expired'] });
  expect(rig.phone.galleryNames()).toEqual(['a.jpg', 'c.jpg']);
  expect(rig.shownNames()).toEqual(['a.jpg', 'c.jpg']);
});

it('saves the whole of a file that grew after the scan, and marks it saved', async () => {
  const rig = await createRig();
  const video = rig.phone.addStatus({ kind: 'video' });
  await rig.grant();
  const whole = rig.grow(video);

  await rig.statuses.save(rig.shown());
  expect(rig.galleryBytes()).toEqual([whole]);
  expect(rig.library.isSaved(rig.shown()[0].originHash)).toBe(true);
});

it('keeps a file that grows during the copy out of the gallery', async () => {
  const rig = await createRig();
  const video = rig.phone.addStatus({ kind: 'video' });
  await rig.grant();
  rig.growDuringNextCopy(video);

  expect((await rig.statuses.save(rig.shown())).failures).toEqual(['still-writing']);
  expect(rig.phone.gallery()).toEqual([]);
});

it('replaces a short copy once its source has grown, and saves nothing else', async () => {
  const rig = await createRig();
  const stalled = rig.phone.addStatus({ name: 'stalled.mp4' });
  rig.phone.addStatus({ ageMs: 2 * HOUR_MS });
  await rig.grant();
  await rig.statuses.save([rig.shown()[0]]);

  const whole = rig.grow(stalled);
  rig.clock.jump(HOUR_MS);
  await rig.settle();
  expect(rig.phone.gallery()).toMatchObject([{ name: 'stalled.mp4', bytes: whole }]);
  expect(rig.records()).toHaveLength(1);
  expect(rig.state().autosaved).toBe(0);
});

it('replaces a short copy whose source grew while the app was closed', async () => {
  const rig = await createRig();
  const stalled = rig.phone.addStatus({ kind: 'video' });
  await rig.grant();
  await rig.statuses.save(rig.shown());

  const whole = rig.grow(stalled);
  rig.clock.jump(HOUR_MS);
  await rig.restart();
  await rig.settle();
  expect(rig.galleryBytes()).toEqual([whole]);
});

it('replaces a truncated copy that was adopted with the source `web`', async () => {
  const rig = await createRig();
  const status = rig.phone.addStatus({ name: 'not-hexadecimal.mp4' });
  rig.phone.addToGallery({ name: status.name, bytes: status.bytes.subarray(0, 100) });
  await rig.library.reconcile();

  await rig.grant();

  expect(rig.galleryBytes()).toEqual([status.bytes]);
});

it('cancels a queued repair when its account is removed', async () => {
  const rig = await createRig();
  const video = rig.phone.addStatus({ kind: 'video' });
  await rig.grant();
  await rig.statuses.save(rig.shown());
  rig.grow(video);
  rig.clock.jump(HOUR_MS);
  await rig.restart();
  await rig.statuses.scan();

  // The repair is queued behind the library's load, which starts by listing the keys.
  const { keyValue } = rig.phone.ports;
  const listKeys = keyValue.keys;
  vi.spyOn(keyValue, 'keys').mockImplementationOnce(async () => {
    await rig.statuses.forget(rig.chosen().folders[0]);
    return listKeys();
  });
  await rig.statuses.runAutosave();
  expect(rig.galleryBytes()).toEqual([video.bytes]);
});
