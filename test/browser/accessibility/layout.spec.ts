import arabic from '@/locales/ar.json';
import { expect, test } from '../support';
import { emulateFontScale } from './fontScale';
import { findClippedText, findSmallTargets } from './layoutChecks';
import { testEachScenario } from './scenarios';

const MIN_TARGET_SIZE = 48;

const CONFIGURATIONS = [
  { title: 'German at 320 wide', language: 'de', width: 320, fontScale: 1 },
  { title: 'Arabic at 320 wide', language: 'ar', width: 320, fontScale: 1 },
  { title: 'English with text at 200%', language: 'en', width: 360, fontScale: 2 },
] as const;

for (const { title, language, width, fontScale } of CONFIGURATIONS) {
  test.describe(title, () => {
    test.use({ viewport: { width, height: 640 } });

    test.beforeEach(async ({ page }) => {
      if (fontScale !== 1) await emulateFontScale(page, fontScale);
    });

    testEachScenario('no text overflows or is clipped', language, (page) =>
      page.evaluate(findClippedText),
    );
  });
}

testEachScenario('every touch target is at least 48 dp', 'en', (page) =>
  page.evaluate(findSmallTargets, MIN_TARGET_SIZE),
);

test('in Arabic the rename dialog shows the extension after the name', async ({
  app,
  page,
  phone,
}) => {
  phone.addToGallery({ name: 'trip.jpg' });
  await app.start({ language: 'ar' });
  await app.tab(arabic.tabs.Library).click();
  await app.tiles.first().click();
  await app.button(arabic.common.rename).click();

  const dialog = page.getByRole('dialog');
  const nameBox = await dialog.getByRole('textbox').boundingBox();
  const extensionBox = await dialog.getByText('.jpg').boundingBox();
  expect(extensionBox.x).toBeGreaterThan(nameBox.x);
});

test.describe('the layout checks', () => {
  for (const [expectedFault, css] of [
    ['truncated', 'width: 10px; white-space: nowrap; overflow: hidden'],
    ['wraps inside', 'width: 10px'],
    ['overflows', 'transform: translateX(400px)'],
  ]) {
    test(`report "${expectedFault}" for text styled with ${css}`, async ({ app, page }) => {
      await app.open();
      await page.getByText('Skip').evaluate(({ style }, rules) => (style.cssText += rules), css);

      expect(await page.evaluate(findClippedText)).toEqual([
        expect.stringContaining(expectedFault),
      ]);
    });
  }

  test('report a target below the minimum size', async ({ app, page }) => {
    await app.open();
    await app.button('Skip').evaluate(({ style }) => style.setProperty('max-width', '40px'));

    expect(await page.evaluate(findSmallTargets, MIN_TARGET_SIZE)).toEqual([
      expect.stringContaining('"Skip" is 40 x'),
    ]);
  });

  test('scale text up to its maxFontSizeMultiplier', async ({ app, page }) => {
    await emulateFontScale(page, 2);
    await app.open();

    await expect(page.getByText('Skip')).toHaveCSS('font-size', '28px');
    await expect(page.getByRole('heading', { name: 'Amberkeep' })).toHaveCSS('font-size', '32px');
  });
});
