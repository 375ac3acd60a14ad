import { expect, test } from './support';

test('acceptance 11: the banner shows on Library, and never on Preview or Settings', async ({
  app,
  page,
  phone,
}) => {
  const banner = page.getByTestId('ad-slot');
  phone.addToGallery();
  await app.start({ adsConsent: 'granted' });

  for (const tab of ['Statuses', 'Link', 'Library']) {
    await app.tab(tab).click();
    await expect(banner).toBeVisible();
  }
  await app.tiles.first().click();
  await expect(app.button('Info')).toBeVisible();
  await expect(banner).toHaveCount(0);

  await app.back();
  await expect(banner).toBeVisible();
  await app.tab('Settings').click();
  await expect(banner).toHaveCount(0);
  for (const [row, heading] of [
    ['Privacy', 'What it reads'],
    ['Review consent', 'Your choices'],
  ]) {
    await app.button(row).click();
    await expect(page.getByRole('heading', { name: heading })).toBeVisible();
    await expect(banner).toHaveCount(0);
    await app.back();
  }
  expect(new Set(app.ads.loads)).toEqual(new Set([true]));
});

test('no ad loads before consent, and going on without it asks for plain ones', async ({
  app,
  page,
}) => {
  await app.open();
  await app.button('Skip').click();
  await expect(page.getByRole('switch', { name: 'Ads personalization' })).not.toBeChecked();
  await expect(page.getByRole('switch', { name: 'Crash reports' })).not.toBeChecked();
  expect(app.ads.loads).toEqual([]);

  await app.button('Continue').click();
  await expect(page.getByTestId('ad-slot')).toBeVisible();
  expect(app.ads.loads).toEqual([false]);
});

test('no ad loads on the tabs while consent is unset', async ({ app, page }) => {
  await app.start({ adsConsent: 'unset' });
  await app.tab('Library').click();
  await expect(page.getByText('Nothing saved yet.')).toBeVisible();
  await expect(page.getByTestId('ad-slot')).toHaveCount(0);
  expect(app.ads.loads).toEqual([]);
});

test('withdrawing consent changes the very next banner', async ({ app, page }) => {
  await app.start({ adsConsent: 'granted' });
  await expect(page.getByTestId('ad-slot')).toContainText('Personalized');
  await app.tab('Settings').click();
  await page.getByRole('switch', { name: 'Ads personalization' }).click();
  await app.tab('Link').click();
  await expect(page.getByTestId('ad-slot')).toContainText('Non-personalized');
  expect(app.ads.loads).toEqual([true, false]);
});

for (const outcome of ['failure', 'empty'] as const) {
  test(`an ad slot that answers "${outcome}" takes no room and blocks nothing`, async ({
    app,
    page,
    phone,
  }) => {
    app.ads.answerWith(outcome);
    phone.addStatus();
    await app.start();
    await expect.poll(() => app.ads.loads).toEqual([false]);
    await app.button('Save all new').click();
    await expect.poll(phone.galleryNames).toHaveLength(1);
    await expect(page.getByTestId('ad-slot')).toBeHidden();
  });
}
