import fs from 'node:fs';
import { describe, expect, it, vi } from 'vitest';
import { DAY_MS, HOUR_MS } from '@/constants/limits';
import { BUSINESS_FOLDER, STANDARD_FOLDER } from '../../support/phone';
import { createRig, type Rig } from './rig';

const PATIENT = { timeout: 30_000 };

async function autosaving(): Promise<Rig> {
  const rig = await createRig({ autosave: true });
  await rig.grant();
  return rig;
}

/** Holds the next copy back until `release` is called. */
function holdNextCopy({ phone }: Rig) {
  const { copyIn } = phone.ports.files;
  let release = () => {};
  const reached = new Promise<void>((onReached) => {
    vi.spyOn(phone.ports.files, 'copyIn').mockImplementationOnce(async (...copy) => {
      await new Promise<void>((resolve) => {
        release = resolve;
        onReached();
      });
      await copyIn(...copy);
    });
  });
  return { reached, release: () => release() };
}

it('saves every granted folder as soon as it is switched on, with one summary', async () => {
  const rig = await createRig();
  rig.phone.addStatus({ name: 'a.jpg' });
  rig.phone.addStatus({ name: 'b.mp4', folder: BUSINESS_FOLDER });
  await rig.grant();
  await rig.grant(BUSINESS_FOLDER, 'business');
  expect(rig.phone.gallery()).toEqual([]);
  const summaries: number[] = [];
  rig.statuses.store.subscribe(({ autosaved }) => summaries.push(autosaved));

  await rig.settings.update({ autosave: true });
  await expect.poll(() => summaries, PATIENT).toEqual([2]);
  expect(rig.phone.galleryNames()).toEqual(['a.jpg', 'b.mp4']);

  rig.statuses.acknowledgeAutosave();
  await rig.settle();
  expect(summaries).toEqual([2, 0]);
});

it('fills the grid before it saves, and makes one copy when Save is tapped meanwhile', async () => {
  const rig = await autosaving();
  rig.phone.addStatus({ name: 'a.jpg' });
  rig.phone.addStatus({ name: 'b.jpg' });
  const copy = holdNextCopy(rig);

  await rig.statuses.refresh();
  await copy.reached;
  expect(rig.shownNames()).toEqual(['a.jpg', 'b.jpg']);
  const tapped = rig.statuses.save(rig.shown());
  copy.release();

  expect((await tapped).failures).toEqual([]);
  await rig.settle();
  expect(rig.phone.galleryNames()).toEqual(['a.jpg', 'b.jpg']);
});

it('stops with a lasting problem when space runs out, until there is room', async () => {
  const rig = await autosaving();
  rig.phone.addStatus({ name: 'a.jpg' });
  rig.phone.controls.setFreeBytes(1000);
  await rig.settle();
  await rig.settle();
  expect(rig.state()).toMatchObject({ autosaved: 0, autosaveProblem: 'no-space' });

  rig.phone.controls.setFreeBytes(null);
  await rig.settle();
  expect(rig.state()).toMatchObject({ autosaved: 1, autosaveProblem: null });
});

it('drops its problem when it is switched off', async () => {
  const rig = await autosaving();
  rig.phone.addStatus();
  rig.phone.controls.setFreeBytes(1000);
  await rig.settle();

  await rig.settings.update({ autosave: false });
  await expect.poll(() => rig.state().autosaveProblem, PATIENT).toBeNull();
});

describe('a file that may still be written', () => {
  it('waits until it has rested five seconds, and is then picked up by a timer', async () => {
    const rig = await autosaving();
    const video = rig.phone.addStatus({ kind: 'video', ageMs: 1000 });
    await rig.settle();
    expect(rig.clock.pending()).toEqual([4000]);

    await rig.clock.advance(3000);
    const whole = rig.grow(video);
    await rig.clock.advance(1000);
    await expect.poll(rig.clock.pending, PATIENT).toEqual([4000]);
    expect(rig.phone.gallery()).toEqual([]);

    await rig.clock.advance(4000);
    await expect.poll(() => rig.state().autosaved, PATIENT).toBe(1);
    expect(rig.galleryBytes()).toEqual([whole]);
    await rig.settle();
    expect(rig.clock.pending()).toEqual([]);
  });

  it.each([
    ['its time is in the future', -DAY_MS, 0],
    ['the clock is set back', 0, -DAY_MS],
  ])('waits only five seconds when %s', async (_, ageMs, clockChange) => {
    const rig = await autosaving();
    rig.phone.addStatus({ name: 'a.jpg', ageMs });
    await rig.settle();
    rig.clock.jump(clockChange);
    await rig.settle();
    expect(rig.phone.gallery()).toEqual([]);

    await rig.clock.advance(5000);
    await expect.poll(rig.phone.galleryNames, PATIENT).toEqual(['a.jpg']);
  });

  it('is tried again by itself after growing during the copy', async () => {
    const rig = await autosaving();
    const video = rig.phone.addStatus({ kind: 'video' });
    rig.growDuringNextCopy(video);
    await rig.settle();
    expect(rig.phone.gallery()).toEqual([]);

    await rig.clock.advance(5000);
    await expect.poll(rig.galleryBytes, PATIENT).toEqual([fs.readFileSync(video.path)]);
  });

  it('replaces its short copy when it grows after a stall', async () => {
    const rig = await autosaving();
    const video = rig.phone.addStatus({ name: 'a.mp4' });
    await rig.settle();

    const whole = rig.grow(video);
    rig.clock.jump(HOUR_MS);
    await rig.settle();
    expect(rig.phone.gallery()).toMatchObject([{ name: 'a.mp4', bytes: whole }]);
  });
});

describe('a deleted status', () => {
  async function withOneDeleted() {
    const rig = await autosaving();
    const status = rig.phone.addStatus({ name: 'a.jpg' });
    await rig.settle();
    await rig.library.remove([rig.records()[0].id]);
    return { rig, status };
  }

  it('is left alone, also after a restart, but can be saved by hand', async () => {
    const { rig } = await withOneDeleted();
    await rig.settle();
    await rig.restart();
    await rig.statuses.keepUp();
    await rig.settle();
    expect(rig.phone.gallery()).toEqual([]);

    expect((await rig.statuses.save(rig.shown())).saved).toBe(1);
  });

  it('stays deleted through a lost grant, while another folder lists well', async () => {
    const { rig } = await withOneDeleted();
    await rig.grant(BUSINESS_FOLDER, 'business');
    rig.phone.controls.revoke(STANDARD_FOLDER);
    await rig.settle();
    await rig.grant();
    expect(rig.shownNames()).toEqual(['a.jpg']);
    expect(rig.phone.gallery()).toEqual([]);
  });

  it('stays deleted through a scan that could not read it', async () => {
    const { rig } = await withOneDeleted();
    vi.spyOn(rig.phone.ports.statusFolders, 'size').mockResolvedValueOnce(0);
    await rig.settle();
    expect(rig.shownNames()).toEqual([]);
    await rig.settle();
    expect(rig.phone.gallery()).toEqual([]);
  });

  it('is new again once the folder has stopped listing it', async () => {
    const { rig, status } = await withOneDeleted();
    fs.rmSync(status.path);
    await rig.settle();
    rig.phone.addStatus({ name: status.name, bytes: status.bytes });
    await rig.settle();
    expect(rig.phone.galleryNames()).toEqual(['a.jpg']);
  });

  it('stops counting as saved when deleted in the Gallery, and is left alone', async () => {
    const rig = await autosaving();
    rig.phone.addStatus();
    await rig.settle();
    fs.rmSync(rig.phone.gallery()[0].path);
    await rig.library.reconcile();
    await rig.settle();

    expect(rig.library.isSaved(rig.shown()[0].originHash)).toBe(false);
    expect(rig.phone.gallery()).toEqual([]);
    expect((await rig.statuses.save(rig.shown())).saved).toBe(1);
  });
});
