import { statusFolderOf } from '../support/phone';
import { recordRequests } from '../support/recordRequests';
import { expect, sampleBytes, test, type TestPhone } from './support';

const MARKER = 'zq7marker';
const LOCAL_URL_PATTERN = /^(blob:|data:|http:\/\/(localhost|127\.0\.0\.1):)/;

async function readStoredValues({ ports }: TestPhone) {
  const keys = await ports.keyValue.keys();
  return Promise.all(keys.map((key) => ports.keyValue.get(key)));
}

test('no URL, file name, directory URI or search text leaks from any feature', async ({
  app,
  page,
  phone,
  web,
}) => {
  test.slow();
  const consoleMessages: string[] = [];
  const pageRequestUrls: string[] = [];
  page.on('console', (message) => consoleMessages.push(message.text()));
  page.on('request', (request) => pageRequestUrls.push(request.url()));
  const portRequestUrls = recordRequests(phone);
  const getTextbox = (name: string) => page.getByRole('textbox', { name });
  const toast = page.getByRole('status').last();

  // The error message contains MARKER, as a native error message can contain a URL.
  async function triggerCrash(expectedScreen: string) {
    await app.crash('rejection', MARKER);
    await expect
      .poll(() => app.reports.at(-1))
      .toEqual({ errorCode: 'unhandled-rejection', screen: expectedScreen });
  }

  const statusDirectory = statusFolderOf('standard', MARKER);
  const remoteFile = web.serve(`/${MARKER}.mp4?token=${MARKER}`, {
    body: sampleBytes('video'),
    holdAt: 90_000,
  });

  await test.step('grant a directory and enable both consents', async () => {
    phone.addStatus({ folder: statusDirectory, name: `${MARKER}.jpg` });
    await app.open();
    await app.button('Choose folder').click();
    await app.pickFolder(statusDirectory);
    await page.getByRole('switch', { name: 'Ads personalization' }).click();
    await page.getByRole('switch', { name: 'Crash reports' }).click();
    await app.button('Continue').click();
  });

  await test.step('save, share and repost a status', async () => {
    await app.button('Save all new').click();
    await expect.poll(phone.galleryNames).toHaveLength(1);
    await triggerCrash('Statuses');
    await app.tiles.first().click();
    await app.button('Share').click();
    await expect.poll(() => phone.controls.seen.shares).toHaveLength(1);
    await app.button('Repost').click();
    await app.button('WhatsApp').click();
    await expect.poll(() => phone.controls.seen.shares).toHaveLength(2);
    await triggerCrash('StatusPreview');
    await app.back();
  });

  await test.step('receive a shared link and check a platform link', async () => {
    phone.controls.shareText(`${web.origin}/never-checked-${MARKER}.jpg`);
    await expect(getTextbox('Link')).toHaveValue(/never-checked/);
    await getTextbox('Link').fill(`https://www.instagram.com/reel/${MARKER}`);
    await app.button('Check').click();
    await expect(page.getByText('no approved provider').first()).toBeVisible();
  });

  await test.step('paste, download, pause and resume a direct link', async () => {
    await getTextbox('Link').clear();
    await app.copyToClipboard(remoteFile.url);
    await app.button('Paste').click();
    await expect(getTextbox('Link')).toHaveValue(remoteFile.url);
    await app.button('Check').click();
    await app.button('Download').click();
    await expect(page.getByText(/kB of /)).toBeVisible();
    await app.button('Pause').click();
    await triggerCrash('Link');
    await app.button('Resume').click();
    remoteFile.release();
    await expect(toast).toContainText('Downloaded');
  });

  await test.step('search for, favourite and rename a file', async () => {
    await app.tab('Library').click();
    await getTextbox('Search').fill(`${MARKER}.mp4`);
    await triggerCrash('Library');
    await page.getByRole('button', { name: `${MARKER}.mp4` }).click();
    await app.button('Favourite').click();
    await expect(app.button('Favourite')).toHaveAttribute('aria-pressed', 'true');
    await app.button('Rename').click();
    await getTextbox('Name').fill(`my ${MARKER}`);
    await getTextbox('Name').press('Enter');
    await expect(toast).toContainText('Renamed');
    await triggerCrash('LibraryPreview');
    await app.back();
  });

  await test.step('delete a file and open the history', async () => {
    await app.button('Select').click();
    await app.button('Select all').click();
    await app.button('Delete').click();
    await page.getByRole('dialog').getByRole('button', { name: 'Delete' }).click();
    await expect(toast).toContainText('deleted');
    await app.button('Storage & History').click();
    await expect(page.getByTestId('history-entry').first()).toBeVisible();
    await triggerCrash('Storage');
    await app.back();
  });

  await test.step('autosave a status in the background task', async () => {
    await app.tab('Settings').click();
    await page.getByRole('switch', { name: 'Autosave' }).click();
    await page.getByRole('switch', { name: 'Also in the background' }).click();
    const { name } = phone.addStatus({ folder: statusDirectory, name: `${MARKER}-2.jpg` });
    await app.runBackgroundTask();
    expect(phone.galleryNames()).toContain(name);
    await triggerCrash('Settings');
  });

  expect(JSON.stringify([app.reports, app.ads.loads, consoleMessages])).not.toContain(MARKER);
  expect(new Set(portRequestUrls)).toEqual(new Set([remoteFile.url]));
  expect(web.requests).toEqual(remoteFile.requests);
  expect(pageRequestUrls.filter((url) => !LOCAL_URL_PATTERN.test(url))).toEqual([]);
  expect((await readStoredValues(phone)).join()).not.toContain('https://');
});
