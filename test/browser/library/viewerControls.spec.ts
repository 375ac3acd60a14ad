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
