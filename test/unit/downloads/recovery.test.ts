import { describe, expect, it } from 'vitest';
import { actionsOf } from '@/models/downloadJob';
import { createFault, failing, FAULTS, intercept } from '../../support/faults';
import { createRig, isPlainGet, isResume, MIDWAY, SIZE, until } from './rig';

describe('after a kill in mid-download', () => {
  it('a resumable job continues from the bytes on disk', async () => {
    const rig = await createRig();
    const { id, file } = await rig.downloadHalf();
    await rig.relaunch();
    file.release();
    await rig.start();
    await rig.expectSaved(id);
    expect(file.requests.find(isResume)?.headers.range).toBe(`bytes=${MIDWAY}-`);
  });

  it('another fails as a lost connection, once', async () => {
    const rig = await createRig();
    const { id } = await rig.downloadHalf({ ranges: 'none' });
    await rig.restart();
    await rig.expectFailed(id, 'connection-lost');
    await rig.restart();
    expect(rig.results()).toEqual(['failed']);
  });

  it('a job whose bytes have gone starts over', async () => {
    const rig = await createRig();
    const { id } = await rig.pauseAtHalf();
    await rig.phone.ports.files.remove(['documents', 'downloads']);
    await rig.restart();
    expect(rig.job(id).doneBytes).toBe(0);
    rig.downloads.resume(id);
    await rig.expectSaved(id);
  });

  it('a job whose record could not be read keeps its bytes for the next start', async () => {
    const rig = await createRig();
    const { id } = await rig.pauseAtHalf();
    await rig.relaunch((ports) =>
      intercept(
        ports,
        failing((_, [key]) => key === 'jobs/0', 'unreadable'),
      ),
    );
    await rig.start();
    await rig.downloads.clearFinished();
    expect(rig.jobs()).toEqual([]);

    await rig.restart();
    expect(rig.job(id)).toMatchObject({ state: 'paused', doneBytes: MIDWAY });
  });

  it('loading alone runs and changes nothing', async () => {
    const rig = await createRig();
    const { id } = await rig.downloadHalf({ ranges: 'none' });
    await rig.relaunch();
    const stored = await rig.storedText();
    await rig.downloads.load();
    await rig.downloads.removeEndedBefore(Infinity);
    expect(rig.phone.controls.openSockets()).toBe(0);
    expect(await rig.storedText()).toBe(stored);
    expect(await rig.heldBytes(id)).toBe(MIDWAY);
  });
});

describe.each([
  ['a resumable', {}],
  ['an unresumable', { ranges: 'none' }],
] as const)('once the last byte of %s file is in', (_, habits) => {
  it.each(FAULTS)('a %s any storage call costs no second download or copy', async (kind) => {
    for (let position = 0; ; position += 1) {
      const fault = createFault(kind, position);
      let interceptor = fault.interceptor;
      // A killed call never settles, so the app has to be dead before it is let go.
      const corpse = fault.death.then(() => void rig.kill());
      const rig = await createRig((ports) =>
        intercept(ports, (...call) => Promise.race([interceptor(...call), corpse])),
      );
      const { id, file } = await rig.downloadHalf(habits);
      fault.arm();
      file.release();
      await until(() => expect(fault.struck() ?? !rig.phone.controls.seen.keptAwake).toBeTruthy());
      await (kind.startsWith('kill') && fault.struck() ? corpse : rig.ending(id));
      interceptor = (_call, proceed) => proceed();
      if (!fault.struck()) return expect(position).toBeGreaterThan(10);

      const failedFirst = rig.job(id).state === 'failed';
      await rig.restart();
      if (failedFirst) rig.downloads.retry(id);
      await rig.expectSaved(id);
      expect(rig.library.find(rig.job(id).mediaId!), fault.struck()).toBeDefined();
      expect(file.requests.filter(isPlainGet), fault.struck()).toHaveLength(1);
      expect(rig.results(), fault.struck()).toEqual(failedFirst ? ['failed', 'done'] : ['done']);
    }
  });
});

describe('while the file is being saved', () => {
  it('neither Pause, Cancel nor going offline can interrupt', async () => {
    let finishCopy = () => {};
    const copying = new Promise<void>((resolve) => (finishCopy = resolve));
    const rig = await createRig((ports) =>
      intercept(ports, (call, proceed) =>
        call === 'gallery.add' ? copying.then(proceed) : proceed(),
      ),
    );
    const { id } = await rig.download();
    await until(() => expect(rig.phase(id)).toBe('saving'));
    expect(actionsOf(rig.job(id))).toEqual([]);

    rig.downloads.pause(id);
    rig.downloads.cancel(id);
    rig.phone.controls.setConnection('offline');
    finishCopy();
    await rig.expectSaved(id);
  });
});

describe('with the record store full', () => {
  it('a download fails saying so, and Retry saves the same bytes once there is room', async () => {
    const rig = await createRig();
    rig.phone.controls.setStoreCap(0);
    const { id, file } = await rig.download();
    await rig.expectFailed(id, 'records-unwritable', { keeping: SIZE });

    rig.phone.controls.setStoreCap(null);
    rig.downloads.retry(id);
    await rig.expectSaved(id);
    expect(file.requests.filter(isPlainGet)).toHaveLength(1);
    await rig.restart();
    expect(rig.job(id).state).toBe('done');
    expect(rig.results()).toEqual(['failed', 'done']);
  });

  it('Cancel frees the bytes that filled the disk, and is remembered', async () => {
    const rig = await createRig();
    const { id } = await rig.pauseAtHalf();
    rig.phone.controls.setFreeBytes(0);
    rig.downloads.cancel(id);
    await until(async () => expect(await rig.storedText()).toContain('cancelled'));
    await rig.restart();
    expect(await rig.ending(id)).toBe('cancelled');
    expect(await rig.partFolders()).toEqual([]);
    expect(rig.results()).toEqual(['cancelled']);
  });
});
