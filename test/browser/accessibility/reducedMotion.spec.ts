import { STALLED_VIDEO, test } from '../linkScreen';
import { expect } from '../support';

const PREFERENCES = [
  { reducedMotion: 'no-preference', pressedScale: 0.96, pressedOpacity: 1, animationCount: 1 },
  { reducedMotion: 'reduce', pressedScale: 1, pressedOpacity: 0.7, animationCount: 0 },
] as const;

for (const { reducedMotion, pressedScale, pressedOpacity, animationCount } of PREFERENCES) {
  test.describe(`prefers-reduced-motion: ${reducedMotion}`, () => {
    test.beforeEach(async ({ app, page }) => {
      await page.emulateMedia({ reducedMotion });
      await app.start();
    });

    test(`a pressed button has scale ${pressedScale} and opacity ${pressedOpacity}`, async ({
      app,
      page,
    }) => {
      const button = app.button('Refresh');
      await button.hover();
      await page.mouse.down();

      await expect(button).toHaveCSS('opacity', String(pressedOpacity));
      await expect(button).toHaveCSS(
        'transform',
        `matrix(${pressedScale}, 0, 0, ${pressedScale}, 0, 0)`,
      );
    });

    test(`an indeterminate progress bar runs ${animationCount} animation(s)`, async ({
      app,
      page,
      web,
      linkScreen,
    }) => {
      const { url } = web.serve('/a.mp4', { ...STALLED_VIDEO, noLength: true });
      await app.tab('Link').click();
      await linkScreen.downloadLink(url);
      await page.getByText('1 MB received').waitFor();

      const progressBar = page.getByRole('progressbar');
      expect(await progressBar.evaluate((bar) => bar.getAnimations({ subtree: true }).length)).toBe(
        animationCount,
      );
    });
  });
}
