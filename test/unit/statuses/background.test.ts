import { expect, it, vi } from 'vitest';
import { HOUR_MS } from '@/constants/limits';
import type { Settings } from '@/models/settings';
import { BUSINESS_FOLDER } from '../../support/phone';
import { createRig } from './rig';

/** Two granted folders that filled up while the app was closed. */
async function closedApp(settings: Partial<Settings> = {}) {
  const rig = await createRig({ autosave: true, backgroundAutosave: true, ...settings });
  await rig.grant(BUSINESS_FOLDER, 'business');
  await rig.grant();
  rig.phone.addStatus({ name: 'a.jpg' });
  rig.phone.addStatus({ name: 'b.mp4' });
  rig.phone.addStatus({ name: 'c.jpg', folder: BUSINESS_FOLDER });
  rig.phone.controls.setForeground(false);
  await rig.restart();
  return rig;
}

it.each([
  ['both', ['a.jpg', 'b.mp4', 'c.jpg']],
  ['image', ['a.jpg', 'c.jpg']],
  ['video', ['b.mp4']],
] as const)('saves %s from every folder, and notes when', async (backgroundKinds, names) => {
  const rig = await closedApp({ backgroundKinds });
  await rig.statuses.saveInBackground();
  expect(rig.phone.galleryNames()).toEqual(names);

  await rig.restart();
  expect(rig.chosen().backgroundRanAt).toBe(rig.clock.now());
});

it.each(['autosave', 'backgroundAutosave'])('reads nothing while %s is off', async (setting) => {
  const rig = await closedApp({ [setting]: false });
  const list = vi.spyOn(rig.phone.ports.statusFolders, 'list');
  await rig.statuses.saveInBackground();
  expect(list).not.toHaveBeenCalled();
  expect(rig.chosen().backgroundRanAt).toBeNull();
});

it('leaves a young file for the next run, with no timer', async () => {
  const rig = await closedApp();
  rig.phone.addStatus({ name: 'young.jpg', ageMs: 0 });
  await rig.statuses.saveInBackground();
  expect(rig.phone.galleryNames()).not.toContain('young.jpg');
  expect(rig.clock.pending()).toEqual([]);
});

it('makes one copy of each beside a save on screen', async () => {
  const rig = await closedApp();
  await rig.statuses.scan();
  await Promise.all([
    rig.statuses.saveInBackground(),
    rig.statuses.save(rig.shown()),
    rig.settle(),
  ]);
  expect(rig.phone.galleryNames()).toEqual(['a.jpg', 'b.mp4', 'c.jpg']);
});

it('replaces a truncated copy whose source resumed long after the last scan', async () => {
  const rig = await createRig({ autosave: true, backgroundAutosave: true });
  const video = rig.phone.addStatus({ kind: 'video' });
  await rig.grant();
  rig.clock.jump(HOUR_MS);
  await rig.settle();

  rig.phone.controls.setForeground(false);
  const completeBytes = rig.grow(video);
  rig.clock.jump(HOUR_MS);
  await rig.statuses.saveInBackground();
  expect(rig.galleryBytes()).toEqual([completeBytes]);
});
