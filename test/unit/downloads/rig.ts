import { createHash } from 'node:crypto';
import { afterAll, beforeAll, expect, onTestFinished, vi } from 'vitest';
import { KIB } from '@/constants/limits';
import { hasEnded, phaseOf, type DownloadJob } from '@/models/downloadJob';
import type { DownloadOffer } from '@/models/link';
import type { Ports } from '@/ports';
import { createConnectionService } from '@/services/connection';
import { createDownloadService } from '@/services/downloads';
import { createPartFiles } from '@/services/downloads/partFiles';
import { createHistoryService } from '@/services/history';
import { createLibraryService } from '@/services/library';
import { createProbe } from '@/services/links';
import { createSettingsService } from '@/services/settings';
import {
  startSampleServer,
  type Habits,
  type LoggedRequest,
  type SampleServer,
} from '../../../dev/sampleServer';
import { createManualClock } from '../../support/clock';
import { mediaBytes } from '../../support/mediaBytes';
import { createTestPhone } from '../../support/phone';
import { mortalPorts } from './mortalPorts';

export const SIZE = 400 * KIB;
export const MIDWAY = 200 * KIB;
export const VIDEO = mediaBytes('mp4', SIZE);
export const OTHER_VIDEO = mediaBytes('mp4', SIZE, 2);

export const until = (check: () => unknown) => vi.waitFor(check, { timeout: 20_000, interval: 5 });
export const md5 = (bytes: Uint8Array) => createHash('md5').update(bytes).digest('hex');

/** Tells the requests for a file's body from the checks around them. */
export const isResume = ({ headers }: LoggedRequest) => /^bytes=\d+-$/.test(headers.range ?? '');
export const isPlainGet = ({ method, headers }: LoggedRequest) =>
  method === 'GET' && !headers.range;

let server: SampleServer;
beforeAll(async () => void (server = await startSampleServer()));
afterAll(() => server.close());

function launch(phonePorts: Ports) {
  const { ports, kill } = mortalPorts(phonePorts);
  const parts = {
    ports,
    settings: createSettingsService({ ports }),
    connection: createConnectionService({ ports }),
    library: createLibraryService({ ports }),
    history: createHistoryService({ ports }),
    probe: createProbe({ ports }),
  };
  return { ...parts, kill, downloads: createDownloadService(parts) };
}

const unaltered = (ports: Ports) => ports;

export type Rig = Awaited<ReturnType<typeof createRig>>;

/** The download queue with its real neighbours, on real files, real HTTPS and a manual clock. */
export async function createRig(alter = unaltered) {
  const clock = createManualClock();
  const phone = createTestPhone({ clock, extraCa: [server.ca] });
  const parts = createPartFiles(phone.ports.files);

  const rig = {
    ...launch(alter(phone.ports)),
    clock,
    phone,
    server,
    serve: (habits: Habits = {}, path = '/clip.mp4') =>
      server.serve(path, { body: VIDEO, ...habits }),
    job: (id: string) => rig.downloads.store.getState().jobs[id]!,
    jobs: () => Object.values(rig.downloads.store.getState().jobs),
    phase: (id: string) => phaseOf(rig.job(id), rig.downloads.store.getState().hold),
    heldBytes: async (id: string) => (await parts.of(id)).size,
    partFolders: parts.jobIds,
    /** Oldest first. */
    results: () =>
      rig.history.store
        .getState()
        .entries.map(({ result }) => result)
        .reverse(),

    async storedText() {
      const { keyValue } = phone.ports;
      return (await Promise.all((await keyValue.keys()).map(keyValue.get))).join();
    },

    async offer(url: string): Promise<DownloadOffer> {
      const found = await rig.probe(url);
      if (found.kind !== 'direct') throw new Error(`The check gave ${JSON.stringify(found)}`);
      return { url, source: 'web', file: found.file };
    },
    async download(habits?: Habits, path?: string) {
      const file = rig.serve(habits, path);
      return { file, id: rig.downloads.enqueue(await rig.offer(file.url)) };
    },
    /** The server keeps the rest back until `file.release()`. */
    async downloadHalf(habits?: Habits, path?: string) {
      const { file, id } = await rig.download({ ...habits, holdAt: MIDWAY }, path);
      await until(async () => expect(await rig.heldBytes(id)).toBe(MIDWAY));
      return { file, id };
    },
    async pauseAtHalf(habits?: Habits, path?: string) {
      const { file, id } = await rig.downloadHalf(habits, path);
      rig.downloads.pause(id);
      await rig.idle();
      file.release();
      return { file, id };
    },

    reaches: (id: string, fields: Partial<DownloadJob>) =>
      until(() => expect(rig.job(id)).toMatchObject(fields)),
    idle: () =>
      until(() => {
        expect(phone.controls.seen.keptAwake).toBe(false);
        expect(phone.controls.openSockets()).toBe(0);
      }),
    /** Waits until the job has ended, the history says so and nothing else runs. */
    async ending(id: string) {
      await until(() => expect(hasEnded(rig.job(id))).toBe(true));
      await rig.idle();
      await until(() => expect(rig.results().at(-1)).toBe(rig.job(id).state));
      return rig.job(id).error ?? rig.job(id).state;
    },
    /** Lets the wait for the next automatic retry pass, and gives its length. */
    async awaitRetry(id: string) {
      await until(() => expect(rig.phase(id)).toBe('retrying'));
      await rig.idle();
      const wait = rig.job(id).retryAt! - clock.now();
      await clock.advance(wait - 1);
      expect(rig.phase(id)).toBe('retrying');
      await clock.advance(1);
      return wait;
    },
    async expectSaved(id: string, bytes: Uint8Array = VIDEO, name = 'clip.mp4') {
      expect(await rig.ending(id)).toBe('done');
      expect(phone.gallery().map((file) => [file.name, md5(file.bytes)])).toEqual([
        [name, md5(bytes)],
      ]);
      expect(await rig.partFolders()).toEqual([]);
    },
    async expectFailed(id: string, error: DownloadJob['error'], { keeping = 0 } = {}) {
      expect(await rig.ending(id)).toBe(error);
      expect(phone.galleryNames()).toEqual([]);
      expect(await rig.heldBytes(id)).toBe(keeping);
      expect(rig.job(id).doneBytes).toBe(keeping);
    },

    async start() {
      await rig.settings.load();
      await Promise.all([rig.history.load(), rig.library.load(), rig.downloads.start()]);
    },
    /** Kills the app and builds it anew on the same phone, without starting it. */
    async relaunch(alterAgain = unaltered) {
      await rig.kill();
      phone.ports.shell.keepAwake(false);
      await rig.idle();
      Object.assign(rig, launch(alterAgain(phone.ports)));
    },
    restart: () => rig.relaunch().then(rig.start),
    dispose: () => rig.kill().then(phone.dispose),
  };
  onTestFinished(rig.dispose);
  await rig.start();
  return rig;
}
