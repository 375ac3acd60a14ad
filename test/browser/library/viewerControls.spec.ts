import { expect, test } from './fixtures';

const FADED_OPACITY = /^0(\.00\d*)?$/;

test.use({ hasTouch: true });

test('a touch on a faded button only shows the controls', async ({ app, library, viewer }) => {
  await library.openWithFiles(['a.jpg']);
  await library.getTile('a.jpg').click();
  await expect(viewer.bottomBar).toHaveCSS('opacity', FADED_OPACITY);
  await app.button('Delete').tap();
  await expect(viewer.bottomBar).toHaveCSS('opacity', '1');
  await expect(library.dialog).toBeHidden();
});

test('a keyboard activates a faded button', async ({ app, library, viewer }) => {
  await library.openWithFiles(['a.jpg']);
  await library.getTile('a.jpg').click();
  await expect(viewer.bottomBar).toHaveCSS('opacity', FADED_OPACITY);
  await app.button('Favourite').press('Enter');
  await expect(app.button('Favourite')).toHaveAttribute('aria-pressed', 'true');
});

test('the controls reappear when playback stops', async ({ app, library, viewer }) => {
  await viewer.loopVideos();
  await library.openWithFiles(['a.mp4']);
  await library.getTile('a.mp4').click();
  await expect(viewer.bottomBar).toHaveCSS('opacity', FADED_OPACITY);
  await app.leaveAndReturn(() => expect(viewer.video).toHaveJSProperty('paused', true));
  await expect(viewer.bottomBar).toHaveCSS('opacity', '1');
});

test('a tap on the media toggles the controls', async ({ app, library, viewer }) => {
  await viewer.loopVideos();
  await library.openWithFiles(['a.mp4']);
  await library.getTile('a.mp4').click();
  await app.button('Pause').click();
  await expect(app.button('Play')).toBeVisible();

  await viewer.root.tap();
  await expect(viewer.bottomBar).toHaveCSS('opacity', FADED_OPACITY);
  await viewer.root.tap();
  await expect(viewer.bottomBar).toHaveCSS('opacity', '1');
});

test('with reduced motion, paging draws no intermediate frame', async ({
  app,
  page,
  library,
  viewer,
}) => {
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await library.openWithFiles(['a.jpg', 'b.jpg']);
  await library.getTile('a.jpg').click();
  await viewer.expectPage('a.jpg');
  const positions = await viewer.root.getByRole('img').evaluateHandle((image) => {
    const centres = new Set<number>();
    const recordFrame = () => {
      const { x, width } = image.getBoundingClientRect();
      centres.add(Math.round(x + width / 2));
      requestAnimationFrame(recordFrame);
    };
    recordFrame();
    return centres;
  });

  await app.button('Next').click();
  await viewer.expectPage('b.jpg');
  await expect.poll(() => positions.evaluate((centres) => centres.size)).toBe(2);
});
