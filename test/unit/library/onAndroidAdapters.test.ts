import fs from 'node:fs';
import path from 'node:path';
import { describe, expect, onTestFinished, test, vi } from 'vitest';
import { DAY_MS } from '@/constants/limits';
import { STANDARD_FOLDER } from '../../support/phone';
import { getScannedItems, installAndroidApp, scanAndAutosave } from './androidApp';
import { namesIn, shown } from './harness';

const BACKGROUND_SETTINGS = { autosave: true, backgroundAutosave: true };

test('saving, sharing, renaming and deleting leave the Statuses directory unchanged', async () => {
  const { app, phone, writeStatus } = await installAndroidApp({ autosave: true });
  writeStatus('a.jpg', 'photo');
  await scanAndAutosave(app);
  const [{ id }] = shown(app.library);
  await app.sharing.share(getScannedItems(app));
  await app.library.rename(id, 'trip');
  await app.library.remove([id]);

  const statusDirectory = path.join(phone.dir, STANDARD_FOLDER);
  expect(fs.readdirSync(statusDirectory)).toEqual(['.nomedia', 'a.jpg']);
  expect(fs.readFileSync(path.join(statusDirectory, 'a.jpg'), 'utf8')).toBe('photo');
});

test('a reconcile requested during a save does not adopt the new file', async () => {
  const { startProcess, writeStatus } = await installAndroidApp({ autosave: true });
  const galleryCalls: string[] = [];
  let reconcileRun;
  const app = await startProcess(async (call, proceed) => {
    if (call === 'gallery.add') reconcileRun = app.library.reconcile();
    const result = await proceed();
    if (call.startsWith('gallery.')) galleryCalls.push(call);
    return result;
  });
  writeStatus('a.mp4', 'video');
  await scanAndAutosave(app);
  await reconcileRun;
  expect(galleryCalls.slice(-2)).toEqual(['gallery.add', 'gallery.list']);
  expect(shown(app.library).map((media) => media.source)).toEqual(['messaging']);
});

test('a delete skips a file that was moved to another album in the Gallery', async () => {
  const { app, phone, writeStatus } = await installAndroidApp({ autosave: true });
  writeStatus('a.jpg', 'photo');
  await scanAndAutosave(app);
  const [{ id, fileUri }] = shown(app.library);
  phone.galleryApp.move(fileUri, 'Pictures/Family/a.jpg');
  expect(await app.library.remove([id])).toEqual({ removed: 0, alreadyGone: 1, failed: 0 });
  expect(phone.galleryApp.paths()).toEqual(['Pictures/Family/a.jpg']);
});

test("a rename does not overwrite an earlier install's file of that name", async () => {
  const { app, phone, writeStatus, readGallery } = await installAndroidApp({ autosave: true });
  phone.galleryApp.put('Pictures/Amberkeep/trip.jpg', 'earlier install', { owned: false });
  writeStatus('a.jpg', 'photo');
  await scanAndAutosave(app);
  expect((await app.library.rename(shown(app.library)[0].id, 'trip')).result).toBe('renamed');
  expect(readGallery()).toEqual(['earlier install', 'photo']);
});

test("a grown status is saved when its truncated copy's MediaStore row is stale", async () => {
  const { app, phone, writeStatus } = await installAndroidApp({ autosave: true });
  writeStatus('a.jpg', 'comp');
  await scanAndAutosave(app);
  fs.rmSync(path.join(phone.dir, 'Pictures/Amberkeep/a.jpg'));
  writeStatus('a.jpg', 'complete');
  expect(await app.statuses.save(getScannedItems(app))).toMatchObject({ saved: 1, failures: [] });
});

describe('when the user denies the system delete dialog', () => {
  async function saveOneStatus() {
    const deviceBehaviour = { ownFilesWritable: false, userConfirmsDelete: false };
    const installation = await installAndroidApp({ autosave: true }, deviceBehaviour);
    installation.writeStatus('a.jpg', 'comp');
    await scanAndAutosave(installation.app);
    return installation;
  }

  async function attemptRename({ app }) {
    await app.library.rename(shown(app.library)[0].id, 'trip');
  }

  async function attemptRepair({ app, writeStatus }) {
    writeStatus('a.jpg', 'complete');
    await scanAndAutosave(app);
  }

  describe.each([
    ['a rename', attemptRename],
    ['the repair of a truncated copy', attemptRepair],
  ])('during %s', (_operation, attemptOperation) => {
    test('returning to the app does not open the dialog again', async () => {
      const installation = await saveOneStatus();
      await attemptOperation(installation);
      const { seen } = installation.phone.controls;
      const dialogCount = seen.deleteDialogs;

      await installation.app.library.reconcile();
      await scanAndAutosave(installation.app);
      expect(dialogCount).toBeGreaterThan(0);
      expect(seen.deleteDialogs).toBe(dialogCount);
    });

    test('the Library lists every file that is left', async () => {
      const installation = await saveOneStatus();
      await attemptOperation(installation);
      const paths = namesIn(installation.app.library).map((name) => `Pictures/Amberkeep/${name}`);
      expect(paths.sort()).toEqual(installation.phone.galleryApp.paths());
    });
  });
});

describe('a headless background run', () => {
  async function installAndCloseApp(settings = {}) {
    const installation = await installAndroidApp({ ...BACKGROUND_SETTINGS, ...settings });
    installation.phone.controls.setForeground(false);
    installation.phone.controls.closeWindow();
    return installation;
  }

  /** No timer fires, and every time slice is overdue, so any wait on a timer hangs the test. */
  function freezeTimers() {
    vi.useFakeTimers({ toFake: ['setTimeout', 'setInterval'] });
    let elapsedMs = 0;
    const nowSpy = vi.spyOn(performance, 'now').mockImplementation(() => (elapsedMs += 20));
    onTestFinished(() => {
      nowSpy.mockRestore();
      vi.useRealTimers();
    });
  }

  test('saves, repairs and purges while no timer fires', async () => {
    const { app, clock, startProcess, writeStatus, readGallery } = await installAndCloseApp({
      historyRetentionDays: 7,
    });
    writeStatus('a.mp4', 'comp');
    await scanAndAutosave(app);
    await app.history.record({ jobId: 'job', displayName: 'old', source: 'web', result: 'done' });
    clock.jump(8 * DAY_MS);
    writeStatus('a.mp4', 'complete');
    writeStatus('b.jpg', 'photo');

    freezeTimers();
    const headlessApp = await startProcess();
    await headlessApp.background.run();
    await headlessApp.history.load();
    expect(readGallery()).toEqual(['complete', 'photo']);
    expect(headlessApp.history.store.getState().entries).toEqual([]);
  });

  test('on a full disk leaves the status for the next run', async () => {
    const { phone, startProcess, writeStatus, readGallery } = await installAndCloseApp();
    writeStatus('a.jpg', 'photo');
    phone.controls.setFreeBytes(0);
    await Promise.allSettled([(await startProcess()).background.run()]);
    expect(readGallery()).toEqual([]);

    phone.controls.setFreeBytes(null);
    await (await startProcess()).background.run();
    expect(readGallery()).toEqual(['photo']);
  });

  test('saves each status once when the user opens the app and taps Save', async () => {
    const { phone, startProcess, writeStatus, readGallery } = await installAndCloseApp();
    const names = ['a.jpg', 'b.mp4', 'c.jpg', 'd.mp4'];
    for (const name of names) writeStatus(name, name);
    const app = await startProcess();

    const backgroundRun = app.background.run();
    phone.controls.setForeground(true);
    await app.statuses.scan();
    await Promise.all([
      backgroundRun,
      app.library.reconcile(),
      app.statuses.save(getScannedItems(app)),
      scanAndAutosave(app),
    ]);
    expect(readGallery()).toEqual(names);
  });
});
