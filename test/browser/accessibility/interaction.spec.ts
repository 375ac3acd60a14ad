import { MINUTE_MS } from '@/constants/limits';
import { test } from '../linkScreen';
import { addStatuses, tile } from '../statusGrid';
import { expect } from '../support';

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

  test('a field error is an alert', async ({ page, linkScreen }) => {
    await linkScreen.openScreen();
    await linkScreen.checkLink('no link here');

    await expect(page.getByRole('alert')).toContainText('No link found');
  });
});

test.describe('an open sheet', () => {
  test('hides the screen below from screen readers', async ({ app, page }) => {
    await app.start();
    await app.tab('Settings').click();
    await app.button('Language').click();

    await expect(page.getByRole('heading')).toHaveText(['Language']);
  });

  test('is not covered by an earlier toast', async ({ app, page }) => {
    await page.clock.install();
    await app.start();
    // With the page's timers paused, the toast's own timeout cannot dismiss it.
    await page.clock.pauseAt(Date.now() + MINUTE_MS);
    await page.getByRole('switch', { name: 'Hide saved' }).click();
    await app.tab('Settings').click();
    await expect(page.getByRole('status')).not.toBeEmpty();

    await app.button('Language').click();

    await expect(page.getByRole('status')).toBeEmpty();
  });
});
