import { recordRequests } from '../support/recordRequests';
import { test } from './linkScreen';
import { expect, sampleBytes } from './support';

const POST_URL = 'https://www.instagram.com/reel/abc';

test('acceptance 5: an http link is refused and Download is disabled', async ({
  app,
  page,
  phone,
  linkScreen,
}) => {
  const requestedUrls = recordRequests(phone);
  await linkScreen.openScreen();
  await linkScreen.checkLink('http://host.invalid/a.jpg');

  await expect(page.getByRole('alert')).toHaveText('HTTPS links only');
  await expect(app.button('Download')).toBeDisabled();
  expect(requestedUrls).toEqual([]);
});

test('acceptance 7: a social post is refused and recorded as unavailable', async ({
  app,
  page,
  phone,
  linkScreen,
}) => {
  const requestedUrls = recordRequests(phone);
  await linkScreen.openScreen();
  await linkScreen.checkLink(POST_URL);

  await expect(
    page.getByText('Not available: no approved provider permits this content'),
  ).toBeVisible();
  await expect(app.button('Download')).toBeDisabled();
  await app.tab('Library').click();
  await app.button('Storage & History').click();
  await expect(page.getByTestId('history-entry')).toContainText(
    /unavailable.*no approved provider/i,
  );
  expect(phone.gallery()).toEqual([]);
  expect(requestedUrls).toEqual([]);
});

test('Paste puts only the link of a copied message in the field', async ({
  app,
  web,
  linkScreen,
}) => {
  await linkScreen.openScreen();
  await app.copyToClipboard(`Look at this\n${web.origin}/sea.jpg.`);
  await app.button('Paste').click();
  await expect(linkScreen.field).toHaveValue(`${web.origin}/sea.jpg`);
});

test.describe('a supported link, checked with Enter', () => {
  test.beforeEach(async ({ app, web, linkScreen }) => {
    const { url } = web.serve('/sea.jpg', { body: sampleBytes('image'), padTo: 2_500_000 });
    await linkScreen.openScreen();
    await linkScreen.field.fill(url);
    await linkScreen.field.press('Enter');
    await expect(app.button('Download')).toBeEnabled();
  });

  test('shows its file name, MIME type and size', async ({ page }) => {
    await expect(page.getByText('sea.jpg', { exact: true })).toBeVisible();
    await expect(page.getByText('image/jpeg · 2.5 MB')).toBeVisible();
  });

  test('loses its result when the field is edited', async ({ app, page, linkScreen }) => {
    await linkScreen.field.press('x');
    await expect(page.getByText('image/jpeg')).toBeHidden();
    await expect(app.button('Download')).toBeDisabled();
  });
});

for (const [type, expectedText] of [
  ['text/html', 'This is a web page, not a media file.'],
  ['image/svg+xml', 'image/svg+xml'],
  ['application/octet-stream', 'application/octet-stream'],
] as const) {
  test(`a link served as ${type} is refused`, async ({ page, web, linkScreen }) => {
    await linkScreen.openScreen();
    await linkScreen.checkLink(web.serve('/file', { body: 'content', type }).url);
    await expect(page.getByRole('alert')).toContainText(expectedText);
  });
}

test.describe('a link shared in', () => {
  test('fills the field on a cold start, with no request', async ({
    app,
    phone,
    web,
    linkScreen,
  }) => {
    const requestedUrls = recordRequests(phone);
    phone.controls.shareText(`See ${web.origin}/sea.jpg`);
    await app.start();
    await expect(linkScreen.field).toHaveValue(`${web.origin}/sea.jpg`);
    expect(requestedUrls).toEqual([]);
  });

  test('closes the screen that covers Link', async ({ app, phone, web, linkScreen }) => {
    await linkScreen.openScreen();
    await app.button('Queue').click();
    await expect(app.button('Add a link')).toBeVisible();

    phone.controls.shareText(`${web.origin}/sea.jpg`);
    await expect(linkScreen.field).toHaveValue(`${web.origin}/sea.jpg`);
    await expect(app.button('Add a link')).toBeHidden();
  });

  test('is kept through onboarding', async ({ app, phone, web, linkScreen }) => {
    phone.controls.shareText(`${web.origin}/sea.jpg`);
    await app.onboard({ skip: true });
    await expect(linkScreen.field).toHaveValue(`${web.origin}/sea.jpg`);
  });
});

test('a post that the provider permits is saved under its platform', async ({
  app,
  phone,
  web,
  linkScreen,
}) => {
  const requestedUrls = recordRequests(phone);
  app.provider.offer(web.serve('/post.jpg', { body: sampleBytes('image') }).url);
  await linkScreen.openScreen();
  await linkScreen.downloadLink(POST_URL);

  await expect(linkScreen.getFinishedJob('post.jpg')).toBeVisible();
  await app.tab('Library').click();
  await app.tab('Instagram').click();
  await expect(app.tiles).toHaveCount(1);
  expect(requestedUrls).not.toContain(POST_URL);
});

test('the provider check times out after 15 seconds', async ({ app, page, phone, linkScreen }) => {
  const requestedUrls = recordRequests(phone);
  app.provider.neverAnswer();
  await page.clock.install();
  await linkScreen.openScreen();
  await linkScreen.checkLink(POST_URL);
  await expect.poll(() => app.provider.asked).toEqual([POST_URL]);

  await page.clock.fastForward(15_000);
  await expect(page.getByText('Provider did not respond')).toBeVisible();
  await expect(app.button('Download')).toBeDisabled();
  expect(requestedUrls).toEqual([]);
});
