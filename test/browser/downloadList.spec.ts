import { HALF_SIZE, STALLED_VIDEO, test, VIDEO_BYTES } from './linkScreen';
import { expect, sampleBytes } from './support';

test('Downloads lists active jobs in queue order, then failed, then finished', async ({
  app,
  page,
  web,
  linkScreen,
}) => {
  await page.setViewportSize({ width: 360, height: 1200 });
  await linkScreen.openScreen();
  await linkScreen.downloadLink(web.serve('/first.mp4', STALLED_VIDEO).url);
  await linkScreen.downloadLink(web.serve('/failed.mp4', { body: '<html>' }).url);
  await linkScreen.downloadLink(web.serve('/done.jpg', { body: sampleBytes('image') }).url);
  await expect(linkScreen.getFinishedJob('done.jpg')).toBeVisible();
  await linkScreen.downloadLink(web.serve('/second.mp4', STALLED_VIDEO).url);

  await app.button('Queue').click();
  await expect(page.getByTestId('job').filter({ visible: true })).toContainText([
    'first.mp4',
    'second.mp4',
    'failed.mp4',
    'done.jpg',
  ]);
});

test('Link lists only the three downloads that finished last', async ({
  page,
  web,
  linkScreen,
}) => {
  const video = web.serve('/trip.mp4', STALLED_VIDEO);
  await linkScreen.openScreen();
  await linkScreen.downloadLink(video.url);
  for (const fileName of ['a.jpg', 'b.jpg', 'c.jpg']) {
    await linkScreen.downloadLink(web.serve(`/${fileName}`, { body: sampleBytes('image') }).url);
    await expect(linkScreen.getFinishedJob(fileName)).toBeVisible();
  }

  video.release();
  await expect(page.getByTestId('job')).toHaveText([/trip\.mp4/, /c\.jpg/, /b\.jpg/]);
});

test('Link lists a running job above a newer finished one', async ({ page, web, linkScreen }) => {
  await linkScreen.openScreen();
  await linkScreen.downloadLink(web.serve('/trip.mp4', STALLED_VIDEO).url);
  await linkScreen.downloadLink(web.serve('/sea.jpg', { body: sampleBytes('image') }).url);

  await expect(page.getByTestId('job')).toHaveText([/trip\.mp4/, /sea\.jpg.*Done/]);
});

test('a retry that is due while both slots are busy is shown as queued', async ({
  page,
  web,
  linkScreen,
}) => {
  const startTime = Date.now();
  await linkScreen.openScreen();
  await page.clock.setFixedTime(startTime);
  await linkScreen.downloadLink(web.serve('/cut.mp4', { body: VIDEO_BYTES, cutAt: HALF_SIZE }).url);
  await expect(linkScreen.getJob('cut.mp4')).toContainText('Trying again in 2 s');
  for (const fileName of ['first.mp4', 'second.mp4']) {
    await linkScreen.downloadLink(web.serve(`/${fileName}`, STALLED_VIDEO).url);
    await expect(linkScreen.getJob(fileName)).toContainText('50%');
  }

  await page.clock.setFixedTime(startTime + 3000);

  await expect(linkScreen.getJob('cut.mp4')).toContainText('Waiting its turn');
});

test('the history entry of a failed download gives the reason', async ({
  app,
  page,
  web,
  linkScreen,
}) => {
  const file = web.serve('/trip.mp4', { body: VIDEO_BYTES, ranges: 'none', cutAt: HALF_SIZE });
  await linkScreen.openScreen();
  await linkScreen.downloadLink(file.url);

  await app.tab('Library').click();
  await app.button('Storage & History').click();

  await expect(page.getByTestId('history-entry')).toContainText('Connection lost');
});

test('Download does not move, so a double tap hits no other control', async ({
  app,
  phone,
  web,
  linkScreen,
}) => {
  phone.controls.setConnection('mobile');
  await linkScreen.openScreen({ wifiOnly: true });
  await linkScreen.checkLink(web.serve('/trip.mp4', STALLED_VIDEO).url);
  await expect(app.button('Download')).toBeEnabled();
  const boundsBeforeTap = await app.button('Download').boundingBox();

  await app.button('Download').dblclick();
  await expect(linkScreen.getJob('trip.mp4')).toContainText('Waiting for Wi-Fi');
  await expect.poll(() => app.button('Download').boundingBox()).toEqual(boundsBeforeTap);
});

test('a new download is announced', async ({ page, web, linkScreen }) => {
  await linkScreen.openScreen();
  await linkScreen.downloadLink(web.serve('/trip.mp4', STALLED_VIDEO).url);
  await expect(page.getByRole('status')).toContainText('Added to Downloads');
});

test('Clear finished removes a cancelled job', async ({ app, page, web, linkScreen }) => {
  await linkScreen.openScreen();
  await linkScreen.downloadLink(web.serve('/trip.mp4', STALLED_VIDEO).url);
  await app.button('Queue').click();
  await app.button('Cancel').click();
  await expect(page.getByText('Cancelled')).toBeVisible();

  await app.button('Clear finished').click();
  await expect(page.getByText('No downloads yet')).toBeVisible();
});

test('Add a link returns from the empty queue to Link', async ({ app, linkScreen }) => {
  await linkScreen.openScreen();
  await app.button('Queue').click();
  await app.button('Add a link').click();
  await expect(linkScreen.field).toBeVisible();
});

test('a finished download is announced on another tab', async ({ app, page, web, linkScreen }) => {
  const file = web.serve('/trip.mp4', STALLED_VIDEO);
  await linkScreen.openScreen();
  await linkScreen.downloadLink(file.url);
  await app.tab('Settings').click();

  file.release();
  await expect(page.getByRole('status')).toContainText('Downloaded trip.mp4');
});

test('a tap on a finished download opens its preview', async ({ app, web, linkScreen }) => {
  await linkScreen.openScreen();
  await linkScreen.downloadLink(web.serve('/sea.jpg', { body: sampleBytes('image') }).url);
  await linkScreen.getFinishedJob('sea.jpg').click();
  await expect(app.button('Info')).toBeVisible();
});
