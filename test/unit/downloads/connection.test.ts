import { describe, expect, it } from 'vitest';
import { createRig, isPlainGet, MIDWAY, until } from './rig';

describe('going offline', () => {
  it('pauses a resumable job, which resumes with the connection', async () => {
    const rig = await createRig();
    const { id, file } = await rig.downloadHalf();
    rig.phone.controls.setConnection('offline');
    await rig.idle();
    expect(rig.job(id)).toMatchObject({ state: 'paused', doneBytes: MIDWAY, retries: 0 });
    expect(rig.phase(id)).toBe('offline');

    file.release();
    rig.phone.controls.setConnection('mobile');
    await rig.expectSaved(id);
    expect(file.requests.filter(isPlainGet)).toHaveLength(1);
  });

  it('fails a job that cannot resume', async () => {
    const rig = await createRig();
    const { id } = await rig.downloadHalf({ ranges: 'none' });
    rig.phone.controls.setConnection('offline');
    await rig.expectFailed(id, 'connection-lost');
    expect(rig.results()).toEqual(['failed']);
  });

  it('is noticed when the socket fails before the system has said so', async () => {
    const rig = await createRig((ports) => ({
      ...ports,
      connection: { ...ports.connection, subscribe: () => () => undefined },
    }));
    const { id } = await rig.downloadHalf();
    rig.phone.controls.setConnection('offline');
    await rig.reaches(id, { state: 'paused', pausedBy: 'network', retries: 0 });
  });

  it("does not undo the user's pause on coming back", async () => {
    const rig = await createRig();
    const { id } = await rig.pauseAtHalf();
    rig.phone.controls.setConnection('offline');
    rig.phone.controls.setConnection('wifi');
    await rig.restart();
    expect(rig.phase(id)).toBe('paused');
  });

  it('resumes at the next start if the connection returned meanwhile', async () => {
    const rig = await createRig();
    const { id, file } = await rig.downloadHalf();
    rig.phone.controls.setConnection('offline');
    await rig.idle();
    await rig.relaunch();
    file.release();
    rig.phone.controls.setConnection('wifi');
    await rig.start();
    await rig.expectSaved(id);
  });
});

describe('with downloads on Wi-Fi only', () => {
  it('a job waits on mobile data, across a restart, until there is Wi-Fi', async () => {
    const rig = await createRig();
    await rig.settings.update({ wifiOnly: true });
    rig.phone.controls.setConnection('mobile');
    const { id, file } = await rig.download();
    await until(async () => expect(await rig.storedText()).toContain(id));
    await rig.restart();
    expect(rig.phase(id)).toBe('needs-wifi');
    expect(file.requests.map(({ method }) => method)).toEqual(['HEAD']);

    rig.phone.controls.setConnection('wifi');
    await rig.expectSaved(id);
  });

  it.each([
    ['pauses', {}, MIDWAY],
    ['that cannot pause goes back in the queue', { ranges: 'none' }, 0],
  ] as const)('a running job %s when Wi-Fi is left', async (_, habits, kept) => {
    const rig = await createRig();
    await rig.settings.update({ wifiOnly: true });
    const { id, file } = await rig.downloadHalf(habits);
    rig.phone.controls.setConnection('mobile');
    await rig.idle();
    expect(rig.phase(id)).toBe('needs-wifi');
    expect(rig.job(id).doneBytes).toBe(kept);

    file.release();
    rig.phone.controls.setConnection('wifi');
    await rig.expectSaved(id);
    expect(rig.results()).toEqual(['done']);
  });

  it('the switch takes effect at once, both ways', async () => {
    const rig = await createRig();
    rig.phone.controls.setConnection('mobile');
    const { id, file } = await rig.downloadHalf();
    await rig.settings.update({ wifiOnly: true });
    await rig.idle();
    expect(rig.phase(id)).toBe('needs-wifi');

    file.release();
    await rig.settings.update({ wifiOnly: false });
    await rig.expectSaved(id);
  });
});
