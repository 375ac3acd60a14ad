import { expect, test } from './support';

const HOURLY_INTERVAL_MINUTES = 60;
const DAILY_INTERVAL_MINUTES = 24 * 60;
const BACKGROUND_SWITCH = { name: 'Also in the background' };
const ENABLED_SETTINGS = { autosave: true, backgroundAutosave: true };

test('enabling Autosave leaves background autosave off', async ({ app, page }) => {
  await app.start();
  await app.tab('Settings').click();

  await page.getByRole('switch', { name: 'Autosave' }).click();

  await expect(page.getByRole('switch', BACKGROUND_SWITCH)).not.toBeChecked();
});

test('enabling background autosave schedules the task hourly', async ({ app, page, phone }) => {
  await app.start({ autosave: true });
  await app.tab('Settings').click();

  await page.getByRole('switch', BACKGROUND_SWITCH).click();

  await expect.poll(() => phone.controls.seen.scheduledMinutes).toBe(HOURLY_INTERVAL_MINUTES);
});

test('disabling Autosave schedules the task daily again', async ({ app, page, phone }) => {
  await app.start(ENABLED_SETTINGS);
  await expect.poll(() => phone.controls.seen.scheduledMinutes).toBe(HOURLY_INTERVAL_MINUTES);
  await app.tab('Settings').click();

  await page.getByRole('switch', { name: 'Autosave' }).click();

  await expect.poll(() => phone.controls.seen.scheduledMinutes).toBe(DAILY_INTERVAL_MINUTES);
});

test('the task saves only the selected media kind', async ({ app, page, phone }) => {
  await app.start(ENABLED_SETTINGS);
  await expect.poll(() => phone.controls.seen.scheduledMinutes).toBe(HOURLY_INTERVAL_MINUTES);
  await app.tab('Settings').click();
  await page.getByRole('radio', { name: 'Videos' }).click();
  phone.addStatus({ kind: 'image' });
  const video = phone.addStatus({ kind: 'video' });

  await app.runBackgroundTask();

  expect(phone.galleryNames()).toEqual([video.name]);
});

test('Settings shows when the task last ran', async ({ app, page }) => {
  await app.start(ENABLED_SETTINGS);
  await app.tab('Settings').click();
  await expect(page.getByText('Has not run yet.')).toBeVisible();

  await app.runBackgroundTask();

  await expect(page.getByText('Last ran:')).toBeVisible();
});
