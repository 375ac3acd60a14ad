import fs from 'node:fs';
import { describe, expect, it, vi } from 'vitest';
import { DAY_MS, HOUR_MS } from '@/constants/limits';
import { BUSINESS_FOLDER } from '../../support/phone';
import { createRig, type Rig } from './rig';

const POLL_OPTIONS = { timeout: 30_000 };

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

it('saves every granted directory as soon as it is enabled, with one summary', async () => {
  const rig = await createRig();
  rig.phone.addStatus({ name: 'a.jpg' });
  rig.phone.addStatus({ name: 'b.mp4', folder: BUSINESS_FOLDER });
  await rig.grant();
  await rig.grant(BUSINESS_FOLDER, 'business');
  expect(rig.phone.gallery()).toEqual([]);
  const summaries: number[] = [];
  rig.statuses.store.subscribe(({ autosaved }) => summaries.push(autosaved));

  await rig.settings.update({ autosave: true });
  await expect.poll(() => summaries, POLL_OPTIONS).toEqual([2]);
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

it('clears autosaveProblem when it is disabled', async () => {
  const rig = await autosaving();
  rig.phone.addStatus();
  rig.phone.controls.setFreeBytes(1000);
  await rig.settle();

  await rig.settings.update({ autosave: false });
  await expect.poll(() => rig.state().autosaveProblem, POLL_OPTIONS).toBeNull();
});

describe('a batch in progress', () => {
  /** Suspends autosave in the copy of first.jpg, with second.jpg still queued. */
  async function startSuspendedBatch() {
    const rig = await autosaving();
    rig.phone.addStatus({ name: 'first.jpg', ageMs: 2 * HOUR_MS });
    const queuedStatus = rig.phone.addStatus({ name: 'second.jpg' });
    const copy = holdNextCopy(rig);
    const batch = rig.settle();
    await copy.reached;
    async function finishBatch() {
      copy.release();
      await batch;
    }
    return { rig, queuedStatus, finishBatch };
  }

  it('stops when autosave is disabled', async () => {
    const { rig, finishBatch } = await startSuspendedBatch();
    await rig.settings.update({ autosave: false });
    await finishBatch();
    expect(rig.phone.galleryNames()).toEqual(['first.jpg']);
  });

  it('stops reading a directory whose account is removed', async () => {
    const { rig, finishBatch } = await startSuspendedBatch();
    await rig.statuses.forget(rig.chosen().folders[0]);
    await finishBatch();
    expect(rig.phone.galleryNames()).toEqual(['first.jpg']);
  });

  it('postpones a queued file that has grown since the scan by five seconds', async () => {
    const { rig, queuedStatus, finishBatch } = await startSuspendedBatch();
    rig.grow(queuedStatus);
    await finishBatch();
    expect(rig.phone.galleryNames()).toEqual(['first.jpg']);

    const completeBytes = rig.grow(queuedStatus);
    await rig.clock.advance(5000);
    await expect.poll(rig.galleryBytes, POLL_OPTIONS).toContainEqual(completeBytes);
  });
});

describe('a file that may still be written', () => {
  it('waits until it has rested five seconds, and is then picked up by a timer', async () => {
    const rig = await autosaving();
    const video = rig.phone.addStatus({ kind: 'video', ageMs: 1000 });
    await rig.settle();
    expect(rig.clock.pending()).toEqual([4000]);

    await rig.clock.advance(3000);
    const completeBytes = rig.grow(video);
    await rig.clock.advance(1000);
    await expect.poll(rig.clock.pending, POLL_OPTIONS).toEqual([4000]);
    expect(rig.phone.gallery()).toEqual([]);

    await rig.clock.advance(4000);
    await expect.poll(() => rig.state().autosaved, POLL_OPTIONS).toBe(1);
    expect(rig.galleryBytes()).toEqual([completeBytes]);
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
    await expect.poll(rig.phone.galleryNames, POLL_OPTIONS).toEqual(['a.jpg']);
  });

  it('is retried automatically after growing during the copy', async () => {
    const rig = await autosaving();
    const video = rig.phone.addStatus({ kind: 'video' });
    rig.growDuringNextCopy(video);
    await rig.settle();
    expect(rig.phone.gallery()).toEqual([]);

    await rig.clock.advance(5000);
    await expect.poll(rig.galleryBytes, POLL_OPTIONS).toEqual([fs.readFileSync(video.path)]);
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
