import { expect, it } from 'vitest';
import { KIB, MIB } from '@/constants/limits';
import { intercept } from '../../support/faults';
import { createRig, MIDWAY, SIZE, until, type Rig } from './rig';

const ENDLESS = { padTo: 500 * MIB, bytesPerSecond: 200 * KIB };

async function moreArrives(rig: Rig, id: string) {
  const before = rig.job(id).doneBytes;
  await until(() => expect(rig.job(id).doneBytes).toBeGreaterThan(before));
}

it('changes only its own job, so that other rows are not redrawn', async () => {
  const rig = await createRig();
  const other = await rig.pauseAtHalf({}, '/other.mp4');
  const { id } = await rig.download(ENDLESS);
  const before = rig.downloads.store.getState();
  await moreArrives(rig, id);
  await rig.clock.advance(2000);

  const after = rig.downloads.store.getState();
  expect(after.order).toBe(before.order);
  expect(after.jobs[other.id]).toBe(before.jobs[other.id]);
});

it('is stored once every 2 seconds', async () => {
  const writeTimes: number[] = [];
  const rig = await createRig((ports) =>
    intercept(ports, (call, proceed) => {
      if (call === 'keyValue.setMany') writeTimes.push(ports.clock.now());
      return proceed();
    }),
  );
  const { id } = await rig.download(ENDLESS);
  await moreArrives(rig, id);
  const start = rig.clock.now();
  writeTimes.length = 0;
  for (let step = 0; step < 13; step += 1) {
    await rig.clock.advance(500);
    await moreArrives(rig, id);
  }
  expect(writeTimes.map((time) => time - start)).toEqual([2000, 4000, 6000]);
});

it('shows every byte of a burst that is followed by a stall', async () => {
  const rig = await createRig();
  const { id } = await rig.downloadHalf();
  await rig.clock.advance(250);
  await rig.reaches(id, { state: 'running', doneBytes: MIDWAY, totalBytes: SIZE });
});

it('gives a speed that falls to zero in a stall, and goes with the run', async () => {
  const rig = await createRig();
  const { id } = await rig.downloadHalf();
  const speed = () => rig.downloads.store.getState().speeds[id];
  expect(speed()).toBeUndefined();

  await rig.clock.advance(2000);
  expect(speed()).toBe(MIDWAY / 2);
  await rig.clock.advance(5000);
  expect(speed()).toBe(0);

  rig.downloads.pause(id);
  await rig.idle();
  expect(speed()).toBeUndefined();
});

it('claims no total for a file of unknown size until all of it is in', async () => {
  const rig = await createRig();
  const { id } = await rig.download({ noLength: true });
  const totals = new Set<number | null>();
  rig.downloads.store.subscribe(() => rig.job(id).fetched || totals.add(rig.job(id).totalBytes));
  await rig.expectSaved(id);
  expect([...totals]).toEqual([null]);
  expect(rig.job(id).totalBytes).toBe(SIZE);
});
