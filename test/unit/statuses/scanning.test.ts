import fs from 'node:fs';
import { expect, it, vi } from 'vitest';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@/constants/limits';
import { PortError } from '@/ports';
import { STANDARD_FOLDER } from '../../support/phone';
import { createRig, type Rig } from './rig';

function countCalls({ phone }: Rig) {
  const spies = (['list', 'size', 'modifiedAt'] as const).map(
    (name) => [name, vi.spyOn(phone.ports.statusFolders, name)] as const,
  );
  return () => Object.fromEntries(spies.map(([name, spy]) => [name, spy.mock.calls.length]));
}

it('lists each format under its kind, newest first', async () => {
  const rig = await createRig();
  const images = ['e.JPG', 'a.jpeg', 'd.png', 'b.webp', 'c.gif'];
  const videos = ['h.mp4', 'f.3gp', 'g.mov'];
  [...images, ...videos].forEach((name, place) =>
    rig.phone.addStatus({ name, ageMs: (place + 1) * HOUR_MS }),
  );
  await rig.grant();

  expect(rig.listing().items.map(({ name, kind }) => [name, kind])).toEqual([
    ...images.map((name) => [name, 'image']),
    ...videos.map((name) => [name, 'video']),
  ]);
});

it('leaves out audio, temporary, hidden and empty files, and subfolders', async () => {
  const rig = await createRig();
  for (const name of ['kept.jpg', 'voice.opus', 'half.jpg.tmp', '.pending-1-a.jpg', 'jpg']) {
    rig.phone.addStatus({ name });
  }
  rig.phone.addStatus({ name: 'empty.jpg', bytes: '' });
  rig.phone.addFile(`${STANDARD_FOLDER}/nested`);
  rig.phone.makeFolder(`${STANDARD_FOLDER}/folder.jpg`);
  await rig.grant();

  expect(rig.shownNames()).toEqual(['kept.jpg']);
});

it('rescans 500 unchanged statuses with one listing and no change to the store', async () => {
  const rig = await createRig();
  for (let count = 0; count < 500; count++) rig.phone.addStatus();
  await rig.grant();
  const before = rig.state();
  const calls = countCalls(rig);

  await rig.settle();
  expect(calls()).toEqual({ list: 1, size: 0, modifiedAt: 0 });
  expect(rig.state()).toBe(before);
  expect(rig.listing().items).toHaveLength(500);
});

it('reads only a new file, and keeps the identity of the others', async () => {
  const rig = await createRig();
  rig.phone.addStatus({ name: 'stays.jpg', ageMs: 2 * HOUR_MS });
  const expiring = rig.phone.addStatus({ ageMs: 3 * HOUR_MS });
  await rig.grant();
  const [staying] = rig.listing().items;
  const calls = countCalls(rig);

  fs.rmSync(expiring.path);
  rig.phone.addStatus({ name: 'new.jpg' });
  await rig.statuses.scan();
  expect(calls()).toEqual({ list: 1, size: 1, modifiedAt: 1 });
  expect(rig.shownNames()).toEqual(['new.jpg', 'stays.jpg']);
  expect(rig.listing().items[1]).toBe(staying);
});

it('reports the progress of a first scan, and leaves the library unloaded', async () => {
  const rig = await createRig({ autosave: true });
  await rig.grant();
  for (let count = 0; count < 50; count++) rig.phone.addStatus();
  await rig.restart();
  const seen = new Set();
  rig.statuses.store.subscribe(({ scanning }) => seen.add(scanning));

  await rig.statuses.scan();
  expect([...seen]).toEqual([...[0, 20, 40].map((done) => ({ done, total: 50 })), null]);
  expect(rig.library.store.getState().loaded).toBe(false);
});

it('notices an empty file filling and a recent file growing', async () => {
  const rig = await createRig();
  const empty = rig.phone.addStatus({ name: 'a.jpg', bytes: '' });
  const recent = rig.phone.addStatus({ name: 'b.mp4', ageMs: MINUTE_MS });
  await rig.grant();

  rig.clock.jump(HOUR_MS);
  const sizes = [rig.grow(empty).length, rig.grow(recent).length];
  await rig.statuses.scan();
  expect(rig.shown().map(({ size }) => size)).toEqual(sizes);
});

it('stops reading a file once it has been seen at rest', async () => {
  const rig = await createRig();
  rig.phone.addStatus({ ageMs: MINUTE_MS });
  rig.phone.addStatus({ ageMs: -1000 * HOUR_MS });
  await rig.grant();
  rig.clock.jump(HOUR_MS);
  await rig.settle();

  const calls = countCalls(rig);
  await rig.settle();
  expect(calls()).toEqual({ list: 1, size: 0, modifiedAt: 0 });
});

it('lists the rest when one file cannot be read, and that one next time', async () => {
  const rig = await createRig();
  await rig.grant();
  rig.phone.addStatus();
  rig.phone.addStatus();
  vi.spyOn(rig.phone.ports.statusFolders, 'size').mockRejectedValueOnce(new PortError('unknown'));

  await rig.statuses.scan();
  expect(rig.shown()).toHaveLength(1);
  await rig.statuses.scan();
  expect(rig.shown()).toHaveLength(2);
});

it('keeps the grid through a passing failure to list', async () => {
  const rig = await createRig();
  rig.phone.addStatus({ name: 'a.jpg' });
  await rig.grant();
  vi.spyOn(rig.phone.ports.statusFolders, 'list').mockRejectedValueOnce(new PortError('unknown'));

  await rig.statuses.scan();
  expect(rig.listing()).toMatchObject({ access: 'failed', items: [{ name: 'a.jpg' }] });
  await rig.statuses.scan();
  expect(rig.listing().access).toBe('open');
});

it('joins overlapping refreshes without losing a later change', async () => {
  const rig = await createRig();
  await rig.grant();
  const { statusFolders } = rig.phone.ports;
  const realList = statusFolders.list;
  let later: Promise<void>[] = [];
  const list = vi.spyOn(statusFolders, 'list').mockImplementationOnce(async (uri) => {
    const children = await realList(uri);
    rig.phone.addStatus({ name: 'late.jpg' });
    later = [rig.statuses.refresh(), rig.statuses.refresh(), rig.statuses.refresh()];
    return children;
  });

  await rig.statuses.refresh();
  await Promise.all(later);
  expect(rig.shownNames()).toEqual(['late.jpg']);
  expect(list).toHaveBeenCalledTimes(2);
});

it('reads a saved file again after the clock is set back', async () => {
  const rig = await createRig();
  const video = rig.phone.addStatus({ kind: 'video' });
  await rig.grant();
  rig.clock.jump(-DAY_MS);
  await rig.statuses.save(rig.shown());

  const completeBytes = rig.grow(video);
  await rig.statuses.scan();
  expect(rig.shown()[0].size).toBe(completeBytes.length);
});

it('returns to one listing per rescan after a status expires during autosave', async () => {
  const rig = await createRig({ autosave: true });
  rig.phone.addStatus();
  await rig.grant();
  await rig.restart();
  const expiringStatus = rig.phone.addStatus();
  await rig.statuses.scan();
  fs.rmSync(expiringStatus.path);
  await rig.statuses.runAutosave();
  await rig.settle();

  const getCallCounts = countCalls(rig);
  await rig.settle();
  expect(getCallCounts()).toEqual({ list: 1, size: 0, modifiedAt: 0 });
});
