import fs from 'node:fs';
import { PortError } from '@/ports';
import { BUSINESS_FOLDER } from '../support/phone';
import { addStatuses, expectTiles, tile } from './statusGrid';
import { expect, test } from './support';

test('the grid starts in the top third, with ages and no account menu', async ({
  app,
  page,
  phone,
}) => {
  addStatuses(phone, ['a.jpg', 'b.jpg']);
  await app.start();

  await expect(app.tiles).toHaveText(['1 h', '2 h']);
  const { y } = await app.tiles.first().boundingBox();
  expect(y).toBeLessThan(page.viewportSize().height / 3);
  await expect(page.getByRole('button', { name: 'account' })).toHaveCount(0);
});

test('an empty folder offers to open WhatsApp, and fills on return', async ({
  app,
  page,
  phone,
}) => {
  await app.onboard();
  await expect(
    page.getByText(
      'No statuses yet. View some statuses in the messaging app, then pull to refresh.',
    ),
  ).toBeVisible();

  await app.button('Open WhatsApp').click();
  await expect.poll(() => phone.controls.seen.openedApps).toEqual(['com.whatsapp']);
  await app.leaveAndReturn(() => addStatuses(phone, ['a.jpg']));
  await expectTiles(app, ['a.jpg']);
});

test('Open WhatsApp says when it is not installed', async ({ app, page, phone }) => {
  phone.controls.setInstalled('com.whatsapp.w4b', false);
  await app.start({ edition: 'business' });
  await app.button('Open WhatsApp Business').click();
  await expect(page.getByRole('status')).toContainText('WhatsApp Business is not installed');
});

test('Refresh shows what has come and gone', async ({ app, phone }) => {
  const [old] = addStatuses(phone, ['old.jpg', 'stays.jpg']);
  await app.start();
  await expectTiles(app, ['old.jpg', 'stays.jpg']);

  fs.rmSync(old.path);
  addStatuses(phone, ['new.jpg']);
  await app.button('Refresh').click();
  await expectTiles(app, ['new.jpg', 'stays.jpg']);
});

test('a long first scan shows its progress', async ({ app, page, phone }) => {
  for (let count = 0; count < 30; count++) phone.addStatus();
  const { size } = phone.ports.statusFolders;
  let resume = () => {};
  const resumed = new Promise<void>((resolve) => (resume = resolve));
  let reads = 0;
  phone.ports.statusFolders.size = async (uri) => {
    if (++reads > 20) await resumed;
    return size(uri);
  };

  await app.start();
  await expect(page.getByText('Reading statuses: 20 of 30')).toBeVisible();
  resume();
  await expect(app.tab('Images')).toHaveAccessibleName('Images 30');
});

test('each edition keeps its own folder', async ({ app, page, phone }) => {
  const edition = (name: string) => page.getByRole('radio', { name, exact: true });
  addStatuses(phone, ['friend.jpg']);
  addStatuses(phone, ['shop.jpg'], BUSINESS_FOLDER);
  await app.start();
  await expectTiles(app, ['friend.jpg']);

  await edition('WhatsApp Business').click();
  await expectTiles(app, []);
  await app.button('Choose folder').click();
  await app.pickFolder();
  await expectTiles(app, ['shop.jpg']);

  await app.restart();
  await expectTiles(app, ['shop.jpg']);
  await edition('WhatsApp').click();
  await expectTiles(app, ['friend.jpg']);
});

test('a lost grant shows a banner until the folder is granted again', async ({
  app,
  page,
  phone,
}) => {
  addStatuses(phone, ['a.jpg']);
  await app.start();
  await app.restart(phone.controls.revoke);

  await expect(page.getByRole('alert')).toContainText('Access to the Statuses folder was lost');
  await expectTiles(app, []);
  await app.button('Re-grant folder').click();
  await app.pickFolder();
  await expectTiles(app, ['a.jpg']);
  await expect(page.getByRole('alert')).toHaveCount(0);
});

test('a folder that cannot be listed for a moment offers Retry', async ({ app, page, phone }) => {
  addStatuses(phone, ['a.jpg']);
  const { list } = phone.ports.statusFolders;
  phone.ports.statusFolders.list = () => Promise.reject(new PortError('unknown'));
  await app.start();
  await expect(page.getByRole('alert')).toContainText('could not be read');

  phone.ports.statusFolders.list = list;
  await app.button('Retry').click();
  await expectTiles(app, ['a.jpg']);
});

test('a selection needs no long press, moves no tile, and ends with Back', async ({
  app,
  page,
  phone,
}) => {
  addStatuses(phone, ['a.jpg', 'b.jpg', 'c.mp4']);
  await app.start();
  const place = await app.tiles.first().boundingBox();

  await app.button('Select').click();
  await expect(app.button('Save')).toBeDisabled();
  await app.button('Select all').click();
  await expect(page.getByRole('heading', { name: '2 selected' })).toBeVisible();
  expect(await app.tiles.first().boundingBox()).toEqual(place);

  expect(await app.back()).toBe(true);
  await expect(app.tab('Library')).toBeVisible();
  await expect(page.getByRole('button', { pressed: true })).toHaveCount(0);
});

test('a file that cannot be decoded has a placeholder, and Preview says so', async ({
  app,
  page,
  phone,
}) => {
  phone.addStatus({ name: 'broken.jpg', bytes: 'not a picture' });
  phone.addStatus({ name: 'broken.mp4', bytes: 'not a video' });
  await app.start();

  for (const [tab, name, message] of [
    ['Images', 'broken.jpg', "This photo can't be shown"],
    ['Videos', 'broken.mp4', "This video can't be played"],
  ]) {
    await app.tab(tab).click();
    await expect(tile(app, name).getByTestId('no-thumbnail')).toBeVisible();
    await tile(app, name).click();
    await expect(page.getByText(message)).toBeVisible();
    await app.back();
  }
});

test('in landscape the edition switch and tabs scroll with the grid', async ({
  app,
  page,
  phone,
}) => {
  for (let index = 0; index < 30; index++) phone.addStatus();
  await page.setViewportSize({ width: 740, height: 360 });
  await app.start();
  await app.tiles.first().waitFor();
  await app.tab('Images').hover();

  await page.mouse.wheel(0, 200);

  await expect(app.tab('Images')).not.toBeInViewport();
});
