import fs from 'node:fs';
import { addStatuses, expectBadges, expectTiles, tile } from './statusGrid';
import { expect, test } from './support';

test('acceptance 3: two selected statuses reach the gallery and the Library', async ({
  app,
  page,
  phone,
}) => {
  const [photo, , video] = addStatuses(phone, ['a.jpg', 'b.jpg', 'c.mp4']);
  await app.start({ sort: 'name', sortDescending: false });
  await app.longPress(tile(app, 'a.jpg'));
  await app.tab('Videos').click();
  await tile(app, 'c.mp4').click();
  await app.button('Save').click();

  await expect(page.getByRole('status')).toContainText('2 statuses saved');
  expect(phone.gallery()).toMatchObject([
    { folder: 'Pictures/Amberkeep', name: 'a.jpg' },
    { folder: 'Movies/Amberkeep', name: 'c.mp4' },
  ]);
  expect(phone.gallery().map(({ bytes }) => bytes)).toEqual([photo.bytes, video.bytes]);
  await expectBadges(app, ['c.mp4']);
  await app.tab('Images').click();
  await expectBadges(app, ['a.jpg']);

  await app.restart();
  await expectBadges(app, ['a.jpg']);
  await app.tab('Library').click();
  await app.tab('WhatsApp').click();
  await expectTiles(app, ['a.jpg', 'c.mp4']);
});

test('acceptance 4: saving again says "Already saved" and adds nothing', async ({
  app,
  page,
  phone,
}) => {
  const [photo] = addStatuses(phone, ['a.jpg', 'b.jpg']);
  await app.start();
  await tile(app, 'a.jpg').click();
  await app.button('Save').click();
  await expect(page.getByRole('status')).toContainText('Saved to Pictures/Amberkeep');

  await app.button('Save').click();
  await expect(page.getByRole('status')).toContainText('Already saved');
  expect(phone.gallery().map(({ bytes }) => bytes)).toEqual([photo.bytes]);
  await app.back();
  await app.tab('Library').click();
  await expectTiles(app, ['a.jpg']);
});

test('Save all new keeps both kinds, and counts one that expired', async ({ app, page, phone }) => {
  const [expiring] = addStatuses(phone, ['gone.mp4', 'a.jpg', 'b.mp4']);
  await app.start();
  await expectTiles(app, ['a.jpg']);
  fs.rmSync(expiring.path);
  await app.button('Save all new').click();

  await expect(page.getByRole('status')).toContainText(
    '2 statuses saved 1 status expired before it could be saved',
  );
  expect(phone.galleryNames()).toEqual(['a.jpg', 'b.mp4']);
  await expect(page.getByText('All saved')).toBeVisible();
});

test('Hide saved filters the grid, but not an open Preview', async ({ app, page, phone }) => {
  addStatuses(phone, ['a.jpg', 'b.jpg']);
  await app.start();
  await page.getByRole('switch', { name: 'Hide saved' }).click();
  await tile(app, 'a.jpg').click();
  await app.button('Save').click();
  await expect(page.getByRole('status')).toContainText('Saved to');
  await expect(page.getByText('1 of 2')).toBeAttached();

  await app.back();
  await expectTiles(app, ['b.jpg']);
  await app.button('Save all new').click();
  await app.button('Show everything').click();
  await expectBadges(app, ['a.jpg', 'b.jpg']);
});

test('a full disk is named, and the selection stays for another try', async ({
  app,
  page,
  phone,
}) => {
  addStatuses(phone, ['a.jpg']);
  await app.start();
  phone.controls.setFreeBytes(1000);
  await app.longPress(tile(app, 'a.jpg'));
  await app.button('Save').click();
  await expect(page.getByRole('status')).toContainText('Not enough space for 1 status');
  expect(phone.gallery()).toEqual([]);

  phone.controls.setFreeBytes(null);
  await app.button('Save').click();
  await expectBadges(app, ['a.jpg']);
});

test('autosave keeps statuses on start and on return, with one summary', async ({
  app,
  page,
  phone,
}) => {
  addStatuses(phone, ['a.jpg', 'b.mp4']);
  await app.start({ autosave: true });
  await expect(page.getByRole('status')).toContainText('Autosave kept 2 new statuses');
  expect(phone.galleryNames()).toEqual(['a.jpg', 'b.mp4']);

  await app.leaveAndReturn(() => phone.addStatus({ name: 'just-viewed.jpg', ageMs: 3000 }));
  await expectBadges(app, ['just-viewed.jpg', 'a.jpg']);
});

test('autosave says that space ran out until it can go on', async ({ app, page, phone }) => {
  addStatuses(phone, ['a.jpg']);
  phone.controls.setFreeBytes(1000);
  await app.start({ autosave: true });
  await expect(page.getByRole('alert')).toContainText('There is not enough space');

  phone.controls.setFreeBytes(null);
  await app.button('Retry').click();
  await expectBadges(app, ['a.jpg']);
  await expect(page.getByRole('alert')).toHaveCount(0);
});
