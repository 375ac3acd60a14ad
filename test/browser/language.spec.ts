import type { Locator, Page } from '@playwright/test';
import arabic from '@/locales/ar.json';
import { addStatuses, tile } from './statusGrid';
import { expect, test } from './support';

async function getLeftEdge(locator: Locator): Promise<number> {
  await expect(locator).toBeVisible();
  return (await locator.boundingBox()).x;
}

/** Returns the characters of `substring` in the order in which `label` draws them from the left. */
function getVisualOrder(label: Locator, substring: string): Promise<string> {
  return label.evaluate((element, text) => {
    const startIndex = element.textContent.indexOf(text);
    const glyphs = [...text].map((character, index) => {
      const range = document.createRange();
      range.setStart(element.firstChild, startIndex + index);
      range.setEnd(element.firstChild, startIndex + index + 1);
      const { x, y } = range.getBoundingClientRect();
      return { character, x, y };
    });
    glyphs.sort((a, b) => a.y - b.y || a.x - b.x);
    return glyphs.map(({ character }) => character).join('');
  }, substring);
}

/** Selects `languageName` in the Settings screen, which must be in English. */
async function chooseLanguage(page: Page, languageName: string) {
  await page.getByRole('tab', { name: 'Settings' }).click();
  await page.getByRole('button', { name: 'Language' }).click();
  await page.getByRole('radio', { name: languageName }).click();
}

test.describe('with German as the system language', () => {
  test.use({ locale: 'de-DE' });

  test('the first launch is in German', async ({ app }) => {
    await app.open();
    await expect(app.button('Ordner auswählen')).toBeVisible();
  });

  test('the language setting overrides it', async ({ app }) => {
    await app.start({ language: 'es' });
    await expect(app.tab('Estados')).toBeVisible();
  });
});

test('a change of system language applies on return to the app', async ({ app, page }) => {
  await app.start();
  await app.leaveAndReturn(() =>
    page.evaluate(() => {
      Object.defineProperty(navigator, 'languages', { value: ['fr-FR'] });
    }),
  );
  await expect(app.tab('Statuts')).toBeVisible();
});

test('a language chosen in Settings applies at once', async ({ app, page }) => {
  await app.start();
  await chooseLanguage(page, 'Français');
  await expect(page.getByRole('heading', { name: 'Paramètres' })).toBeVisible();
});

test('a language chosen in Settings persists across a restart', async ({ app, page }) => {
  await app.start();
  await chooseLanguage(page, 'Français');
  await expect.poll(app.readSettings).toMatchObject({ language: 'fr' });

  await app.restart();

  await expect(app.tab('Statuts')).toBeVisible();
});

test('choosing Arabic mirrors the tab bar without a restart', async ({ app, page }) => {
  await app.start();
  await chooseLanguage(page, 'العربية');

  const firstTabEdge = await getLeftEdge(app.tab(arabic.tabs.Statuses));
  const lastTabEdge = await getLeftEdge(app.tab(arabic.tabs.Settings));
  expect(firstTabEdge).toBeGreaterThan(lastTabEdge);
});

test.describe('with Arabic as the system language', () => {
  test.use({ locale: 'ar-EG' });

  test('the grid starts at the right', async ({ app, phone }) => {
    addStatuses(phone, ['first.jpg', 'second.jpg']);
    await app.start();

    const firstTileEdge = await getLeftEdge(tile(app, 'first.jpg'));
    const secondTileEdge = await getLeftEdge(tile(app, 'second.jpg'));
    expect(firstTileEdge).toBeGreaterThan(secondTileEdge);
  });

  test('https:// at the end of a message is drawn left to right', async ({ app, page }) => {
    await app.start();
    await app.tab(arabic.tabs.Link).click();
    await page.getByRole('textbox', { name: arabic.link.field }).fill('plain text');
    await app.button(arabic.link.check).click();

    expect(await getVisualOrder(page.getByText('https://'), 'https://')).toBe('https://');
  });

  test('.Statuses is drawn with its dot on the left', async ({ app, page }) => {
    await app.open();
    await app.button(arabic.accounts.findFolder).click();

    const [leadingText] = arabic.help.hidden.text.split('.Statuses');
    const helpText = page.getByText(leadingText);
    expect(await getVisualOrder(helpText, '.Statuses')).toBe('.Statuses');
  });

  test('a file name inside a message keeps its order', async ({ app, page, phone }) => {
    phone.addToGallery({ name: 'photo.jpg' });
    await app.start();
    await app.tab(arabic.tabs.Library).click();
    await tile(app, 'photo.jpg').click();
    await app.button(arabic.common.rename).click();
    await page.getByRole('textbox', { name: arabic.library.name }).fill('2026 trip');
    await page.keyboard.press('Enter');

    const toast = page.getByRole('status').getByText('2026 trip.jpg');
    expect(await getVisualOrder(toast, '2026 trip.jpg')).toBe('2026 trip.jpg');
  });
});
