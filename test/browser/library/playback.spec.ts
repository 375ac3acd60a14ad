import { expect, test } from './fixtures';

test.describe('while a video plays', () => {
  test.beforeEach(async ({ library, viewer }) => {
    await viewer.loopVideos();
    await library.openWithFiles(['a.jpg', 'b.mp4', 'c.mp4']);
    await library.getTile('b.mp4').click();
    await expect.poll(viewer.getProgress).toBeGreaterThan(0);
  });

  test('paging to another video stops the first', async ({ app, viewer }) => {
    const firstVideo = await viewer.video.elementHandle();
    await app.button('Next').click();
    await viewer.expectPage('c.mp4');
    await expect(viewer.video).toHaveCount(1);
    await expect(viewer.video).toHaveJSProperty('paused', false);
    expect(await firstVideo.evaluate((video: HTMLVideoElement) => video.paused)).toBe(true);
  });

  test('paging to a photo unmounts the video', async ({ app, viewer }) => {
    await app.button('Previous').click();
    await viewer.expectPage('a.jpg');
    await expect(viewer.video).toHaveCount(0);
  });

  test('Mute also applies to the next video', async ({ app, viewer }) => {
    await app.button('Mute').click();
    await expect(viewer.video).toHaveJSProperty('muted', true);
    await app.button('Next').click();
    await viewer.expectPage('c.mp4');
    await expect(viewer.video).toHaveJSProperty('muted', true);
  });

  test('leaving the app pauses it, and returning does not resume it', async ({ app, viewer }) => {
    await app.leaveAndReturn(() => expect(viewer.video).toHaveJSProperty('paused', true));
    await expect(app.button('Play')).toBeVisible();
    await expect(viewer.video).toHaveJSProperty('paused', true);
  });

  test('the scrubber seeks without resuming after Pause', async ({ app, viewer }) => {
    await app.button('Pause').click();
    await expect(app.button('Play')).toBeVisible();
    await viewer.scrubber.click();
    await expect.poll(viewer.getProgress).toBeCloseTo(0.5, 1);
    await expect(viewer.video).toHaveJSProperty('paused', true);
  });
});

test('Play restarts a video that has ended', async ({ app, library, viewer }) => {
  await library.openWithFiles(['a.mp4']);
  await library.getTile('a.mp4').click();
  await expect(viewer.video).toHaveJSProperty('ended', true);
  await app.button('Play').click();
  await expect(viewer.video).toHaveJSProperty('ended', false);
  await expect(viewer.video).toHaveJSProperty('ended', true);
});
