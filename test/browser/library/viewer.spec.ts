import fs from 'node:fs';
import { HOUR_MS } from '@/constants/limits';
import { expect, test } from './fixtures';
import {
  performPinch,
  performSwipe,
  performDownwardSwipe,
  performSwipeFromCentre,
} from './gestures';

test.use({ hasTouch: true });

test('a swipe pages through the filtered list', async ({ app, library, viewer }) => {
  await library.openWithFiles(['a.jpg', 'clip.mp4', 'b.jpg']);
  await app.tab('Images').click();
  await library.getTile('a.jpg').click();
  await viewer.expectPage('a.jpg');

  await performSwipe(viewer.root, -220);
  await viewer.expectPage('b.jpg');
  await expect(viewer.root).toContainText('2 of 2');
});

test('a swipe past the last page is ignored', async ({ library, viewer }) => {
  await library.openWithFiles(['a.jpg', 'b.jpg']);
  await library.getTile('b.jpg').click();
  await viewer.expectPage('b.jpg');
  await performSwipe(viewer.root, -220);
  await viewer.expectPage('b.jpg');
  await performSwipe(viewer.root, 220);
  await viewer.expectPage('a.jpg');
});

test('a swipe that starts on the Next button moves one page', async ({ app, library, viewer }) => {
  await library.openWithFiles(['a.jpg', 'b.jpg', 'c.jpg']);
  await library.getTile('a.jpg').click();
  await viewer.expectPage('a.jpg');
  await performSwipeFromCentre(app.button('Next'), -220);
  await viewer.expectPage('b.jpg');
  await expect(viewer.title).toHaveText('b.jpg');
});

test('a swipe to the right shows the next page in Arabic', async ({
  app,
  phone,
  library,
  viewer,
}) => {
  phone.addStatus({ name: 'a.jpg' });
  phone.addStatus({ name: 'b.jpg', ageMs: 2 * HOUR_MS });
  await app.start({ language: 'ar' });
  await library.getTile('a.jpg').click();
  await viewer.expectPage('a.jpg');
  await performSwipe(viewer.root, 220);
  await viewer.expectPage('b.jpg');
});

test('only a long downward swipe closes the viewer', async ({ library, viewer }) => {
  await library.openWithFiles(['a.jpg']);
  await library.getTile('a.jpg').click();
  await viewer.expectPage('a.jpg');
  await performDownwardSwipe(viewer.root, 100);
  await viewer.expectPage('a.jpg');
  await performDownwardSwipe(viewer.root, 300);
  await expect(viewer.root).toBeHidden();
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

test('zooming loads the photo at full size', async ({ library, viewer }) => {
  const fullSizeImage = viewer.root.locator('img[style*="object-fit: fill"]');
  await library.openWithFiles(['a.jpg']);
  await library.getTile('a.jpg').click();
  await viewer.expectPage('a.jpg');
  await expect(fullSizeImage).toHaveCount(0);
  await performPinch(viewer.root, 100, 240);
  await expect(fullSizeImage).toHaveCount(1);
});

test('paging is disabled only while zoomed', async ({ library, viewer }) => {
  await library.openWithFiles(['a.jpg', 'b.jpg', 'c.jpg']);
  await library.getTile('a.jpg').click();
  await viewer.expectPage('a.jpg');
  await performPinch(viewer.root, 100, 240);
  await expect.poll(viewer.getZoomScale).toBeGreaterThan(1.2);
  await performSwipe(viewer.root, -300);
  await performSwipe(viewer.root, -300);
  await expect(viewer.title).toHaveText('a.jpg');

  await performPinch(viewer.root, 300, 40);
  await viewer.expectPage('a.jpg');
  await performSwipe(viewer.root, -220);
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

test('a file renamed out of the search results stays open', async ({ library, viewer }) => {
  await library.openWithFiles(['IMG 1.jpg', 'IMG 2.jpg']);
  await library.searchField.fill('img');
  await library.getTile('IMG 1.jpg').click();
  await library.submitRename('trip');
  await viewer.expectPage('trip.jpg');
  await expect(viewer.root).toContainText('1 of 2');
});

test('an expired status is replaced by the next one, with a message', async ({
  app,
  page,
  phone,
  library,
  viewer,
}) => {
  const expiring = phone.addStatus({ name: 'a.jpg' });
  phone.addStatus({ name: 'b.jpg', ageMs: 2 * HOUR_MS });
  await app.start();
  await library.getTile('a.jpg').click();
  await viewer.expectPage('a.jpg');

  await app.leaveAndReturn(() => fs.rmSync(expiring.path));
  await expect(page.getByRole('status')).toContainText('That status is no longer available.');
  await viewer.expectPage('b.jpg');
});

test('the viewer keeps its file when an earlier one is deleted in the Gallery', async ({
  app,
  library,
  viewer,
}) => {
  const [deleted] = await library.openWithFiles(['a.jpg', 'b.jpg', 'c.jpg']);
  await library.getTile('b.jpg').click();
  await viewer.expectPage('b.jpg');

  await app.leaveAndReturn(() => fs.rmSync(deleted.path));
  await expect(viewer.root).toContainText('1 of 2');
  await viewer.expectPage('b.jpg');
});
