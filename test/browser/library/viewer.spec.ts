import { expect, test } from './fixtures';
import { performPinch, swipeAcross } from './gestures';

test.use({ hasTouch: true });

test('a swipe pages through the filtered list', async ({ app, library, viewer }) => {
  await library.openWithFiles(['a.jpg', 'clip.mp4', 'b.jpg']);
  await app.tab('Images').click();
  await library.getTile('a.jpg').click();
  await viewer.expectPage('a.jpg');

  await swipeAcross(viewer.root, -220);
  await viewer.expectPage('b.jpg');
  await expect(viewer.root).toContainText('2 of 2');
});

test('a swipe past the last page is ignored', async ({ library, viewer }) => {
  await library.openWithFiles(['a.jpg', 'b.jpg']);
  await library.getTile('b.jpg').click();
  await viewer.expectPage('b.jpg');
  await swipeAcross(viewer.root, -220);
  await viewer.expectPage('b.jpg');
  await swipeAcross(viewer.root, 220);
  await viewer.expectPage('a.jpg');
});

test('Next and Previous page without a gesture', async ({ app, library, viewer }) => {
  await library.openWithFiles(['a.jpg', 'b.jpg']);
  await library.getTile('a.jpg').click();
  await app.button('Next').click();
  await viewer.expectPage('b.jpg');
  await expect(app.button('Next')).toBeHidden();
  await app.button('Previous').click();
  await viewer.expectPage('a.jpg');
});

test('a double tap toggles between 1× and 3×', async ({ library, viewer }) => {
  await library.openWithFiles(['a.jpg']);
  await library.getTile('a.jpg').click();
  await viewer.expectPage('a.jpg');
  await viewer.root.dblclick();
  await expect.poll(viewer.getZoomScale).toBeCloseTo(3, 1);
  await viewer.root.dblclick();
  await expect.poll(viewer.getZoomScale).toBeCloseTo(1, 1);
});

test('a pinch zooms to at most 5×', async ({ library, viewer }) => {
  await library.openWithFiles(['a.jpg']);
  await library.getTile('a.jpg').click();
  await viewer.expectPage('a.jpg');
  await performPinch(viewer.root, 40, 300);
  await performPinch(viewer.root, 40, 300);
  await expect.poll(viewer.getZoomScale).toBeCloseTo(5, 1);
});

test('paging is disabled only while zoomed', async ({ library, viewer }) => {
  await library.openWithFiles(['a.jpg', 'b.jpg', 'c.jpg']);
  await library.getTile('a.jpg').click();
  await viewer.expectPage('a.jpg');
  await performPinch(viewer.root, 100, 240);
  await expect.poll(viewer.getZoomScale).toBeGreaterThan(1.2);
  await swipeAcross(viewer.root, -300);
  await swipeAcross(viewer.root, -300);
  await expect(viewer.title).toHaveText('a.jpg');

  await performPinch(viewer.root, 300, 40);
  await viewer.expectPage('a.jpg');
  await swipeAcross(viewer.root, -220);
  await viewer.expectPage('b.jpg');
});

test('Info lists size, dimensions, duration, time, source and directory', async ({
  app,
  library,
  viewer,
}) => {
  const ageMs = Date.now() - new Date(2024, 4, 17, 12).getTime();
  const [clip] = await library.openWithFiles([{ name: 'a.mp4', ageMs }]);
  await library.getTile('a.mp4').click();
  await expect.poll(viewer.getProgress).toBeGreaterThan(0);
  const { width, height, seconds } = await viewer.video.evaluate((video: HTMLVideoElement) => ({
    width: video.videoWidth,
    height: video.videoHeight,
    seconds: `${Math.round(video.duration)}`.padStart(2, '0'),
  }));

  await app.button('Info').click();
  await expect(library.dialog.getByRole('listitem')).toHaveText([
    `Size${Math.round(clip.bytes.length / 1000)} kB`,
    `Dimensions${width} × ${height}`,
    `Duration0:${seconds}`,
    /^ModifiedMay 17, 2024/,
    'SourceLinks',
    'FolderMovies/Amberkeep',
  ]);
});

for (const [name, expectedMessage] of [
  ['a.jpg', "This photo can't be shown"],
  ['a.mp4', "This video can't be played"],
]) {
  test(`an undecodable ${name} shows an explanation`, async ({ app, library, viewer }) => {
    await library.openWithFiles([{ name, bytes: 'not media' }]);
    await expect(library.getTile(name).getByTestId('no-thumbnail')).toBeVisible();
    await library.getTile(name).click();
    await expect(viewer.root.getByRole('alert')).toContainText(expectedMessage);
    await app.button('Info').click();
    await expect(library.dialog).toContainText('DimensionsUnknown');
  });
}

test('deleting the current file shows the next one', async ({ library, viewer }) => {
  await library.openWithFiles(['a.jpg', 'b.jpg', 'c.jpg']);
  await library.getTile('b.jpg').click();
  await library.confirmDelete();
  await viewer.expectPage('c.jpg');
  await expect(viewer.root).toContainText('2 of 2');
});

test('deleting the only file closes the viewer', async ({ page, library, viewer }) => {
  await library.openWithFiles(['a.mp4']);
  await library.getTile('a.mp4').click();
  await library.confirmDelete();
  await expect(viewer.root).toBeHidden();
  await expect(page.getByText('Nothing saved yet.')).toBeVisible();
});
