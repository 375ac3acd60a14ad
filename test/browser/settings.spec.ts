import { APP_VERSION } from '@/constants/version';
import { BUSINESS_FOLDER } from '../support/phone';
import { expect, test } from './support';

const SWITCH_NAMES = [
  'Autosave',
  'Downloads on Wi-Fi only',
  'Ads personalization',
  'Crash reports',
];
const LIGHT_THEME_TEXT_COLOR = 'rgb(41, 37, 30)';
const DARK_THEME_TEXT_COLOR = 'rgb(246, 242, 233)';

test.beforeEach(async ({ app }) => {
  await app.start();
  await app.tab('Settings').click();
});

test('every switch defaults to off', async ({ page }) => {
  for (const name of SWITCH_NAMES) {
    await expect(page.getByRole('switch', { name })).not.toBeChecked();
  }
});

test('switch values persist across a restart', async ({ app, page }) => {
  for (const name of SWITCH_NAMES) {
    await page.getByRole('switch', { name }).click();
  }
  await expect.poll(app.readSettings).toMatchObject({ crashReports: true });

  await app.restart();

  await app.tab('Settings').click();
  for (const name of SWITCH_NAMES) {
    await expect(page.getByRole('switch', { name })).toBeChecked();
  }
});

test('a change made on the reopened Consent screen shows in Settings', async ({ app, page }) => {
  await app.button('Review consent').click();
  await expect(page.getByRole('heading', { name: 'Your choices' })).toBeVisible();

  await page.getByRole('switch', { name: 'Crash reports' }).click();
  await app.button('Continue').click();

  await expect(page.getByRole('heading', { name: 'Settings' })).toBeVisible();
  await expect(page.getByRole('switch', { name: 'Crash reports' })).toBeChecked();
});

test('the default theme follows the system color scheme', async ({ page }) => {
  const title = page.getByRole('heading', { name: 'Settings' });
  await expect(title).toHaveCSS('color', LIGHT_THEME_TEXT_COLOR);

  await page.emulateMedia({ colorScheme: 'dark' });

  await expect(title).toHaveCSS('color', DARK_THEME_TEXT_COLOR);
});

test('a selected theme overrides the system color scheme', async ({ page }) => {
  await page.getByRole('radio', { name: 'Dark' }).click();

  const title = page.getByRole('heading', { name: 'Settings' });
  await expect(title).toHaveCSS('color', DARK_THEME_TEXT_COLOR);
});

test('the column count can be changed without a pinch', async ({ app, page, phone }) => {
  phone.addStatus();

  await page.getByRole('radio', { name: '2', exact: true }).click();

  await app.tab('Statuses').click();
  await app.button('Refresh').click();
  const getTileWidth = async () => (await app.tiles.boundingBox()).width;
  await expect.poll(getTileWidth).toBeGreaterThan(page.viewportSize().width / 3);
});

test('granting the Business directory lists only its statuses', async ({ app, page, phone }) => {
  phone.addStatus();
  const businessStatus = phone.addStatus({ folder: BUSINESS_FOLDER });

  await page.getByRole('radio', { name: 'WhatsApp Business' }).click();
  await app.button('Choose folder').click();
  await app.pickFolder();

  await app.tab('Statuses').click();
  await expect(app.tiles).toHaveAccessibleName(new RegExp(businessStatus.name));
});

test('the About section shows the version and both notices', async ({ page }) => {
  await expect(page.getByText(`Version ${APP_VERSION}`)).toBeVisible();
  await expect(page.getByText('that you own or have permission')).toBeVisible();
  await expect(page.getByText('Amberkeep is independent.')).toBeVisible();
});
