import { describe, expect, it } from 'vitest';
import { actionsOf } from '@/models/downloadJob';
import { selectActiveCount, selectPartialBytes } from '@/stores/downloads';
import { createRig, MIDWAY, OTHER_VIDEO, SIZE, until } from './rig';

describe('a download', () => {
  it("saves the server's bytes, writes one history entry and forgets its link", async () => {
    const rig = await createRig();
    const { id, file } = await rig.download({ headers: { 'set-cookie': 'visitor=1' } });
    await rig.expectSaved(id);

    const job = rig.job(id);
    expect(job).toMatchObject({ url: '', doneBytes: SIZE, totalBytes: SIZE, alreadySaved: false });
    expect(rig.library.find(job.mediaId!)).toMatchObject({ source: 'web', kind: 'video' });
    expect(rig.history.store.getState().entries).toMatchObject([
      { jobId: id, displayName: 'clip.mp4', source: 'web', result: 'done' },
    ]);
    expect(file.requests.filter(({ headers }) => headers.cookie)).toEqual([]);
  });

  it('reaches a link with brackets and a bar, leaving its escapes alone', async () => {
    const rig = await createRig();
    const { id, file } = await rig.download({}, '/a[1].mp4?x=a|b&s=%2B');
    expect(await rig.ending(id)).toBe('done');
    expect(rig.phone.galleryNames()).toEqual(['a[1].mp4']);
    expect(file.requests.at(-1)!.target).toMatch(/&s=%2B$/);
  });

  it('is saved once for the same bytes, and numbered for other bytes', async () => {
    const rig = await createRig();
    const jobs = [];
    for (const habits of [{}, {}, { body: OTHER_VIDEO }]) {
      const { id } = await rig.download(habits);
      await rig.ending(id);
      jobs.push(rig.job(id));
    }
    expect(jobs).toMatchObject([
      { fileName: 'clip.mp4', alreadySaved: false },
      { fileName: 'clip.mp4', alreadySaved: true, mediaId: jobs[0].mediaId },
      { fileName: 'clip (2).mp4', alreadySaved: false },
    ]);
    expect(rig.phone.galleryNames()).toEqual(['clip (2).mp4', 'clip.mp4']);
  });
});

describe('the queue', () => {
  it('runs two at once, oldest first, and keeps the screen awake meanwhile', async () => {
    const rig = await createRig();
    const first = await rig.downloadHalf({}, '/1.mp4');
    const second = await rig.downloadHalf({}, '/2.mp4');
    const third = await rig.download({ holdAt: MIDWAY }, '/3.mp4');
    const fourth = await rig.download({}, '/4.mp4');
    expect(selectActiveCount(rig.downloads.store.getState())).toBe(4);

    first.file.release();
    await rig.reaches(third.id, { state: 'running' });
    expect(rig.phase(fourth.id)).toBe('queued');
    expect(rig.phone.controls.seen.keptAwake).toBe(true);

    rig.downloads.pause(second.id);
    await rig.reaches(fourth.id, { state: 'done' });
    rig.downloads.cancel(third.id);
    await rig.idle();
    expect(rig.downloads.store.getState().order.map(rig.phase)).toEqual([
      'done',
      'cancelled',
      'paused',
      'done',
    ]);
    expect(selectPartialBytes(rig.downloads.store.getState())).toBe(MIDWAY);
  });

  it.each([
    ['pause', 'paused'],
    ['cancel', 'cancelled'],
  ] as const)('honours a %s in the same tick as Download', async (action, state) => {
    const rig = await createRig();
    const files = ['/1.mp4', '/2.mp4'].map((path) => rig.serve({}, path));
    for (const file of files)
      rig.downloads[action](rig.downloads.enqueue(await rig.offer(file.url)));

    await rig.expectSaved((await rig.download()).id);
    expect(rig.jobs().map((job) => job.state)).toEqual([state, state, 'done']);
    expect(files.map((file) => file.bytesSent())).toEqual([0, 0]);
  });

  it('makes one job of a double tap', async () => {
    const rig = await createRig();
    const offer = await rig.offer(rig.serve().url);
    const id = rig.downloads.enqueue(offer);
    expect(rig.downloads.enqueue(offer)).toBe(id);
    await rig.expectSaved(id);
    expect(rig.results()).toEqual(['done']);
  });

  it('carries on after a Pause and a Resume in one tick', async () => {
    const rig = await createRig();
    const { id, file } = await rig.downloadHalf();
    rig.downloads.pause(id);
    rig.downloads.resume(id);
    file.release();
    await rig.expectSaved(id);
  });

  it.each([
    ['takes no ranges', { ranges: 'none' }],
    ['gives no size', { noLength: true }],
  ] as const)('offers no Pause when the server %s', async (_, habits) => {
    const rig = await createRig();
    const { id, file } = await rig.downloadHalf(habits);
    expect(actionsOf(rig.job(id))).toEqual(['cancel']);
    rig.downloads.pause(id);
    file.release();
    await rig.expectSaved(id);
  });

  it.each(['running', 'paused', 'retrying', 'failed'])(
    'cancels a job that is %s',
    async (phase) => {
      const rig = await createRig();
      const { id, file } = await rig.downloadHalf();
      if (phase === 'paused') rig.downloads.pause(id);
      else if (phase !== 'running') file.cut();
      file.change({ status: 410 });
      if (phase === 'failed') await rig.awaitRetry(id);
      await until(() => expect(rig.phase(id)).toBe(phase));

      rig.downloads.cancel(id);
      rig.downloads.cancel(id);
      expect(await rig.ending(id)).toBe('cancelled');
      await until(async () => expect(await rig.partFolders()).toEqual([]));
      expect(rig.job(id).url).toBe('');
      expect(rig.results()).toEqual(phase === 'failed' ? ['failed', 'cancelled'] : ['cancelled']);
      expect(rig.clock.pending()).toEqual([]);
    },
  );
});
