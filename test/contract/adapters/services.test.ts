import fs from 'node:fs';
import path from 'node:path';
import { describe, expect, it } from 'vitest';
import { KIB, MIB } from '@/constants/limits';
import { createServiceContainer, type ServiceContainer } from '@/services';
import { mediaBytes } from '../../support/mediaBytes';
import {
  createAndroidPorts,
  defineBackgroundTask,
  startAndroidPhone,
  type AndroidPhone,
} from '../androidPhone';
import { WAIT, putStatus, startServerForFile } from '../phones';

const server = await startServerForFile();
const PHOTO = mediaBytes('jpeg', 300 * KIB);
const VIDEO = mediaBytes('mp4', MIB);
const LONG_AGO = new Date(2020, 0);

/** What index.ts does. */
function loadApp() {
  const app = createServiceContainer(createAndroidPorts());
  defineBackgroundTask(app.background.run);
  return app;
}

async function openApp() {
  const app = loadApp();
  await app.lifecycle.loadPreferences();
  await app.lifecycle.startServices();
  return app;
}

function viewInWhatsApp(phone: AndroidPhone, name: string, bytes: Uint8Array | string) {
  fs.utimesSync(putStatus(phone, name, bytes).file, LONG_AGO, LONG_AGO);
}

async function grantDirectory(phone: AndroidPhone, { statuses }: ServiceContainer) {
  phone.controls.revoke();
  expect(await statuses.grant('standard')).toMatchObject({ result: 'granted' });
  await statuses.scan();
  await statuses.runAutosave();
  return Object.values(statuses.store.getState().listings).flatMap(({ items }) => items);
}

const listSavedMedia = ({ library }: ServiceContainer) =>
  library.query({ tab: 'all', search: '', favouritesOnly: false, sort: 'name', descending: false });

const holds = ({ dir }: AndroidPhone, file: string, bytes: Buffer) =>
  fs.readFileSync(path.join(dir, file)).equals(bytes);

describe('the services on the Android adapters', () => {
  it('grant a folder, save, rename and delete', async () => {
    const phone = startAndroidPhone();
    viewInWhatsApp(phone, 'a.jpg', PHOTO);
    viewInWhatsApp(phone, 'b.mp4', VIDEO);
    const app = await openApp();
    const items = await grantDirectory(phone, app);

    expect(await app.statuses.save(items)).toEqual({ saved: 2, duplicates: 0, failures: [] });
    expect(await app.statuses.save(items)).toEqual({ saved: 0, duplicates: 2, failures: [] });
    expect(holds(phone, 'Movies/Amberkeep/b.mp4', VIDEO)).toBe(true);

    const [photo, video] = listSavedMedia(app);
    expect(await app.library.rename(photo.id, 'trip [1]')).toMatchObject({ result: 'renamed' });
    expect(await app.library.remove([video.id])).toMatchObject({ removed: 1 });

    expect(phone.galleryApp.paths()).toEqual(['Pictures/Amberkeep/trip [1].jpg']);
    expect(holds(phone, 'Pictures/Amberkeep/trip [1].jpg', PHOTO)).toBe(true);
    expect(listSavedMedia(await openApp())).toMatchObject([
      { id: photo.id, displayName: 'trip [1].jpg' },
    ]);
    expect(phone.controls.seen.deleteDialogs).toBe(0);
  });

  it('save the first 50 statuses within 160 awaited calls, reading no bytes', async () => {
    const phone = startAndroidPhone();
    for (let index = 0; index < 50; index++) {
      viewInWhatsApp(phone, `${index}.${index % 2 ? 'jpg' : 'mp4'}`, `status ${index}`);
    }
    const app = await openApp();
    const items = await grantDirectory(phone, app);
    phone.resetCalls();

    expect(await app.statuses.save(items)).toMatchObject({ saved: 50 });
    expect(phone.calls.awaited).toBeLessThanOrEqual(160);
    expect(phone.calls.largestRead).toBe(0);
  });

  it('autosave in the background task, with no screen', async () => {
    const phone = startAndroidPhone();
    viewInWhatsApp(phone, '.nomedia', '');
    const app = await openApp();
    await app.settings.update({ autosave: true, backgroundAutosave: true });
    await grantDirectory(phone, app);
    await app.background.schedule();
    phone.controls.setForeground(false);
    phone.controls.closeWindow();
    viewInWhatsApp(phone, 'b.mp4', VIDEO);

    loadApp();
    await phone.controls.runBackgroundTasks();
    expect(phone.controls.seen.scheduledMinutes).toBe(60);
    expect(holds(phone, 'Movies/Amberkeep/b.mp4', VIDEO)).toBe(true);
  });

  it('rebuild the library when every record is lost', async () => {
    const phone = startAndroidPhone();
    viewInWhatsApp(phone, 'a.jpg', PHOTO);
    viewInWhatsApp(phone, 'b.mp4', VIDEO);
    const app = await openApp();
    await app.statuses.save(await grantDirectory(phone, app));
    phone.controls.loseRecords();

    expect(listSavedMedia(await openApp())).toMatchObject([
      { displayName: 'a.jpg', kind: 'image', sizeBytes: PHOTO.length },
      { displayName: 'b.mp4', kind: 'video', sizeBytes: VIDEO.length },
    ]);
  });

  it('download an awkward link through a pause and a restart', async () => {
    const phone = startAndroidPhone({}, [server.ca]);
    const file = server.serve('/clip[1].mp4?x=a|b&s=%2B', { body: VIDEO, holdAt: 400 * KIB });
    const freeBefore = await phone.ports.files.freeBytes();
    const before = await openApp();
    phone.controls.shareText(`Look: ${file.url}`);
    await before.links.check();
    await before.links.download();
    const [id] = before.downloads.store.getState().order;
    const getJob = (app: ServiceContainer) => app.downloads.store.getState().jobs[id];
    // Progress is throttled, so the free space is what shows that the bytes have arrived.
    await expect.poll(phone.ports.files.freeBytes, WAIT).toBe(freeBefore - 400 * KIB);
    before.downloads.pause(id);
    await expect
      .poll(() => getJob(before), WAIT)
      .toMatchObject({ state: 'paused', doneBytes: 400 * KIB });

    const after = await openApp();
    file.release();
    after.downloads.resume(id);
    await expect.poll(() => getJob(after).state, WAIT).toBe('done');

    expect(holds(phone, 'Movies/Amberkeep/clip[1].mp4', VIDEO)).toBe(true);
    expect(file.requests.at(-1)?.headers.range).toBe(`bytes=${400 * KIB}-`);
    expect(phone.calls.largestRead).toBeLessThanOrEqual(64 * KIB);
    expect(phone.controls.seen.unreleasedDownloads).toBe(0);
  });
});
