import type { Page } from '@playwright/test';
import type { Settings } from '@/models/settings';
import { mediaBytes } from '../support/mediaBytes';
import { expect, test as base, type AppDriver, type TestPhone } from './support';

export const VIDEO_BYTES = mediaBytes('mp4', 2_000_000);
export const HALF_SIZE = VIDEO_BYTES.length / 2;
/** The server sends the first half, and the rest after `release`. */
export const STALLED_VIDEO = { body: VIDEO_BYTES, holdAt: HALF_SIZE };

function createLinkScreen(app: AppDriver, page: Page, phone: TestPhone) {
  const field = page.getByRole('textbox', { name: 'Link' });
  const getFinishedJob = (fileName: string) =>
    page.getByRole('button', { name: `Open ${fileName}` });

  async function checkLink(text: string) {
    await field.fill(text);
    await app.button('Check').click();
  }

  return {
    field,
    checkLink,
    getFinishedJob,
    /** Locates the card of a job that is neither done nor cancelled. */
    getJob: (fileName: string) => page.getByRole('group', { name: fileName }),
    async openScreen(settings?: Partial<Settings>) {
      await app.start(settings);
      await app.tab('Link').click();
    },
    async downloadLink(url: string) {
      await checkLink(url);
      await app.button('Download').click();
    },
    /** Waits for the job to finish, then asserts that its video is the gallery's only file. */
    async expectSavedVideo(fileName: string, expectedBytes: Buffer = VIDEO_BYTES) {
      await expect(getFinishedJob(fileName)).toContainText('Done');
      const files = phone.gallery();
      expect(files.map(({ folder, name }) => `${folder}/${name}`)).toEqual([
        `Movies/Amberkeep/${fileName}`,
      ]);
      expect(files[0]!.bytes.equals(expectedBytes), 'saved bytes equal served bytes').toBe(true);
    },
  };
}

export const test = base.extend<{ linkScreen: ReturnType<typeof createLinkScreen> }>({
  linkScreen: ({ app, page, phone }, provide) => provide(createLinkScreen(app, page, phone)),
});
