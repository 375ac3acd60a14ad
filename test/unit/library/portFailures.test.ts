import { expect, test } from 'vitest';
import { failing } from '../../support/faults';
import { getScannedItems, installAndroidApp, scanAndAutosave } from './androidApp';
import { shown } from './harness';

// The app calls these operations with no rejection handler: from timers, events and taps.

test.each([
  'keyValue.keys',
  'keyValue.get',
  'keyValue.setMany',
  'statusFolders.list',
  'statusFolders.size',
  'statusFolders.modifiedAt',
  'files.copyIn',
  'files.size',
  'files.read',
  'files.list',
  'files.remove',
  'files.freeBytes',
  'gallery.list',
  'gallery.add',
  'gallery.rename',
  'gallery.remove',
  'gallery.size',
])('no unguarded operation rejects while %s fails', async (failingCall) => {
  const installation = await installAndroidApp({ autosave: true, historyRetentionDays: 7 });
  installation.writeStatus('a.mp4', 'comp');
  await scanAndAutosave(installation.app);
  const items = getScannedItems(installation.app);
  const [{ id }] = shown(installation.app.library);
  installation.writeStatus('a.mp4', 'complete');

  let isFailing = false;
  let failureCount = 0;
  const app = await installation.startProcess(
    failing((call) => {
      const shouldFail = isFailing && call === failingCall;
      if (shouldFail) failureCount += 1;
      return shouldFail;
    }),
  );
  isFailing = true;

  const operations = {
    loadRecent: () => app.library.loadRecent(),
    reconcile: () => app.library.reconcile(),
    autosave: () => scanAndAutosave(app),
    save: () => app.statuses.save(items),
    share: () => app.sharing.share(items),
    sweep: () => app.sharing.sweep(),
    rename: () => app.library.rename(id, 'trip'),
    remove: () => app.library.remove([id]),
    loadHistory: () => app.history.load(),
    recordHistory: () =>
      app.history.record({ jobId: 'job', displayName: 'a.jpg', source: 'web', result: 'done' }),
    purge: () => app.retention.purge(),
  };
  const rejectedNames: string[] = [];
  for (const [name, runOperation] of Object.entries(operations)) {
    await runOperation().catch(() => rejectedNames.push(name));
  }
  expect(failureCount).toBeGreaterThan(0);
  expect(rejectedNames).toEqual([]);
});
