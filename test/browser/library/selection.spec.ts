import { expect, test } from './fixtures';

test('selection works without a long press', async ({ app, library }) => {
  await library.openWithFiles(['a.jpg', 'b.jpg']);
  await app.button('Select').click();
  await expect(app.button('Delete')).toBeDisabled();

  await library.getTile('b.jpg').press('Enter');
  await expect(library.getTile('b.jpg')).toHaveAttribute('aria-pressed', 'true');
  await expect(app.button('Delete')).toBeEnabled();
});

test('Rename and Info are offered only for a single file', async ({ app, page, library }) => {
  await library.openWithFiles(['a.jpg', 'b.jpg', 'c.jpg']);
  await library.selectFiles('b.jpg');
  await expect(app.button('Rename')).toBeVisible();
  await expect(app.button('Info')).toBeVisible();

  await app.button('Select all').click();
  await expect(page.getByText('3 selected')).toBeVisible();
  await expect(app.button('Rename')).toBeHidden();
  await expect(app.button('Info')).toBeHidden();
});

test('Back clears the selection and restores the tab bar', async ({ app, library }) => {
  await library.openWithFiles(['a.jpg']);
  await library.selectFiles('a.jpg');
  await expect(app.tab('Library')).toBeHidden();

  await app.back();
  await expect(app.tab('Library')).toHaveAttribute('aria-selected', 'true');
  await expect(library.getTile('a.jpg')).not.toHaveAttribute('aria-pressed');
});

test('Delete skips a selected file that a filter has hidden', async ({ app, phone, library }) => {
  await library.openWithFiles(['a.jpg', 'b.mp4']);
  await library.selectFiles('a.jpg', 'b.mp4');
  await app.tab('Videos').click();
  await library.confirmDelete();
  await library.expectNames([]);
  expect(phone.galleryNames()).toEqual(['a.jpg']);
});

test('Share sends the selection in one share sheet', async ({ app, phone, library }) => {
  await library.openWithFiles(['a.jpg', 'b.mp4']);
  await library.selectFiles('a.jpg', 'b.mp4');
  await app.button('Share').click();
  await expect
    .poll(() => phone.controls.seen.shares)
    .toMatchObject([{ to: null, files: [{ name: 'a.jpg' }, { name: 'b.mp4' }] }]);
});

test('Repost sends the selection to the installed edition', async ({ app, phone, library }) => {
  phone.controls.setInstalled('com.whatsapp.w4b', false);
  await library.openWithFiles(['a.jpg']);
  await library.selectFiles('a.jpg');
  await app.button('Repost').click();
  await expect
    .poll(() => phone.controls.seen.shares)
    .toMatchObject([{ to: 'com.whatsapp', files: [{ name: 'a.jpg' }] }]);
});

test('favourites persist across a restart', async ({ app, library }) => {
  await library.openWithFiles(['a.jpg', 'b.jpg', 'c.jpg']);
  await library.selectFiles('a.jpg', 'c.jpg');
  await app.button('Favourite').click();
  await expect(library.getTile('c.jpg')).toHaveAccessibleName('c.jpg, Photo, favourite');

  await library.restartApp();
  await library.favouritesFilter.click();
  await library.expectNames(['a.jpg', 'c.jpg']);
});

test('a failed Favourite keeps the selection', async ({ app, page, phone, library }) => {
  await library.openWithFiles(['a.jpg']);
  await library.selectFiles('a.jpg');
  phone.ports.keyValue.setMany = () => Promise.reject(new Error('Injected setMany failure'));
  await app.button('Favourite').click();
  await expect(page.getByRole('status')).toContainText('Favourites could not be updated.');
  await expect(library.getTile('a.jpg')).toHaveAttribute('aria-pressed', 'true');
});

test('Favourite unmarks a selection of favourites', async ({ app, page, library }) => {
  await library.openWithFiles(['a.jpg', 'b.jpg']);
  await library.selectFiles('a.jpg');
  await app.button('Favourite').click();
  await library.favouritesFilter.click();
  await library.expectNames(['a.jpg']);

  await library.selectFiles('a.jpg');
  await app.button('Favourite').click();
  await expect(page.getByText('No favourites here yet.')).toBeVisible();
});
