import { expect, test } from './support';

const FONT_URL_PATTERN = /\.ttf/;

test('acceptance 12: with crash reports off, a test crash sends no payload', async ({
  app,
  page,
}) => {
  await app.start();
  await app.crash('error');
  await app.crash('rejection');
  await app.crashRender();
  await app.button('Retry').click();

  // Payloads arrive in order, so a single later payload proves that no earlier one was sent.
  await app.tab('Settings').click();
  await page.getByRole('switch', { name: 'Crash reports' }).click();
  await app.crash('error');
  await expect
    .poll(() => app.reports)
    .toEqual([{ errorCode: 'uncaught-error', screen: 'Settings' }]);
});

test('an unhandled rejection is reported as an error code and a screen name', async ({ app }) => {
  await app.start({ crashReports: true });
  await app.tab('Link').click();

  await app.crash('rejection');

  await expect
    .poll(() => app.reports)
    .toEqual([{ errorCode: 'unhandled-rejection', screen: 'Link' }]);
});

test('a render error is reported as an error code and a screen name', async ({ app }) => {
  await app.start({ crashReports: true });

  await app.crashRender();

  await expect
    .poll(() => app.reports)
    .toEqual([{ errorCode: 'render-failed', screen: 'Statuses' }]);
});

test('Retry on the error boundary remounts the app', async ({ app, page, phone }) => {
  phone.addStatus();
  await app.start();
  await app.crashRender();
  await expect(page.getByText('Something went wrong')).toBeVisible();

  await app.button('Retry').click();

  await expect(app.tiles).toHaveCount(1);
});

test.describe('when the fonts fail to load', () => {
  test.beforeEach(async ({ app, page }) => {
    app.faults.allow(FONT_URL_PATTERN);
    await page.route(FONT_URL_PATTERN, (route) => route.abort());
    await app.start({ crashReports: true });
  });

  test('the startup failure is reported', async ({ app }) => {
    await expect
      .poll(() => app.reports)
      .toContainEqual({ errorCode: 'startup-failed', screen: 'Startup' });
  });

  test('Retry runs startup again', async ({ app, page }) => {
    await expect(page.getByText('Amberkeep could not start')).toBeVisible();
    await page.unrouteAll();

    await app.button('Retry').click();

    await expect(app.tab('Statuses')).toBeVisible();
  });
});
