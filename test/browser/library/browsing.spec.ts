import { DAY_MS } from '@/constants/limits';
import { createSizedFile, expect, STATUS_NAME, test } from './fixtures';
import { performPinch } from './gestures';

test('the empty state links to Statuses', async ({ app, page, library }) => {
  await library.openWithFiles([]);
  await expect(page.getByText('Nothing saved yet.')).toBeVisible();
  await app.button('See statuses').click();
  await expect(app.tab('Statuses')).toHaveAttribute('aria-selected', 'true');
});

test('tabs filter by type and source', async ({ app, library }) => {
  await library.openWithFiles([STATUS_NAME, 'clip.mp4', 'photo.jpg']);
  const expectedByTab = {
    Images: [STATUS_NAME, 'photo.jpg'],
    Videos: ['clip.mp4'],
    WhatsApp: [STATUS_NAME],
    All: [STATUS_NAME, 'clip.mp4', 'photo.jpg'],
  };
  for (const [tab, expected] of Object.entries(expectedByTab)) {
    await app.tab(tab).click();
    await library.expectNames(expected);
  }
});

test('an empty Instagram or Facebook tab gives the reason', async ({ app, page, library }) => {
  await library.openWithFiles(['photo.jpg']);
  for (const source of ['Instagram', 'Facebook']) {
    await app.tab(source).click();
    await expect(page.getByText(new RegExp(`^${source} links .* approved provider`))).toBeVisible();
  }
});

test('a video tile shows its duration', async ({ library }) => {
  await library.openWithFiles(['clip.mp4']);
  await expect(library.getTile('clip.mp4')).toContainText(/0:0[1-9]/);
});

test('search filters on each keystroke, ignoring case and Unicode form', async ({ library }) => {
  await library.openWithFiles(['Caf\u00e9 Roma.jpg', 'cat.jpg', 'dog.jpg']);
  await library.searchField.pressSequentially('CA');
  await library.expectNames(['Caf\u00e9 Roma.jpg', 'cat.jpg']);
  await library.searchField.pressSequentially('fe\u0301 ');
  await library.expectNames(['Caf\u00e9 Roma.jpg']);
});

test('search shows the result count', async ({ page, library }) => {
  await library.openWithFiles(['car.jpg', 'cat.jpg', 'dog.jpg']);
  await library.searchField.fill('ca');
  await expect(page.getByText('2 files')).toBeVisible();
});

test('a list row has its size and date in its accessible name', async ({ library }) => {
  await library.openWithFiles(['a.jpg'], { layout: 'list' });
  await expect(library.getTile('a.jpg')).toHaveAccessibleName(/^a\.jpg, Photo, .+kB, .+ 20\d\d$/);
});

test('a hexadecimal file name comes last in the accessible name', async ({ app, library }) => {
  await library.openWithFiles([STATUS_NAME]);
  await expect(app.tiles).toHaveAccessibleName(`Photo, ${STATUS_NAME}`);
});

test('a search without matches quotes the text literally', async ({ page, library }) => {
  await library.openWithFiles(['cat.jpg']);
  const searchText = '<b>{{search}} $t(common.ok) $&';
  await library.searchField.fill(searchText);
  await expect(page.getByText(`No file here has “${searchText}” in its name.`)).toBeVisible();
});

test('Show all files resets the search and the tab', async ({ app, library }) => {
  await library.openWithFiles(['cat.jpg', 'clip.mp4']);
  await app.tab('Videos').click();
  await library.searchField.fill('cat');
  await app.button('Show all files').click();
  await expect(library.searchField).toHaveValue('');
  await library.expectNames(['cat.jpg', 'clip.mp4']);
});

test('sorts by date, name and size in both directions', async ({ library }) => {
  const [day10, beach, day2] = ['day 10.jpg', 'beach.jpg', 'Day 2.jpg'];
  await library.openWithFiles([
    createSizedFile(day10, 2),
    createSizedFile(beach, 3),
    createSizedFile(day2, 1),
  ]);
  const expectedBySort = {
    'Name, A to Z': [beach, day2, day10],
    'Name, Z to A': [day10, day2, beach],
    'Size, largest first': [beach, day10, day2],
    'Size, smallest first': [day2, day10, beach],
    'Date, oldest first': [day2, beach, day10],
    'Date, newest first': [day10, beach, day2],
  };
  for (const [sort, expected] of Object.entries(expectedBySort)) {
    await library.chooseSort(sort);
    await library.expectNames(expected);
  }
});

test('the sort and the layout persist across a restart', async ({ app, library }) => {
  await library.openWithFiles(['b.jpg', 'a.jpg']);
  await library.chooseSort('Name, A to Z');
  await app.button('Show as list').click();
  await library.expectStoredSettings({ sort: 'name', layout: 'list' });

  await library.restartApp();
  await expect(app.tiles).toHaveText([/a\.jpg.*kB/, /b\.jpg.*kB/]);
});

test('day headings appear only under the date sort', async ({ page, library }) => {
  const noon = new Date(2024, 4, 17, 12).getTime();
  const saveTimes = [noon, noon - 5000, noon - DAY_MS, noon - 9 * DAY_MS];
  await page.clock.setSystemTime(noon);
  await library.openWithFiles(saveTimes.map((time) => ({ ageMs: Date.now() - time })));
  const headings = library.grid.getByRole('heading');
  await expect(headings).toHaveText(['Today', 'Yesterday', 'May 8, 2024']);

  await library.chooseSort('Name, A to Z');
  await expect(headings).toHaveCount(0);
});

test('a pinch changes the column count between 2 and 5', async ({ app, library }) => {
  await library.openWithFiles(['a.jpg', 'b.jpg', 'c.jpg', 'd.jpg', 'e.jpg', 'f.jpg']);
  const getColumnCount = () =>
    app.tiles
      .first()
      .evaluate(({ parentElement: cell }) =>
        Math.round(cell.parentElement.clientWidth / cell.clientWidth),
      );
  await expect.poll(getColumnCount).toBe(3);
  await performPinch(library.grid, 40, 300);
  await expect.poll(getColumnCount).toBe(2);
  await performPinch(library.grid, 300, 40);
  await expect.poll(getColumnCount).toBe(5);
  await library.expectStoredSettings({ columns: 5 });
});

test.describe('in landscape', () => {
  test.use({ viewport: { width: 740, height: 360 } });

  test('the filters scroll with the grid', async ({ library }) => {
    await library.openWithFiles(['a.jpg']);
    await library.grid.evaluate((grid) => void (grid.scrollTop = grid.scrollHeight));
    await expect(library.searchField).not.toBeInViewport();
    await expect(library.getTile('a.jpg')).toBeInViewport();
  });

  test('the search field keeps focus while the results change', async ({ library }) => {
    await library.openWithFiles(['cat.jpg', 'dog.jpg']);
    await library.searchField.pressSequentially('cats');
    await library.expectNames([]);
    await expect(library.searchField).toBeFocused();
  });
});
