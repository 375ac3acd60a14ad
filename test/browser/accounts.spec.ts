import { BUSINESS_FOLDER, STANDARD_FOLDER, statusFolderOf } from '../support/phone';
import { addStatuses, expectTiles } from './statusGrid';
import { expect, test, type TestPhone } from './support';

const WORK_FOLDER = statusFolderOf('standard', '1002');

test.beforeEach(({ phone }) => {
  addStatuses(phone, ['home.jpg']);
  phone.addStatus({ name: 'work.jpg', folder: WORK_FOLDER, ageMs: 600_000 });
});

const twoAccounts = (phone: TestPhone) => [
  { uri: phone.grant(STANDARD_FOLDER), edition: 'standard', label: null },
  { uri: phone.grant(WORK_FOLDER), edition: 'standard', label: 'Work' },
];

test('a second account is added, named, and shown alone or with the first', async ({
  app,
  page,
}) => {
  await app.start();
  await app.tab('Settings').click();
  await app.button('Accounts').click();
  await app.button('Add a WhatsApp account').click();
  await app.pickFolder(WORK_FOLDER);

  await app.button('Account 2').click();
  await app.button('Rename').click();
  const name = page.getByRole('textbox', { name: 'Name' });
  await name.fill('x'.repeat(31));
  await expect(page.getByText('Use at most 30 characters.')).toBeVisible();
  await name.fill(' Work ');
  await name.press('Enter');
  await app.button('Back').click();

  await app.tab('Statuses').click();
  await expectTiles(app, ['work.jpg']);
  await app.button('Work').click();
  await page.getByRole('radio', { name: 'Account 1' }).click();
  await expectTiles(app, ['home.jpg']);
  await app.button('Account 1').click();
  await page.getByRole('radio', { name: 'All accounts' }).click();
  await expectTiles(app, ['work.jpg', 'home.jpg']);
});

test('one lost grant leaves the other account working', async ({ app, page, phone }) => {
  const folders = twoAccounts(phone);
  phone.controls.revoke(WORK_FOLDER);
  await app.start({ folders, allAccounts: true });
  await expect(page.getByRole('alert')).toContainText('Access to Work was lost');
  await expectTiles(app, ['home.jpg']);

  await app.button('Re-grant folder').click();
  await app.pickFolder();
  await expectTiles(app, ['work.jpg', 'home.jpg']);
});

test('with autosave on, a lost grant of an undisplayed account is shown', async ({
  app,
  page,
  phone,
}) => {
  const folders = twoAccounts(phone);
  phone.controls.revoke(WORK_FOLDER);

  await app.start({ folders, allAccounts: false, autosave: true });

  await expect(page.getByRole('alert')).toContainText('Access to Work was lost');
});

test('with autosave on, a lost grant of the other edition is shown', async ({
  app,
  page,
  phone,
}) => {
  const businessAccount = { uri: phone.grant(BUSINESS_FOLDER), edition: 'business', label: null };
  phone.controls.revoke(BUSINESS_FOLDER);

  await app.start({ folders: [...twoAccounts(phone), businessAccount], autosave: true });

  await expect(page.getByRole('alert')).toContainText('Access to WhatsApp Business was lost');
});

test('forgetting an account keeps its saves, and takes the menu away', async ({ app, phone }) => {
  await app.start({ folders: twoAccounts(phone), allAccounts: true });
  await expectTiles(app, ['work.jpg', 'home.jpg']);
  await app.button('Save all new').click();
  await app.button('All accounts').click();
  await app.button('Manage accounts').click();
  await app.button('Work').click();
  await app.button('Forget this account').click();
  await app.button('Forget').click();
  await app.button('Back').click();

  await expectTiles(app, ['home.jpg']);
  await expect(app.button('All accounts')).toHaveCount(0);
  await expect.poll(phone.galleryNames).toEqual(['home.jpg', 'work.jpg']);
});

test('adding a directory that is already granted shows a message', async ({ app, page }) => {
  await app.start();
  await app.tab('Settings').click();
  await app.button('Accounts').click();
  await app.button('Add a WhatsApp account').click();
  await app.pickFolder(STANDARD_FOLDER);

  await expect(page.getByRole('status')).toContainText('already one of your accounts');
  await expect(app.button('Account 2')).toHaveCount(0);
});

test('a re-grant from Settings is confirmed', async ({ app, page }) => {
  await app.start();
  await app.tab('Settings').click();
  await app.button('Re-grant folder').click();
  await app.pickFolder();

  await expect(page.getByRole('status')).toContainText('Amberkeep can read the Statuses folder.');
});

test('Save all new saves only the selected account', async ({ app, page, phone }) => {
  await app.start({ folders: twoAccounts(phone), allAccounts: false });
  await app.button('Save all new').click();

  await expect(page.getByText('All saved')).toBeVisible();
  expect(phone.galleryNames()).toEqual(['home.jpg']);
});

test('Retry after a render error does not reopen the account sheet', async ({
  app,
  page,
  phone,
}) => {
  await app.start({ folders: twoAccounts(phone), allAccounts: true });
  await app.button('All accounts').click();
  await page.getByRole('dialog').waitFor();
  await app.crashRender();
  await app.button('Retry').click();

  await expectTiles(app, ['work.jpg', 'home.jpg']);
  await expect(page.getByRole('dialog')).toHaveCount(0);
});
