import { afterEach, beforeEach, expect, test } from 'vitest';
import { DAY_MS } from '@/constants/limits';
import { createServiceContainer } from '@/services';
import { createManualClock } from '../../support/clock';
import { BUSINESS_FOLDER, createTestPhone } from '../../support/phone';

let clock, phone;
beforeEach(() => {
  clock = createManualClock();
  phone = createTestPhone({ clock });
});
afterEach(() => phone.dispose());

async function installApp(change) {
  const app = createServiceContainer(phone.ports);
  const folders = [
    { uri: phone.grant(), edition: 'standard', label: null },
    { uri: phone.grant(BUSINESS_FOLDER), edition: 'business', label: null },
  ];
  await app.settings.load();
  await app.settings.update({ folders, statusFolderUri: folders[0].uri, ...change });
  return app;
}

async function runHeadlessTask() {
  phone.controls.setForeground(false);
  const app = createServiceContainer(phone.ports);
  await app.background.run();
  return app;
}

test.each([
  [7, ['recent']],
  [30, ['recent', 'old']],
  [0, ['recent', 'old']],
])('with a retention of %d days it leaves %j, and every file', async (days, expectedNames) => {
  const { history } = await installApp({ historyRetentionDays: days });
  const { name } = phone.addToGallery();
  for (const displayName of ['old', 'recent']) {
    await history.record({ jobId: displayName, displayName, source: 'web', result: 'done' });
    await clock.advance(4 * DAY_MS);
  }

  await runHeadlessTask();

  const restarted = createServiceContainer(phone.ports).history;
  await restarted.load();
  expect(restarted.store.getState().entries.map((entry) => entry.displayName)).toEqual(
    expectedNames,
  );
  expect(phone.galleryNames()).toEqual([name]);
});

test('it saves from every granted folder, and notes when', async () => {
  await installApp({ autosave: true, backgroundAutosave: true });
  const names = [phone.addStatus().name, phone.addStatus({ folder: BUSINESS_FOLDER }).name];
  const { settings } = await runHeadlessTask();
  expect(phone.galleryNames()).toEqual(names.sort());
  expect(settings.store.getState().backgroundRanAt).toBe(clock.now());
});

test.each([{ autosave: true }, { backgroundAutosave: true }])(
  '%j alone saves nothing',
  async (change) => {
    await installApp(change);
    phone.addStatus();
    await runHeadlessTask();
    expect(phone.galleryNames()).toEqual([]);
  },
);

test('beside a save on screen it leaves one copy of each', async () => {
  const app = await installApp({ autosave: true, backgroundAutosave: true });
  const names = Array.from({ length: 12 }, () => phone.addStatus().name);
  await app.statuses.scan();
  const items = Object.values(app.statuses.store.getState().listings).flatMap(
    (listing) => listing.items,
  );

  await Promise.all([app.background.run(), app.statuses.save(items)]);

  expect(phone.galleryNames()).toEqual(names.sort());
  expect(app.library.totals().all.count).toBe(12);
});

test.each([
  [{ autosave: true, backgroundAutosave: true }, 60],
  [{ autosave: true, backgroundAutosave: false }, 24 * 60],
  [{ autosave: false, backgroundAutosave: true }, 24 * 60],
])('with %j it is scheduled every %d minutes', async (change, expectedMinutes) => {
  const app = await installApp(change);
  await app.background.schedule();
  expect(phone.controls.seen.scheduledMinutes).toBe(expectedMinutes);
});

test('it sweeps the expired copies of shared files', async () => {
  const { sharing } = await installApp({});
  const { uri, name, bytes } = phone.addStatus();
  await sharing.share([{ uri, name, size: bytes.length, kind: 'image', modifiedAt: 0 }]);
  const listCopies = () => phone.ports.files.list(['cache', 'outgoing']);
  expect(await listCopies()).toHaveLength(1);

  clock.jump(DAY_MS);
  await runHeadlessTask();
  expect(await listCopies()).toEqual([]);
});
