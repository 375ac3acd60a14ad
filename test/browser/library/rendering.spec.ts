import type { Locator } from '@playwright/test';
import { HOUR_MS } from '@/constants/limits';
import { createLibraryService } from '@/services/library';
import type { TestPhone } from '../support';
import { expect, test } from './fixtures';
import { performPinch } from './gestures';

const FILE_COUNT = 10_000;
// Fixed, because the time of day decides where the day headings split the rows.
const NEWEST_FILE_TIME = new Date(2024, 4, 17, 12).getTime();

/** Makes the gallery port list `FILE_COUNT` files, 48 a day, that are not on disk. */
async function seedLibrary({ ports }: TestPhone) {
  const files = Array.from({ length: FILE_COUNT }, (_, index) => ({
    uri: `content://media/external/images/media/${index + 1}`,
    name: `${index}.jpg`,
    kind: 'image' as const,
    modifiedAt: NEWEST_FILE_TIME - (index * HOUR_MS) / 2,
    durationMs: null,
  }));
  ports.gallery.list = async () => files;
  ports.gallery.size = async () => 1000;
  await createLibraryService({ ports }).reconcile();
}

/** The grid shows the newest records before the rest have loaded. */
const waitForAllRecords = (grid: Locator) =>
  expect.poll(() => grid.evaluate(({ scrollHeight }) => scrollHeight)).toBeGreaterThan(100_000);

/** Returns a function that counts the `elements` whose React props object has changed since. */
async function trackRenders(elements: Locator) {
  const tracker = await elements.page().evaluateHandle(
    (nodes) => {
      const getProps = (node) =>
        node[Object.keys(node).find((key) => key.startsWith('__reactProps'))];
      const initialProps = nodes.map(getProps);
      if (!initialProps[0]) throw new Error('elements matched no React-rendered node');
      return () => nodes.filter((node, index) => getProps(node) !== initialProps[index]).length;
    },
    await elements.elementHandles(),
  );
  return () => tracker.evaluate((countRenders) => countRenders());
}

test.describe('with 10,000 files', () => {
  test.beforeEach(({ phone }) => seedLibrary(phone));

  for (const viewport of [
    { width: 360, height: 740 },
    { width: 800, height: 1280 },
  ]) {
    test(`scrolling mounts at most 80 tiles at width ${viewport.width}`, async ({
      app,
      page,
      library,
    }) => {
      await page.setViewportSize(viewport);
      await app.start({ columns: 5 });
      await app.tab('Library').click();
      await waitForAllRecords(library.grid);

      for (const distance of [2000, 2000, 30_000, -2000, 60_000]) {
        const previousNames = await library.getNames();
        await library.grid.evaluate((grid, delta) => void (grid.scrollTop += delta), distance);
        await expect.poll(library.getNames).not.toEqual(previousNames);
        expect(await page.getByTestId('media-tile').count()).toBeLessThanOrEqual(80);
      }
    });
  }

  test('the newest files show early, and stay in view when the rest load', async ({
    app,
    phone,
    library,
  }) => {
    const { keyValue } = phone.ports;
    const readValue = keyValue.get;
    let unblockOldestPage: () => void;
    const unblocked = new Promise<void>((resolve) => (unblockOldestPage = resolve));
    keyValue.get = async (key) => {
      if (key === 'media/0') await unblocked;
      return readValue(key);
    };
    await app.start();
    await app.tab('Library').click();
    await library.getTile('15.jpg').evaluate((tile) => tile.scrollIntoView());
    await expect(library.getTile('18.jpg')).toBeInViewport();

    unblockOldestPage();
    await waitForAllRecords(library.grid);
    await expect(library.getTile('18.jpg')).toBeInViewport();
  });

  test.describe('after scrolling down', () => {
    test.beforeEach(async ({ app, library }) => {
      await app.start();
      await app.tab('Library').click();
      await waitForAllRecords(library.grid);
      await library.grid.evaluate((grid) => void (grid.scrollTop = 50_000));
      await expect(library.getTile('0.jpg')).toBeHidden();
    });

    test('a search scrolls to the first result', async ({ library }) => {
      await library.searchField.fill('99');
      await expect(library.getTile('99.jpg')).toBeInViewport();
    });

    test('pressing the active tab scrolls to the top', async ({ app, library }) => {
      await app.tab('Library').click();
      await expect(library.getTile('0.jpg')).toBeInViewport();
    });

    test('a pinch keeps the visible files in the viewport', async ({ library }) => {
      const names = await library.getNames();
      const middleTile = library.getTile(names[Math.floor(names.length / 2)]);
      await expect(middleTile).toBeInViewport();

      await performPinch(library.grid, 300, 40);
      await library.expectStoredSettings({ columns: 5 });
      await expect(middleTile).toBeInViewport();
    });
  });

  test('selecting one file re-renders one tile and no thumbnail', async ({ app, library }) => {
    await app.start();
    await app.tab('Library').click();
    await waitForAllRecords(library.grid);
    await app.button('Select').click();
    await expect(app.button('Select all')).toBeVisible();
    await expect(library.getTile('1.jpg').getByTestId('no-thumbnail')).toBeVisible();

    const countThumbnailRenders = await trackRenders(app.tiles.getByTestId('no-thumbnail'));
    const countTileRenders = await trackRenders(app.tiles);
    await library.getTile('1.jpg').click();
    await expect(library.getTile('1.jpg')).toHaveAttribute('aria-pressed', 'true');
    expect(await countTileRenders()).toBe(1);
    expect(await countThumbnailRenders()).toBe(0);
  });
});

for (const [tab, action, expectedLabel] of [
  ['Statuses', 'Save', /saved/],
  ['Library', 'Favourite', /favourite/],
] as const) {
  test(`${action} on one file re-renders one tile of ${tab}`, async ({ app, phone }) => {
    for (let index = 0; index < 6; index++) {
      phone.addStatus({ ageMs: 1.5 * HOUR_MS });
      phone.addToGallery();
    }
    await app.start();
    await app.tab(tab).click();
    await expect(app.tiles).toHaveCount(6);
    const countTileRenders = await trackRenders(app.tiles);

    await app.tiles.nth(1).click();
    await app.button(action).click();
    await app.button('Back').click();
    await expect(app.tiles.nth(1)).toHaveAccessibleName(expectedLabel);
    expect(await countTileRenders()).toBe(1);
  });
}

test('a rescan re-renders no tile of an unchanged status', async ({ app, phone }) => {
  for (let index = 0; index < 6; index++) phone.addStatus({ ageMs: 1.5 * HOUR_MS });
  await app.start();
  await expect(app.tiles).toHaveCount(6);
  const countTileRenders = await trackRenders(app.tiles);

  // The new video changes only the count on the other tab, which signals the end of the scan.
  phone.addStatus({ kind: 'video' });
  await app.button('Refresh').click();
  await expect(app.tab('Videos')).toHaveAccessibleName(/1/);
  expect(await countTileRenders()).toBe(0);
});

test('a hidden Library does not render new files until it is focused', async ({
  app,
  page,
  phone,
  library,
}) => {
  phone.addStatus({ name: 'new.jpg' });
  await library.openWithFiles([{ name: 'old.jpg', ageMs: HOUR_MS }]);
  await app.tab('Statuses').click();
  await app.button('Save all new').click();
  await expect(page.getByTestId('saved-badge')).toBeVisible();
  await library.getTile('new.jpg').click();
  await app.button('Back').click();
  // One tile in Statuses and one in the hidden Library.
  await expect(page.getByTestId('media-tile')).toHaveCount(2);

  await app.tab('Library').click();
  await library.expectNames(['new.jpg', 'old.jpg']);
});

test('a hidden grid follows a pinch only once it is focused', async ({
  app,
  page,
  phone,
  library,
}) => {
  const statusTile = page.locator('[data-testid=media-tile][aria-label^="status.jpg"]');
  const getStatusTileWidth = () => statusTile.evaluate((tile) => tile.clientWidth);
  phone.addStatus({ name: 'status.jpg' });
  await library.openWithFiles(['a.jpg']);
  const initialWidth = await getStatusTileWidth();

  await performPinch(library.grid, 300, 40);
  await library.expectStoredSettings({ columns: 5 });
  expect(await getStatusTileWidth()).toBe(initialWidth);

  await app.tab('Statuses').click();
  await expect.poll(getStatusTileWidth).toBeLessThan(initialWidth);
});
