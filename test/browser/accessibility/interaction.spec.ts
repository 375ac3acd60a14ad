import { addStatuses, tile } from '../statusGrid';
import { expect, test } from '../support';

test.describe('selection without a long press', () => {
  test('a status is selected and saved with the keyboard', async ({ app, phone }) => {
    addStatuses(phone, ['a.jpg', 'b.jpg']);
    await app.start();
    await app.tiles.first().waitFor();

    await app.button('Select').press('Enter');
    await tile(app, 'b.jpg').press('Enter');
    await app.button('Save').press('Enter');

    await expect.poll(phone.galleryNames).toEqual(['b.jpg']);
  });

  test('a Library tile exposes its selected state', async ({ app, phone }) => {
    for (const name of ['a.jpg', 'b.jpg']) phone.addToGallery({ name });
    await app.start();
    await app.tab('Library').click();

    await app.button('Select').click();
    await tile(app, 'b.jpg').click();

    await expect(tile(app, 'a.jpg')).toHaveAttribute('aria-pressed', 'false');
    await expect(tile(app, 'b.jpg')).toHaveAttribute('aria-pressed', 'true');
  });
});

test.describe('announcements', () => {
  test('a save result enters a live region that was already mounted', async ({
    app,
    page,
    phone,
  }) => {
    addStatuses(phone, ['a.jpg', 'b.jpg']);
    await app.start();
    const liveRegion = await page.getByRole('status').elementHandle();

    await app.button('Save all new').click();

    await expect.poll(() => liveRegion.textContent()).toContain('2 statuses saved');
  });

  test('a field error is an alert', async ({ app, page }) => {
    await app.start();
    await app.tab('Link').click();
    await page.getByRole('textbox', { name: 'Link' }).fill('no link here');
    await app.button('Check').click();

    await expect(page.getByRole('alert')).toContainText('No link found');
  });
});

test.describe('an open sheet', () => {
  test.beforeEach(async ({ app, page }) => {
    await app.start();
    await page.getByRole('switch', { name: 'Hide saved' }).click();
    await app.tab('Settings').click();
    await app.button('Language').click();
    await page.getByRole('dialog', { name: 'Language' }).waitFor();
  });

  test('hides the screen below from screen readers', async ({ page }) => {
    await expect(page.getByRole('heading')).toHaveText(['Language']);
  });

  test('is not covered by an earlier toast', async ({ page }) => {
    expect(await page.getByRole('status').textContent()).toBe('');
  });
});
