import { HOUR_MS } from '@/constants/limits';
import { BUSINESS_FOLDER, STANDARD_FOLDER, statusFolderOf } from '../support/phone';
import { expectTiles } from './statusGrid';
import { expect, test } from './support';

const REFUSAL = "This doesn't look like the Statuses folder";

test('acceptance 1: a granted folder lists images and videos newest first', async ({
  app,
  page,
  phone,
}) => {
  const hoursOld = { 'a.jpg': 2, 'b.jpg': 1, 'c.jpg': 3, 'd.mp4': 5, 'e.mp4': 4 };
  for (const [name, hours] of Object.entries(hoursOld)) {
    phone.addStatus({ name, ageMs: hours * HOUR_MS, folder: BUSINESS_FOLDER });
  }
  phone.addStatus({ name: 'other-edition.jpg' });
  await app.open();
  await expect(page.getByText('only content that you own or have permission')).toBeVisible();
  await expect(page.getByText('Amberkeep is independent')).toBeVisible();

  await page.getByRole('radio', { name: 'WhatsApp Business' }).click();
  await expect(page.getByText(BUSINESS_FOLDER)).toBeVisible();
  await app.button('Choose folder').click();
  await app.pickFolder();
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await app.button('Continue').click();

  await expectTiles(app, ['b.jpg', 'a.jpg', 'c.jpg']);
  await expect(app.tab('Images')).toHaveAccessibleName('Images 3');
  await app.tab('Videos 2').click();
  await expectTiles(app, ['e.mp4', 'd.mp4']);
  await expect(page.getByRole('dialog')).toHaveCount(0);
});

test('acceptance 2: a folder with no media is refused, with Retry', async ({
  app,
  page,
  phone,
}) => {
  phone.addStatus({ name: 'notes.txt', bytes: 'not media' });
  await app.open();
  await app.button('Choose folder').click();
  await app.pickFolder();
  await expect(page.getByText(REFUSAL)).toBeVisible();

  phone.addStatus({ name: 'a.jpg' });
  await app.button('Retry').click();
  await app.pickFolder();
  await app.button('Continue').click();
  await expectTiles(app, ['a.jpg']);
});

test('the camera folder is refused, with the reason', async ({ app, page, phone }) => {
  phone.addFile('DCIM/Camera');
  await app.open();
  await app.button('Choose folder').click();
  await app.pickFolder('DCIM/Camera');
  await expect(page.getByText(REFUSAL)).toBeVisible();
  await expect(page.getByText('You chose “Camera”')).toBeVisible();

  await app.button('Cancel').click();
  await app.button('Skip').click();
  await app.button('Continue').click();
  await expect(page.getByText('Choose the Statuses folder of WhatsApp')).toBeVisible();
  await expect(app.tiles).toHaveCount(0);
});

test('cancelling the picker returns to Onboarding, which links to Help', async ({
  app,
  page,
  phone,
}) => {
  const folder = statusFolderOf('standard', '1001');
  phone.addStatus({ name: 'a.jpg', folder });
  await app.open();
  await app.button('Choose folder').click();
  await app.button('Cancel').click();
  await expect(page.getByRole('status')).toContainText('No folder was chosen');

  await page.getByRole('button', { name: "Can't find the folder?" }).click();
  await expect(page.getByText('Show hidden files')).toBeVisible();
  await expect(page.getByText(folder)).toBeVisible();
  await app.back();

  await app.button('Choose folder').click();
  await app.pickFolder(folder);
  await app.button('Continue').click();
  await expectTiles(app, ['a.jpg']);
});

test('after Skip the folder can be chosen on Statuses, and is remembered', async ({
  app,
  phone,
}) => {
  phone.addStatus({ name: 'a.jpg' });
  await app.onboard({ skip: true });
  await app.button('Choose folder').click();
  await app.pickFolder();
  await expectTiles(app, ['a.jpg']);

  await app.restart();
  await expectTiles(app, ['a.jpg']);
});

test("the other edition's folder is filed under that edition", async ({ app, page, phone }) => {
  phone.addStatus({ name: 'a.jpg' });
  await app.start({ edition: 'business', folders: [] });
  await app.button('Choose folder').click();
  await app.pickFolder(STANDARD_FOLDER);

  await expect(page.getByRole('status')).toContainText('That folder belongs to WhatsApp,');
  await expect(page.getByRole('radio', { name: 'WhatsApp', exact: true })).toBeChecked();
  await expectTiles(app, ['a.jpg']);
});
