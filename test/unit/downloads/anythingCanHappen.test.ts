import { setImmediate as nextTurn } from 'node:timers/promises';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { KIB } from '@/constants/limits';
import { hasEnded, isClosed } from '@/models/downloadJob';
import type { Habits } from '../../../dev/sampleServer';
import { mediaBytes } from '../../support/mediaBytes';
import { createRig, md5, until, type Rig } from './rig';

const STEP_BYTES = 45 * KIB;

const SERVERS: Record<string, Habits> = {
  honest: {},
  ignoresIfRange: { ignoreIfRange: true },
  noValidator: { etag: 'none' },
  rotatingEtags: { etag: 'rotating' },
  capsRanges: { rangeCap: 70 * KIB },
  wrongOffsets: { rangeShift: 7 },
  liesAboutRanges: { ranges: 'ignored' },
  noRanges: { ranges: 'none' },
  noLength: { ranges: 'none', noLength: true },
};

type Link = Awaited<ReturnType<typeof addLink>>;

async function addLink(rig: Rig, server: string, index: number) {
  const name = `${index}.mp4`;
  const versions = [mediaBytes('mp4', 200 * KIB, index * 100)];
  let holdAt = STEP_BYTES;
  const file = rig.serve({ ...SERVERS[server], body: versions[0], holdAt }, `/${name}`);
  const serveLatest = () => void file.change({ body: versions.at(-1) });
  // Without If-Range, nothing can show a swap between a resume's checks and its request.
  file.change({ when: ({ headers }) => headers.range === 'bytes=0-0' && serveLatest() });

  return {
    name,
    file,
    versions,
    id: rig.downloads.enqueue(await rig.offer(file.url)),
    sendMore: () => file.release((holdAt += STEP_BYTES)),
    isHeldAt: (bytes: number) => bytes === holdAt,
    swap(growth: number) {
      const size = versions.at(-1)!.length + growth;
      versions.push(mediaBytes('mp4', size, index * 100 + versions.length));
      if (server !== 'ignoresIfRange' && server !== 'noValidator') serveLatest();
    },
  };
}

const EVENTS: Record<string, (rig: Rig, link: Link) => unknown> = {
  sendMore: (_, link) => link.sendMore(),
  cut: (_, link) => link.file.cut(),
  swap: (_, link) => link.swap(0),
  swapForLonger: (_, link) => link.swap(999),
  swapForShorter: (_, link) => link.swap(-777),
  pause: (rig, { id }) => rig.downloads.pause(id),
  resume: (rig, { id }) => rig.downloads.resume(id),
  retry: (rig, { id }) => rig.downloads.retry(id),
  cancel: (rig, { id, name }) => name === '0.mp4' && rig.downloads.cancel(id),
  offline: (rig) => rig.phone.controls.setConnection('offline'),
  mobile: (rig) => rig.phone.controls.setConnection('mobile'),
  wifi: (rig) => rig.phone.controls.setConnection('wifi'),
  wait: (rig) => rig.clock.advance(8000),
  restart: (rig) => rig.restart(),
};

const story = fc.record({
  servers: fc.array(fc.constantFrom(...Object.keys(SERVERS)), { minLength: 3, maxLength: 3 }),
  wifiOnly: fc.boolean(),
  events: fc.array(
    fc.record({
      name: fc.constantFrom(...Object.keys(EVENTS)),
      link: fc.nat(2),
      /** How long the app gets to react: some turns of the event loop, or null for all it needs. */
      turns: fc.option(fc.nat(30), { freq: 2 }),
    }),
    { minLength: 15, maxLength: 30 },
  ),
});

const settled = (rig: Rig, links: Link[]) =>
  until(async () => {
    for (const { id, isHeldAt } of links.filter(({ id }) => rig.job(id).state === 'running')) {
      expect(await rig.heldBytes(id)).toSatisfy(isHeldAt);
    }
  });

async function letEverythingEnd(rig: Rig, links: Link[]) {
  rig.phone.controls.setConnection('wifi');
  for (const { id, file } of links) {
    file.release();
    rig.downloads.resume(id);
  }
  await until(async () => {
    await rig.idle();
    rig.clock.jump(8000);
    await rig.clock.advance(0);
    expect(rig.jobs().filter((job) => !hasEnded(job) || job.owesHistory)).toEqual([]);
  });
  await rig.idle();
}

it(
  'ends every job with the right bytes or a stated failure, leaking nothing',
  { timeout: 300_000 },
  async () => {
    const property = fc.asyncProperty(story, async ({ servers, wifiOnly, events }) => {
      const rig = await createRig();
      await rig.settings.update({ wifiOnly });
      const links = await Promise.all(servers.map((server, index) => addLink(rig, server, index)));
      await settled(rig, links);

      for (const { name, link, turns } of events) {
        await EVENTS[name](rig, links[link]);
        for (let turn = 0; turn < (turns ?? 1); turn += 1) await nextTurn();
        if (turns === null) await settled(rig, links);
        expect(rig.jobs().filter((job) => job.state === 'running').length).toBeLessThanOrEqual(2);
      }
      await letEverythingEnd(rig, links);

      // No server here refuses, so only the network can have failed a job, and Retry finishes it.
      for (const job of rig.jobs().filter((each) => each.state === 'failed')) {
        expect(['connection-lost', 'timeout']).toContain(job.error);
        expect(rig.phone.galleryNames()).not.toContain(job.fileName);
        rig.downloads.retry(job.id);
      }
      await letEverythingEnd(rig, links);
      expect(rig.jobs().filter(isClosed)).toHaveLength(links.length);

      const done = links.filter(({ id }) => rig.job(id).state === 'done');
      expect(rig.phone.galleryNames()).toEqual(done.map(({ name }) => name));
      for (const { name, bytes } of rig.phone.gallery()) {
        expect(done.find((link) => link.name === name)!.versions.map(md5)).toContain(md5(bytes));
      }
      const closings = rig.results().filter((result) => result !== 'failed');
      expect(closings.sort()).toEqual(
        rig
          .jobs()
          .map((job) => job.state)
          .sort(),
      );
      expect(await rig.partFolders()).toEqual([]);
      await rig.dispose();
    });
    // Real sockets make a run's timing its own, so a shrunk story would not fail in the same way.
    await fc.assert(property, { seed: 20270107, numRuns: 25, endOnFailure: true });
  },
);
