import { describe, expect, it } from 'vitest';
import { DAY_MS } from '@/constants/limits';
import { failing, intercept } from '../../support/faults';
import { createRig, MIDWAY, until, type Rig } from './rig';

async function withOneOfEach(rig: Rig) {
  const done = await rig.download({}, '/done.mp4?secret-done');
  await rig.ending(done.id);
  const cancelled = await rig.downloadHalf({}, '/cancelled.mp4?secret-cancelled');
  rig.downloads.cancel(cancelled.id);
  const failed = await rig.pauseAtHalf({}, '/failed.mp4?secret-failed');
  failed.file.change({ status: 410 });
  rig.downloads.resume(failed.id);
  await rig.ending(failed.id);
  const paused = await rig.pauseAtHalf({}, '/paused.mp4?secret-paused');
  return { failed: failed.id, paused: paused.id };
}

const states = (rig: Rig) => rig.jobs().map((job) => job.state);
const storedLinks = async (rig: Rig) => (await rig.storedText()).match(/(?<=secret-)\w+/g) ?? [];

describe('ended jobs', () => {
  it('keep a link only while it can be tried again', async () => {
    const rig = await createRig();
    await withOneOfEach(rig);
    expect(await storedLinks(rig)).toEqual(['failed', 'paused']);
  });

  it('go with Clear, except failed ones and their bytes', async () => {
    const rig = await createRig();
    const { failed } = await withOneOfEach(rig);
    await rig.downloads.clearFinished();
    expect(states(rig)).toEqual(['failed', 'paused']);
    await rig.restart();
    expect(states(rig)).toEqual(['failed', 'paused']);
    expect(await rig.heldBytes(failed)).toBe(MIDWAY);
    expect(rig.phone.galleryNames()).toEqual(['done.mp4']);
  });

  it('all go once they are old enough, with no screen open', async () => {
    const rig = await createRig();
    const { paused } = await withOneOfEach(rig);
    await rig.relaunch();
    await rig.downloads.removeEndedBefore(rig.clock.now());
    expect(states(rig)).toHaveLength(4);

    await rig.downloads.removeEndedBefore(rig.clock.now() + DAY_MS);
    expect(states(rig)).toEqual(['paused']);
    expect(await storedLinks(rig)).toEqual(['paused']);
    expect(await rig.partFolders()).toEqual([paused]);
    expect(rig.phone.galleryNames()).toEqual(['done.mp4']);
  });

  it('that cannot be erased say so, and go with the next write', async () => {
    let broken = false;
    const rig = await createRig((ports) =>
      intercept(
        ports,
        failing((call) => broken && call === 'keyValue.setMany'),
      ),
    );
    await withOneOfEach(rig);
    broken = true;
    await expect(rig.downloads.removeEndedBefore(Infinity)).rejects.toThrow();
    broken = false;
    await rig.downloads.removeEndedBefore(Infinity);
    expect(await storedLinks(rig)).toEqual(['paused']);
  });
});

describe('a damaged job record', () => {
  it.each(['clearFinished', 'removeEndedBefore'] as const)(
    'loses its link to %s',
    async (erase) => {
      const rig = await createRig();
      await rig.pauseAtHalf({}, '/clip.mp4?secret-damaged');
      const { keyValue } = rig.phone.ports;
      await keyValue.setMany([['jobs/0', (await keyValue.get('jobs/0'))!.slice(0, -9)]]);
      await rig.restart();
      await until(async () => expect(await rig.partFolders()).toEqual([]));
      await rig.expectSaved((await rig.download()).id);
      expect(await storedLinks(rig)).toEqual(['damaged']);

      await rig.downloads[erase](0);
      expect(await storedLinks(rig)).toEqual([]);
    },
  );
});
