import type { Page } from '@playwright/test';
import { SECOND_MS } from '@/constants/limits';
import type { Settings } from '@/models/settings';
import type { FileOptions } from '../../support/phone';
import { expect, sampleBytes, test as base, type AppDriver, type TestPhone } from '../support';

export { expect };

/** An adopted file with 32 hex digits for a name is attributed to WhatsApp. */
export const STATUS_NAME = `${'5e'.repeat(16)}.jpg`;
export const SORT_BY_NAME = { sort: 'name', sortDescending: false } as const;

/** Returns a decodable file that is zero-padded to `megabytes`. */
export function createSizedFile(name: string, megabytes: number): FileOptions {
  const sample = sampleBytes(name.endsWith('.mp4') ? 'video' : 'image');
  return { name, bytes: Buffer.concat([sample], megabytes * 1e6) };
}

interface Fixtures {
  library: ReturnType<typeof createLibraryDriver>;
  viewer: ReturnType<typeof createViewerDriver>;
}

export const test = base.extend<Fixtures>({
  library: ({ app, page, phone }, provide) => provide(createLibraryDriver(app, page, phone)),
  viewer: ({ page }, provide) => provide(createViewerDriver(page)),
});

function createLibraryDriver(app: AppDriver, page: Page, phone: TestPhone) {
  const dialog = page.getByRole('dialog');
  const nameField = page.getByRole('textbox', { name: 'Name' });
  const getTile = (name: string) => app.tiles.and(page.locator(`[aria-label^="${name},"]`));

  /** Sorted by screen position, because a recycling list does not preserve DOM order. */
  const getNames = () =>
    app.tiles.evaluateAll((tiles) =>
      tiles
        .map((tile) => ({
          box: tile.parentElement.getBoundingClientRect(),
          name: tile.ariaLabel.split(', ').find((part) => /\.(jpg|mp4)$/.test(part)),
        }))
        .sort((a, b) => a.box.top - b.box.top || a.box.left - b.box.left)
        .map((tile) => tile.name),
    );

  return {
    dialog,
    nameField,
    searchField: page.getByRole('textbox', { name: 'Search' }),
    favouritesFilter: page.getByRole('switch', { name: 'Favourites only' }),
    grid: page.getByTestId('media-grid').filter({ visible: true }),
    getTile,
    getNames,
    expectNames: (expected: string[]) => expect.poll(getNames).toEqual(expected),
    expectStoredSettings: (expected: Partial<Settings>) =>
      expect.poll(app.readSettings).toMatchObject(expected),

    /** Adds `files` to the gallery, newest first, and opens the Library tab. */
    async openWithFiles(files: (string | FileOptions)[], settings: Partial<Settings> = {}) {
      const addedFiles = files.map((file, index) =>
        phone.addToGallery({
          ageMs: index * 10 * SECOND_MS,
          ...(typeof file === 'string' ? { name: file } : file),
        }),
      );
      await app.start(settings);
      await app.tab('Library').click();
      await expect(app.tiles).toHaveCount(files.length);
      return addedFiles;
    },

    async selectFiles(firstName: string, ...otherNames: string[]) {
      await app.longPress(getTile(firstName));
      for (const name of otherNames) await getTile(name).click();
    },

    async chooseSort(name: string) {
      await app.button('Sort').click();
      await page.getByRole('radio', { name }).click();
    },

    async submitRename(text: string) {
      await app.button('Rename').click();
      await nameField.fill(text);
      await nameField.press('Enter');
    },

    async confirmDelete() {
      await app.button('Delete').click();
      await dialog.getByRole('button', { name: 'Delete' }).click();
    },

    async restartApp(whileStopped?: () => unknown) {
      await app.restart(whileStopped);
      await app.tab('Library').click();
    },
  };
}

function createViewerDriver(page: Page) {
  const root = page.getByTestId('media-viewer');
  const video = root.locator('video');

  return {
    root,
    video,
    title: root.getByRole('heading').first(),
    bottomBar: root.getByTestId('viewer-controls').filter({ has: page.getByRole('toolbar') }),
    scrubber: root.getByRole('slider', { name: 'Position in the video' }),

    /** Waits until the paging animation has brought `name` fully into the viewport. */
    expectPage: (name: string) =>
      expect(root.getByRole('img', { name })).toBeInViewport({ ratio: 0.99 }),

    getZoomScale: () =>
      root
        .getByRole('img')
        .evaluate((image) => image.getBoundingClientRect().width / image.clientWidth),

    /** The playback position as a fraction of the duration. */
    getProgress: () =>
      video.evaluate((element: HTMLVideoElement) => element.currentTime / element.duration),

    /** Call before the app starts. Keeps the short samples from ending during a slow test. */
    loopVideos: () =>
      page.addInitScript(() =>
        document.addEventListener(
          'play',
          (event) => ((event.target as HTMLVideoElement).loop = true),
          { capture: true },
        ),
      ),
  };
}
