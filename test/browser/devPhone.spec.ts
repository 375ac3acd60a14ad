import type { Page } from '@playwright/test';
import { expect, test } from './support';

const panelOf = (page: Page) => page.getByRole('complementary', { name: 'Dev phone' });

test('more videos than the browser has connections all get a frame, bar a broken one', async ({
  app,
  phone,
}) => {
  phone.addStatus({ kind: 'video', bytes: 'not a video' });
  for (let count = 0; count < 8; count++) phone.addStatus({ kind: 'video' });
  await app.start();
  await app.tab('Videos').click();

  await expect(app.tiles).toHaveCount(9);
  const drawn = () =>
    app.tiles
      .locator('img')
      .evaluateAll((images) => images.filter((image) => image.naturalWidth > 0).length);
  await expect.poll(drawn).toBe(8);
});

test('the picker opens at the nearest folder to the hint, and refuses the root', async ({
  app,
  page,
  phone,
}) => {
  phone.makeFolder('Android/media');
  await app.open();
  await app.button('Choose folder').click();
  const picker = page.getByRole('dialog', { name: 'Folder picker' });
  await expect(picker.getByRole('heading')).toHaveText('media');

  await app.button('Internal storage').click();
  await expect(picker.getByRole('heading')).toHaveText('Internal storage');
  await expect(app.button('Use this folder')).toBeDisabled();
  await page.keyboard.press('Escape');
  await expect(picker).toBeHidden();
  await expect(app.button('Choose folder')).toBeEnabled();
});

test('an offline browser is a phone in airplane mode, whose storage still works', async ({
  app,
  context,
  phone,
}) => {
  const status = phone.addStatus();
  phone.controls.setConnection('mobile');
  app.faults.allow(/ERR_INTERNET_DISCONNECTED/);
  await app.start();

  await context.setOffline(true);
  await expect.poll(phone.controls.connection).toBe('offline');
  await app.button('Save all new').click();
  await expect.poll(phone.galleryNames).toEqual([status.name]);
  await context.setOffline(false);
  await expect.poll(phone.controls.connection).toBe('mobile');
});

test('leaving the page ends the run', async ({ app, page, phone }) => {
  await app.start();
  phone.ports.shell.keepAwake(true);
  await page.goto('about:blank');
  await expect.poll(() => phone.controls.seen.keptAwake).toBe(false);
});

test('a second tab takes the phone over', async ({ app, context, page }) => {
  await app.start();
  const second = await context.newPage();
  await second.goto(app.url);

  await expect(second.getByRole('tab', { name: 'Settings' })).toBeVisible();
  await expect(page.getByText('The app is now running in another tab.')).toBeVisible();
});

test.describe('on a wide window', () => {
  test.use({ viewport: { width: 1280, height: 800 } });

  test('the app is phone-sized beside the panel, and alone under 600 px', async ({ app, page }) => {
    await app.start({}, { panel: true });
    await app.tab('Library').click();
    await expect(panelOf(page)).toBeVisible();
    await expect(page.locator('.app')).toHaveCSS('width', '360px');

    await page.setViewportSize({ width: 599, height: 800 });
    await expect(panelOf(page)).toHaveCount(0);
    await expect(page.locator('.app')).toHaveCSS('width', '599px');
    await expect(app.tab('Library')).toHaveAttribute('aria-selected', 'true');
  });

  test("no control of the panel can be mistaken for one of the app's", async ({ app, page }) => {
    await app.start({}, { panel: true });
    await expect(app.button('Test crash')).toBeVisible();
    const buttons =
      /choose|skip|continue|retry|refresh|re-grant|select|save|share|info|rename|delete|check|download|pause|resume|cancel/i;
    const panel = panelOf(page);

    await expect(panel.getByRole('button', { name: buttons })).toHaveCount(0);
    await expect(panel.getByRole('textbox', { name: /link|search|name/i })).toHaveCount(0);
    await expect(panel.getByRole('switch', { name: /autosave|wi-fi|crash|ads/i })).toHaveCount(0);
  });

  test('the panel adds a status, then revokes the grant', async ({ app, phone }) => {
    phone.addStatus();
    await app.start({}, { panel: true });
    await expect(app.tiles).toHaveCount(1);
    await app.button('Add a photo status').click();
    await expect(app.tiles).toHaveCount(2);

    await app.button('Revoke the grant').click();
    await app.button('Refresh').click();
    await expect(app.button('Re-grant folder')).toBeVisible();
  });

  test("the panel's switches change the phone", async ({ app, page, phone }) => {
    const { connection, files, apps } = phone.ports;
    const flip = (name: string) => page.getByRole('switch', { name, exact: true }).click();
    await app.start({}, { panel: true });

    await flip('On mobile data');
    await expect.poll(connection.current).toEqual({ online: true, wifi: false });
    await flip('Airplane mode');
    await expect.poll(connection.current).toEqual({ online: false, wifi: false });
    await flip('Fill the disk');
    await expect.poll(files.freeBytes).toBe(1024);
    await flip('Installed: WhatsApp');
    await expect.poll(() => apps.isInstalled('com.whatsapp')).toBe(false);
  });

  test('each test crash reaches the reporter, and the panel lists it', async ({ app, page }) => {
    await app.start({ crashReports: true }, { panel: true });
    await expect(page.getByText('Sample banner')).toBeVisible();

    for (const [name, code] of [
      ['Test crash', 'uncaught-error'],
      ['Unhandled rejection', 'unhandled-rejection'],
      ['Render error', 'render-failed'],
    ]) {
      await app.button(name).click();
      await expect(panelOf(page).getByText(`${code} on Statuses`)).toBeVisible();
    }
  });
});
