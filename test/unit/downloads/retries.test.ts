import { describe, expect, it } from 'vitest';
import { DAY_MS, MIB } from '@/constants/limits';
import { createRig, isPlainGet, MIDWAY, SIZE, until, VIDEO } from './rig';

describe('a connection cut midway', () => {
  it('is retried, and the file is exact', async () => {
    const rig = await createRig();
    const { id, file } = await rig.download({ cutAt: MIDWAY, cutTimes: 1 });
    expect(await rig.awaitRetry(id)).toBe(2000);
    await rig.expectSaved(id);
    expect(file.requests.filter(isPlainGet)).toHaveLength(1);
    expect(rig.results()).toEqual(['done']);
  });

  it('fails a job that cannot resume, and drops its bytes', async () => {
    const rig = await createRig();
    const { id } = await rig.download({ cutAt: MIDWAY, ranges: 'none' });
    await rig.expectFailed(id, 'connection-lost');
    expect(await rig.partFolders()).toEqual([]);
  });

  it('is retried after 2, 4 and 8 seconds, then only by Retry, with three more', async () => {
    const rig = await createRig();
    const { id, file } = await rig.download({ cutAt: MIDWAY });
    for (const attempts of [1, 2]) {
      for (const wait of [2000, 4000, 8000]) expect(await rig.awaitRetry(id)).toBe(wait);
      await rig.expectFailed(id, 'connection-lost', { keeping: MIDWAY });
      expect(rig.job(id).attempts).toBe(attempts);
      rig.downloads.retry(id);
      rig.downloads.retry(id);
    }
    file.change({ cutAt: undefined });
    await rig.expectSaved(id);
    expect(rig.results()).toEqual(['failed', 'failed', 'done']);
  });

  it('earns its retries back by getting well past the last cut', async () => {
    const rig = await createRig();
    const { id, file } = await rig.download({ padTo: 6 * MIB, cutAt: MIB });
    for (let cuts = 1; cuts <= 5; cuts += 1) {
      await until(() => expect(rig.phase(id)).toBe('retrying'));
      file.change({ cutAt: (cuts + 1) * MIB });
      expect(await rig.awaitRetry(id)).toBe(2000);
    }
    await rig.expectSaved(id, Buffer.concat([VIDEO], 6 * MIB));
  });

  it('earns none by fetching the same bytes again', async () => {
    const rig = await createRig();
    const { id } = await rig.download({ padTo: 3 * MIB, cutAt: 2 * MIB, etag: 'rotating' });
    for (const wait of [2000, 4000, 8000]) expect(await rig.awaitRetry(id)).toBe(wait);
    expect(await rig.ending(id)).toBe('connection-lost');
  });

  it('is still retried after the clock is put back', async () => {
    const rig = await createRig();
    const { id } = await rig.download({ cutAt: MIDWAY, cutTimes: 1 });
    await rig.reaches(id, { retries: 1 });
    await rig.idle();
    rig.clock.jump(-DAY_MS);
    await rig.restart();
    await rig.expectSaved(id);
  });
});

describe('a refusal', () => {
  it.each([
    [408, undefined, 2000],
    [429, '1', 2000],
    [429, '30', 30_000],
    [503, '86400', 60_000],
    [500, undefined, 2000],
    [502, 'soon', 2000],
  ])('%i with Retry-After %s is retried after %i ms', async (status, retryAfter, wait) => {
    const rig = await createRig();
    const file = rig.serve({ ranges: 'none' });
    const offer = await rig.offer(file.url);
    file.change({ status, headers: retryAfter ? { 'retry-after': retryAfter } : {} });
    const id = rig.downloads.enqueue(offer);
    await rig.reaches(id, { retries: 1 });

    file.change({ status: undefined });
    expect(await rig.awaitRetry(id)).toBe(wait);
    await rig.expectSaved(id);
  });

  it('of the body that does not pass is named in the end', async () => {
    const rig = await createRig();
    const { id } = await rig.download({
      when: (request) => isPlainGet(request) && { status: 500 },
    });
    for (const wait of [2000, 4000, 8000]) expect(await rig.awaitRetry(id)).toBe(wait);
    await rig.expectFailed(id, 'server-error');
  });

  it('is followed by the same job when its link is downloaded again', async () => {
    const rig = await createRig();
    const { id } = await rig.download({ expiresAfter: 1 });
    await rig.expectFailed(id, 'link-expired');
    expect((await rig.download()).id).toBe(id);
    await rig.expectSaved(id);
  });
});

describe('silence', () => {
  it.each([
    ['the link is followed', /^bytes=0-0$/, 15_000],
    ['the held bytes are compared', /^bytes=[1-9]\d*-\d+$/, 30_000],
  ])('while %s times out, and costs no bytes', async (_, range, limit) => {
    const rig = await createRig();
    const { id, file } = await rig.pauseAtHalf();
    let silent = false;
    file.change({
      when: ({ headers }) => !silent && { silent: (silent = range.test(headers.range!)) },
    });
    rig.downloads.resume(id);
    await until(() => expect(silent).toBe(true));

    await rig.clock.advance(limit);
    await rig.reaches(id, { error: 'timeout', doneBytes: MIDWAY, totalBytes: SIZE });
    await rig.awaitRetry(id);
    await rig.expectSaved(id);
  });
});

describe('in the background', () => {
  it('failures use up no retries, and the job waits for the app to return', async () => {
    const rig = await createRig();
    const { id, file } = await rig.downloadHalf();
    for (let visits = 0; visits < 5; visits += 1) {
      await until(() => expect(rig.phone.controls.openSockets()).toBe(1));
      rig.phone.controls.setForeground(false);
      await until(() => {
        rig.phone.controls.cutSockets();
        expect(rig.job(id)).toMatchObject({ state: 'queued', retries: 0 });
      });
      await rig.idle();
      await rig.clock.advance(DAY_MS);
      expect(rig.phase(id)).toBe('retrying');
      rig.phone.controls.setForeground(true);
    }
    file.release();
    await rig.expectSaved(id);
  });

  it('a failure that is only noticed on return is free too', async () => {
    const rig = await createRig();
    const { id, file } = await rig.downloadHalf();
    rig.phone.controls.setForeground(false);
    rig.phone.controls.setForeground(true);
    file.cut();
    await rig.reaches(id, { state: 'queued', retries: 0 });
  });
});
