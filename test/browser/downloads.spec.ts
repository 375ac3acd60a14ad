import { SPARE_BYTES } from '@/constants/limits';
import { HALF_SIZE, STALLED_VIDEO, test, VIDEO_BYTES } from './linkScreen';
import { expect } from './support';

test('acceptance 6: a paused download resumes from the same byte', async ({
  app,
  web,
  linkScreen,
}) => {
  const file = web.serve('/trip.mp4', STALLED_VIDEO);
  const job = linkScreen.getJob('trip.mp4');
  await linkScreen.openScreen();
  await linkScreen.downloadLink(file.url);
  await expect(job).toContainText('1 MB of 2 MB');

  await app.button('Pause').click();
  await expect(job).toContainText('Paused');
  await expect(job.getByRole('progressbar')).toHaveAttribute('aria-valuenow', '50');
  await expect.poll(() => file.requests.every(({ closed }) => closed)).toBe(true);

  file.change({ holdAt: 1_500_000 });
  await app.button('Resume').click();
  await expect(job).toContainText('1.5 MB of 2 MB');
  expect(file.requests.at(-1)!.headers.range).toBe(`bytes=${HALF_SIZE}-`);

  file.release();
  await linkScreen.expectSavedVideo('trip.mp4');
});

test('acceptance 8: a download pauses offline and resumes with the connection', async ({
  page,
  phone,
  web,
  linkScreen,
}) => {
  const file = web.serve('/trip.mp4', STALLED_VIDEO);
  await linkScreen.openScreen();
  await linkScreen.downloadLink(file.url);
  await expect(linkScreen.getJob('trip.mp4')).toContainText('50%');

  phone.controls.setConnection('offline');
  await expect(page.getByText("You're offline")).toBeVisible();
  await expect(linkScreen.getJob('trip.mp4')).toContainText('Paused');

  file.change({ holdAt: undefined });
  phone.controls.setConnection('wifi');
  await linkScreen.expectSavedVideo('trip.mp4');
  expect(file.requests.at(-1)!.headers.range).toBe(`bytes=${HALF_SIZE}-`);
  await expect(page.getByText("You're offline")).toBeHidden();
});

test('Check and Download are disabled offline', async ({ app, phone, web, linkScreen }) => {
  await linkScreen.openScreen();
  await linkScreen.checkLink(web.serve('/trip.mp4', { body: VIDEO_BYTES }).url);
  await expect(app.button('Download')).toBeEnabled();

  phone.controls.setConnection('offline');
  await expect(app.button('Check')).toBeDisabled();
  await expect(app.button('Download')).toBeDisabled();
});

test('the Link tab counts active jobs', async ({ page, web, linkScreen }) => {
  await linkScreen.openScreen();
  await linkScreen.downloadLink(web.serve('/first.mp4', STALLED_VIDEO).url);
  await linkScreen.downloadLink(web.serve('/second.mp4', STALLED_VIDEO).url);
  await expect(page.getByRole('tab', { name: /^Link/ })).toContainText('2');
});

test('a running download shows its speed and time left', async ({ app, web, linkScreen }) => {
  const file = web.serve('/trip.mp4', { body: VIDEO_BYTES, padTo: 40e6, bytesPerSecond: 200_000 });
  await linkScreen.openScreen();
  await linkScreen.downloadLink(file.url);
  await app.button('Queue').click();
  await expect(linkScreen.getJob('trip.mp4')).toContainText(/kB\/s · \d+ min left/);
});

test.describe('a download with no length and no range support', () => {
  const UNSIZED_VIDEO = { ...STALLED_VIDEO, noLength: true, ranges: 'none' } as const;

  test('has an unknown size, an indeterminate bar and no Pause', async ({
    app,
    page,
    web,
    linkScreen,
  }) => {
    const job = linkScreen.getJob('trip.mp4');
    await linkScreen.openScreen();
    await linkScreen.checkLink(web.serve('/trip.mp4', UNSIZED_VIDEO).url);
    await expect(page.getByText('Size unknown')).toBeVisible();

    await app.button('Download').click();
    await expect(job).toContainText('1 MB received');
    await expect(job.getByRole('progressbar')).not.toHaveAttribute('aria-valuenow');
    await expect(app.button('Pause')).toBeHidden();
  });

  test('fails on a dropped connection until Retry', async ({ app, web, linkScreen }) => {
    const file = web.serve('/trip.mp4', UNSIZED_VIDEO);
    const job = linkScreen.getJob('trip.mp4');
    await linkScreen.openScreen();
    await linkScreen.downloadLink(file.url);
    await expect(job).toContainText('1 MB received');

    file.cut();
    await expect(job).toContainText('Connection lost');

    file.change({ holdAt: undefined });
    await app.button('Retry').click();
    await linkScreen.expectSavedVideo('trip.mp4');
  });
});

test('a 503 with Retry-After counts down to the retry', async ({ page, web, linkScreen }) => {
  const busyResponse = { status: 503, headers: { 'Retry-After': '50' } };
  const file = web.serve('/trip.mp4', {
    body: VIDEO_BYTES,
    when: ({ method }) => method === 'GET' && busyResponse,
  });
  const job = linkScreen.getJob('trip.mp4');
  const startTime = Date.now();
  await page.clock.install();
  await linkScreen.openScreen();
  await page.clock.setFixedTime(startTime);
  await linkScreen.downloadLink(file.url);
  await expect(job).toContainText('The server is not ready');
  await expect(job).toContainText('Trying again in 50 s');

  await page.clock.setFixedTime(startTime + 20_000);
  await expect(job).toContainText('Trying again in 30 s');

  file.change({ when: undefined });
  await page.clock.setSystemTime(startTime + 50_000);
  await page.clock.fastForward(50_000);
  await linkScreen.expectSavedVideo('trip.mp4');
});

test.describe('with Wi-Fi only on, a download on mobile data', () => {
  test.beforeEach(async ({ phone, web, linkScreen }) => {
    phone.controls.setConnection('mobile');
    await linkScreen.openScreen({ wifiOnly: true });
    await linkScreen.downloadLink(web.serve('/trip.mp4', { body: VIDEO_BYTES }).url);
    await expect(linkScreen.getJob('trip.mp4')).toContainText('Waiting for Wi-Fi');
  });

  test('sends no GET until Wi-Fi connects', async ({ phone, web, linkScreen }) => {
    expect(web.requests.map(({ method }) => method)).toEqual(['HEAD']);
    phone.controls.setConnection('wifi');
    await linkScreen.expectSavedVideo('trip.mp4');
  });

  test('starts after Allow mobile data', async ({ app, linkScreen }) => {
    await app.button('Allow mobile data').click();
    await linkScreen.expectSavedVideo('trip.mp4');
  });
});

test('a download that would leave under 50 MB free fails until there is space', async ({
  app,
  phone,
  web,
  linkScreen,
}) => {
  phone.controls.setFreeBytes(SPARE_BYTES + VIDEO_BYTES.length - 1);
  await linkScreen.openScreen();
  await linkScreen.downloadLink(web.serve('/trip.mp4', { body: VIDEO_BYTES }).url);
  await expect(linkScreen.getJob('trip.mp4')).toContainText('Finishing needs 56.4 MB free');

  phone.controls.setFreeBytes(null);
  await app.button('Retry').click();
  await linkScreen.expectSavedVideo('trip.mp4');
});

test('Cancel asks for confirmation above 50 MB received', async ({
  app,
  page,
  web,
  linkScreen,
}) => {
  const file = web.serve('/trip.mp4', { body: VIDEO_BYTES, padTo: 120e6, holdAt: 60e6 });
  await linkScreen.openScreen();
  await linkScreen.downloadLink(file.url);
  await expect(linkScreen.getJob('trip.mp4')).toContainText('50%');

  await app.button('Cancel').click();
  await expect(page.getByText('You will lose the 60 MB')).toBeVisible();
  await app.button('Discard').click();
  await expect(page.getByRole('status')).toContainText('Stopped downloading trip.mp4');
});

test('a download resumes after the app is killed', async ({ app, page, web, linkScreen }) => {
  const file = web.serve('/trip.mp4', STALLED_VIDEO);
  await linkScreen.openScreen();
  await linkScreen.downloadLink(file.url);
  await expect(linkScreen.getJob('trip.mp4')).toContainText('50%');

  await app.restart(() => file.change({ holdAt: undefined }));
  await page.getByRole('tab', { name: /^Link/ }).click();
  await linkScreen.expectSavedVideo('trip.mp4');
  expect(file.requests.at(-1)!.headers.range).toBe(`bytes=${HALF_SIZE}-`);
});
