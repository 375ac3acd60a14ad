import { KIB, MINUTE_MS } from '@/constants/limits';
import { mediaBytes } from '../support/mediaBytes';
import { HALF_SIZE, STALLED_VIDEO, test, VIDEO_BYTES } from './linkScreen';
import { expect } from './support';

// The remaining half, plus one 64 KiB comparison for the replacement and one for the resume.
const MAX_BYTES_SENT = HALF_SIZE + 2 * 64 * KIB;

async function submitNewUrl(page, url: string) {
  const field = page.getByRole('textbox', { name: 'New address' });
  await field.fill(url);
  await field.press('Enter');
}

test.beforeEach(async ({ app, page, web, linkScreen }) => {
  await page.clock.install();
  const file = web.serve('/old/trip.mp4', STALLED_VIDEO);
  await linkScreen.openScreen();
  await linkScreen.downloadLink(file.url);
  await expect(linkScreen.getJob('trip.mp4')).toContainText('50%');
  await app.button('Pause').click();
  file.change({ status: 403 });
  await app.button('Resume').click();
  await expect(linkScreen.getJob('trip.mp4')).toContainText('This link has expired');
});

test('Replace link keeps the downloaded bytes', async ({ app, page, web, linkScreen }) => {
  const newFile = web.serve('/new/trip.mp4', { body: VIDEO_BYTES });
  await app.button('Replace link').click();
  await submitNewUrl(page, newFile.url);

  await linkScreen.expectSavedVideo('trip.mp4');
  expect(newFile.bytesSent()).toBeLessThanOrEqual(MAX_BYTES_SENT);
});

test('Replace link shows the error of an invalid URL', async ({ app, page, web }) => {
  await app.button('Replace link').click();
  await submitNewUrl(page, `${web.origin.replace('https', 'http')}/trip.mp4`);
  await expect(page.getByText('HTTPS links only')).toBeVisible();
});

test('Replace link reports being offline', async ({ app, page, phone, web }) => {
  phone.controls.setConnection('offline');
  await expect(app.button('Check')).toBeDisabled();
  await app.button('Replace link').click();
  await submitNewUrl(page, `${web.origin}/new/trip.mp4`);
  await expect(page.getByRole('dialog')).toContainText("You're offline");
});

test('dismissing Replace link aborts its check', async ({ app, page, web }) => {
  const newFile = web.serve('/new/trip.mp4', { silent: true });
  await app.button('Replace link').click();
  // With the page's timers paused, the check's own timeout cannot close the request.
  await page.clock.pauseAt(Date.now() + MINUTE_MS);
  await submitNewUrl(page, newFile.url);
  await expect.poll(() => newFile.requests.length).toBeGreaterThan(0);

  await app.back();
  await expect.poll(() => newFile.requests.every(({ closed }) => closed)).toBe(true);
});

test('a link shared in closes the open dialog', async ({ app, page, phone, web, linkScreen }) => {
  const sharedUrl = `${web.origin}/new/trip.mp4`;
  await app.button('Replace link').click();
  await page.getByRole('dialog').waitFor();

  phone.controls.shareText(sharedUrl);

  await expect(page.getByRole('dialog')).toHaveCount(0);
  await expect(linkScreen.field).toHaveValue(sharedUrl);
});

test('downloading the same file from a new URL continues the expired job', async ({
  web,
  linkScreen,
}) => {
  const newFile = web.serve('/new/trip.mp4', { body: VIDEO_BYTES });
  await linkScreen.downloadLink(newFile.url);

  await linkScreen.expectSavedVideo('trip.mp4');
  await expect(linkScreen.getJob('trip.mp4')).toBeHidden();
  expect(newFile.bytesSent()).toBeLessThanOrEqual(MAX_BYTES_SENT);
});

test('a URL of a different file replaces the job after confirmation', async ({
  app,
  page,
  web,
  linkScreen,
}) => {
  const otherBytes = mediaBytes('mp4', VIDEO_BYTES.length, 7);
  await app.button('Replace link').click();
  await submitNewUrl(page, web.serve('/other.mp4', { body: otherBytes }).url);
  await app.button('Start over').click();

  await linkScreen.expectSavedVideo('other.mp4', otherBytes);
  await expect(linkScreen.getJob('trip.mp4')).toBeHidden();
});
