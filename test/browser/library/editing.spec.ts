import fs from 'node:fs';
import { expect, test } from './fixtures';

test('acceptance 9: renaming to a/b is refused, and trip is saved as trip.jpg', async ({
  phone,
  library,
}) => {
  const [photo] = await library.openWithFiles(['photo.jpg']);
  await library.selectFiles('photo.jpg');
  await library.submitRename('a/b');
  await expect(library.dialog.getByRole('alert')).toContainText("can't contain /");
  expect(phone.galleryNames()).toEqual(['photo.jpg']);

  await library.nameField.fill('trip');
  await library.nameField.press('Enter');
  await library.expectNames(['trip.jpg']);
  expect(phone.galleryNames()).toEqual(['trip.jpg']);
  expect(phone.gallery()[0].bytes.equals(photo.bytes)).toBe(true);
});

test('Rename validates on each keystroke', async ({ app, library }) => {
  await library.openWithFiles(['photo.jpg']);
  await library.selectFiles('photo.jpg');
  await app.button('Rename').click();
  await expect(library.nameField).toHaveValue('photo');

  const error = library.dialog.getByRole('alert');
  for (const [text, expectedError] of [
    ['  ', 'Enter a name.'],
    ['.hidden', "can't start with a dot"],
    ['a'.repeat(121), 'at most 120 characters'],
    ['海'.repeat(70), 'Shorten it.'],
    ['a\tb', 'control characters'],
  ]) {
    await library.nameField.fill(text);
    await expect(error).toContainText(expectedError);
  }
  await library.nameField.fill('trip');
  await expect(error).toBeHidden();
});

test('a rename collision reports the numbered name', async ({ page, phone, library }) => {
  await library.openWithFiles(['photo.jpg', 'trip.jpg']);
  await library.selectFiles('photo.jpg');
  await library.submitRename(' Trip.jpg ');
  await expect(page.getByRole('status')).toContainText('Renamed to Trip (2).jpg');
  expect(phone.galleryNames()).toEqual(['Trip (2).jpg', 'trip.jpg']);
});

test('a failed rename keeps the typed text', async ({ phone, library }) => {
  await library.openWithFiles(['photo.jpg']);
  await library.selectFiles('photo.jpg');
  phone.ports.gallery.list = () => Promise.reject(new Error('Injected gallery.list failure'));
  await library.submitRename('trip');
  await expect(library.dialog.getByRole('alert')).toContainText('could not be renamed');
  await expect(library.nameField).toHaveValue('trip');
});

test('Delete confirms once for a batch', async ({ page, phone, library }) => {
  await library.openWithFiles(['a.jpg', 'b.mp4', 'c.jpg']);
  await library.selectFiles('a.jpg', 'b.mp4');
  await library.confirmDelete();
  await expect(page.getByRole('status')).toContainText('2 files deleted.');
  await library.expectNames(['c.jpg']);
  expect(phone.galleryNames()).toEqual(['c.jpg']);
});

test('cancelling Delete keeps the files selected', async ({ app, page, phone, library }) => {
  await library.openWithFiles(['a.jpg', 'b.mp4']);
  await library.selectFiles('a.jpg', 'b.mp4');
  await app.button('Delete').click();
  await expect(library.dialog).toContainText('Delete 2 files?');
  await app.button('Cancel').click();
  await expect(page.getByRole('heading', { name: '2 selected' })).toBeVisible();
  expect(phone.galleryNames()).toEqual(['a.jpg', 'b.mp4']);
});

test('a failed delete keeps the file selected', async ({ page, phone, library }) => {
  await library.openWithFiles(['a.jpg']);
  await library.selectFiles('a.jpg');
  phone.ports.gallery.list = () => Promise.reject(new Error('Injected gallery.list failure'));
  await library.confirmDelete();
  await expect(page.getByRole('status')).toContainText('1 file could not be deleted.');
  await expect(library.getTile('a.jpg')).toHaveAttribute('aria-pressed', 'true');
});

test('deleting a missing file removes its record', async ({ page, library }) => {
  const [missing] = await library.openWithFiles(['missing.jpg', 'present.jpg']);
  await library.selectFiles('missing.jpg');
  fs.rmSync(missing.path);
  await library.confirmDelete();
  await expect(page.getByRole('status')).toContainText('File was already removed.');
  await library.expectNames(['present.jpg']);
});
