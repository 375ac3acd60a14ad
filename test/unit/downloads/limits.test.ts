import { describe, expect, it } from 'vitest';
import { GIB, KIB, MAX_DOWNLOAD_BYTES, MIB, SPARE_BYTES } from '@/constants/limits';
import { intercept } from '../../support/faults';
import { createRig, isPlainGet, MIDWAY, SIZE } from './rig';

describe('free space', () => {
  it('must be the size plus 50 MB before the body is asked for', async () => {
    const rig = await createRig();
    rig.phone.controls.setFreeBytes(SIZE + SPARE_BYTES - 1);
    const { id, file } = await rig.download();
    await rig.expectFailed(id, 'no-space');
    expect(file.requests.filter(isPlainGet)).toEqual([]);
  });

  it('is needed again for the copy, and Retry then finishes even offline', async () => {
    const rig = await createRig();
    rig.phone.controls.setFreeBytes(SIZE + SPARE_BYTES);
    const { id } = await rig.download({ ranges: 'none' });
    await rig.expectFailed(id, 'no-space', { keeping: SIZE });

    rig.phone.controls.setFreeBytes(SIZE + SPARE_BYTES);
    rig.phone.controls.setConnection('offline');
    await rig.restart();
    rig.downloads.retry(id);
    await rig.expectSaved(id);
  });

  it('is not needed again for the bytes held', async () => {
    const rig = await createRig();
    const { id } = await rig.pauseAtHalf();
    rig.phone.controls.setFreeBytes(SIZE - MIDWAY + SPARE_BYTES);
    rig.downloads.resume(id);
    await rig.reaches(id, { fetched: true });
  });

  it('does not count what another job has yet to write', async () => {
    const rig = await createRig();
    const first = await rig.downloadHalf({}, '/first.mp4');
    rig.phone.controls.setFreeBytes(SIZE + SPARE_BYTES + KIB);
    const second = await rig.download({}, '/second.mp4');
    await rig.reaches(second.id, { error: 'no-space', doneBytes: 0 });
    expect(rig.phase(first.id)).toBe('running');
  });

  it('is watched while a file of unknown size arrives', async () => {
    const rig = await createRig();
    rig.phone.controls.setFreeBytes(SPARE_BYTES + 2 * MIB);
    const habits = { padTo: GIB, noLength: true, bytesPerSecond: 20 * MIB };
    const { id, file } = await rig.download(habits);
    await rig.expectFailed(id, 'no-space');
    expect(file.bytesSent()).toBeLessThan(SPARE_BYTES);
  });

  it('that runs out midway fails the job at once, keeping its bytes', async () => {
    const rig = await createRig();
    const { id, file } = await rig.downloadHalf();
    rig.phone.controls.setFreeBytes(KIB);
    file.release();
    await rig.expectFailed(id, 'no-space', { keeping: MIDWAY + KIB });

    rig.phone.controls.setFreeBytes(null);
    rig.downloads.retry(id);
    await rig.expectSaved(id);
  });
});

describe('the 2 GB cap', () => {
  it('stops a body that announces more than the check did', async () => {
    const rig = await createRig();
    const { id } = await rig.download({
      when: (request) => isPlainGet(request) && { padTo: MAX_DOWNLOAD_BYTES + 1, holdAt: MIDWAY },
    });
    await rig.expectFailed(id, 'too-large');
  });

  it.each([
    [0, 'done'],
    [1, 'too-large'],
  ])('ends a body of unknown size, %i bytes over, as %s', async (over, ending) => {
    // The count starts near the cap, to spare the disk 2 GB.
    const headStart = MAX_DOWNLOAD_BYTES - SIZE + over;
    const rig = await createRig((ports) => ({
      ...ports,
      transfer: {
        run: ({ onProgress, ...request }) =>
          ports.transfer.run({
            ...request,
            onProgress: (done, total) => onProgress(done + headStart, total),
          }),
      },
    }));
    const { id } = await rig.download({ noLength: true });
    expect(await rig.ending(id)).toBe(ending);
    expect(await rig.partFolders()).toEqual([]);
  });
});

it('reads at most 64 KiB of a file at a time, and copies it once', async () => {
  const reads: number[] = [];
  const copies: string[] = [];
  const rig = await createRig((ports) =>
    intercept(ports, (call, proceed, args) => {
      if (call === 'files.read') reads.push(args[2]);
      if (call === 'files.copyIn' || call === 'gallery.add') copies.push(call);
      return proceed();
    }),
  );
  const { id } = await rig.pauseAtHalf();
  rig.downloads.resume(id);
  await rig.expectSaved(id);
  expect(Math.max(...reads)).toBeLessThanOrEqual(64 * KIB);
  expect(copies).toEqual(['gallery.add']);
});
