import fs from 'node:fs';
import { HOUR_MS } from '@/constants/limits';
import { expect, SORT_BY_NAME, test } from './fixtures';

test('files added, deleted and renamed in the Gallery show on return', async ({
  app,
  phone,
  library,
}) => {
  const [deleted, renamed] = await library.openWithFiles(['a.jpg', 'b.jpg', 'c.jpg'], SORT_BY_NAME);
  await app.leaveAndReturn(() => {
    phone.addToGallery({ name: 'new.jpg' });
    fs.rmSync(deleted.path);
    fs.renameSync(renamed.path, renamed.path.replace('b.jpg', 'renamed.jpg'));
  });
  await library.expectNames(['c.jpg', 'new.jpg', 'renamed.jpg']);
});

test('a file deleted in the Gallery leaves the selection', async ({ app, page, library }) => {
  const [deleted] = await library.openWithFiles(['a.jpg', 'b.jpg']);
  await library.selectFiles('a.jpg', 'b.jpg');
  await expect(page.getByText('2 selected')).toBeVisible();
  await app.leaveAndReturn(() => fs.rmSync(deleted.path));
  await expect(page.getByText('1 selected')).toBeVisible();
});

test('the Library is rebuilt from its files after every record is lost', async ({
  app,
  phone,
  library,
}) => {
  const status = phone.addStatus();
  phone.addToGallery({ name: 'photo.jpg', ageMs: 2 * HOUR_MS });
  await app.start();
  await app.button('Save all new').click();
  await app.tab('Library').click();
  await library.expectNames([status.name, 'photo.jpg']);

  await library.restartApp(async () => {
    const { keyValue } = phone.ports;
    await keyValue.removeMany(await keyValue.keys());
    await app.storeSettings({ onboarded: true, adsConsent: 'denied' });
  });
  await library.expectNames([status.name, 'photo.jpg']);
  await app.tab('WhatsApp').click();
  await library.expectNames([status.name]);
});
