import { DAY_MS } from '@/constants/limits';
import type { HistoryEntry } from '@/models/history';
import { createHistoryService } from '@/services/history';
import type { TestPhone } from '../support';
import { createSizedFile, expect, STATUS_NAME, test } from './fixtures';

async function addHistoryEntry(
  { ports }: TestPhone,
  displayName: string,
  result: HistoryEntry['result'],
  ageDays: number,
) {
  const clock = { ...ports.clock, now: () => Date.now() - ageDays * DAY_MS };
  const history = createHistoryService({ ports: { ...ports, clock } });
  await history.load();
  await history.record({ jobId: displayName, displayName, source: 'web', result });
}

test('acceptance 10: with 7 days of retention, a restart removes an 8-day-old entry and keeps its file', async ({
  app,
  page,
  phone,
  library,
}) => {
  await addHistoryEntry(phone, 'recent.jpg', 'done', 6);
  await library.openWithFiles(['recent.jpg', 'old.jpg']);
  await app.button('Storage & History').click();
  await app.button('Auto-delete history.*').click();
  await page.getByRole('radio', { name: '7 days' }).click();
  await library.expectStoredSettings({ historyRetentionDays: 7 });

  await library.restartApp(() => addHistoryEntry(phone, 'old.jpg', 'done', 8));
  await library.expectNames(['recent.jpg', 'old.jpg']);
  await app.button('Storage & History').click();
  await expect(page.getByTestId('history-entry')).toHaveText([/recent\.jpg/]);
  expect(phone.galleryNames()).toEqual(['old.jpg', 'recent.jpg']);
});

test('storage is totalled by type and by source', async ({ app, page, phone, library }) => {
  await library.openWithFiles([
    createSizedFile(STATUS_NAME, 1),
    createSizedFile('a.jpg', 2),
    createSizedFile('b.mp4', 4),
  ]);
  phone.controls.setFreeBytes(9e9);
  await app.button('Storage & History').click();
  await expect(page.getByText('7 MB', { exact: true })).toBeVisible();
  await expect(page.getByRole('listitem')).toHaveText(
    [
      'Photos 2 files 3 MB',
      'Videos 1 file 4 MB',
      'Partial downloads 0 B',
      'Free space 9 GB',
      'WhatsApp 1 file 1 MB',
      'Instagram 0 B',
      'Facebook 0 B',
      'Links 2 files 6 MB',
    ],
    { useInnerText: true },
  );
});

test('See the largest files resets the filters each time', async ({ app, library }) => {
  await library.openWithFiles([
    createSizedFile('a.jpg', 1),
    createSizedFile('b.mp4', 3),
    createSizedFile('c.jpg', 2),
  ]);
  for (const tab of ['Images', 'Videos']) {
    await app.tab(tab).click();
    await library.searchField.fill('a');
    await app.button('Storage & History').click();
    await app.button('See the largest files').click();
    await library.expectNames(['b.mp4', 'c.jpg', 'a.jpg']);
    await expect(library.getTile('b.mp4')).toContainText('3 MB');
  }
});

test('See the largest files does not change the stored sort or layout', async ({
  app,
  library,
}) => {
  await library.openWithFiles([createSizedFile('a.jpg', 1), createSizedFile('b.jpg', 2)]);
  await app.button('Storage & History').click();
  await app.button('See the largest files').click();
  await library.expectNames(['b.jpg', 'a.jpg']);

  await app.tab('Statuses').click();
  await app.tab('Library').click();
  await library.expectNames(['a.jpg', 'b.jpg']);
  await library.expectStoredSettings({ sort: 'date', layout: 'grid' });
});

test('the history lists each result, newest first', async ({ app, page, phone, library }) => {
  await addHistoryEntry(phone, 'instagram.com', 'unavailable', 400);
  await addHistoryEntry(phone, 'c.jpg', 'cancelled', 8);
  await addHistoryEntry(phone, 'b.jpg', 'failed', 2);
  await addHistoryEntry(phone, 'a.jpg', 'done', 1);
  await library.openWithFiles([]);
  await app.button('Storage & History').click();
  await expect(page.getByTestId('history-entry')).toHaveText([
    /a\.jpg.*Done/,
    /b\.jpg.*Failed/,
    /c\.jpg.*Cancelled/,
    /instagram\.com.*Unavailable/,
  ]);
});

test('Clear empties the history and keeps the files', async ({ app, page, phone, library }) => {
  await addHistoryEntry(phone, 'a.jpg', 'done', 1);
  await library.openWithFiles(['a.jpg']);
  await app.button('Storage & History').click();
  await expect(page.getByTestId('history-entry')).toHaveCount(1);

  await app.button('Clear').click();
  await library.dialog.getByRole('button', { name: 'Clear' }).click();
  await expect(page.getByRole('status')).toContainText('History cleared.');
  await expect(page.getByTestId('history-entry')).toHaveCount(0);
  expect(phone.galleryNames()).toEqual(['a.jpg']);
});
