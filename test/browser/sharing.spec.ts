import fs from 'node:fs';
import { addStatuses, tile } from './statusGrid';
import { expect, test } from './support';

test('several statuses are shared in one sheet, byte for byte', async ({ app, phone }) => {
  const statuses = addStatuses(phone, ['a.jpg', 'b.jpg']);
  const { shares } = phone.controls.seen;
  await app.start();
  await app.longPress(tile(app, 'a.jpg'));
  await tile(app, 'b.jpg').click();
  await app.button('Share').click();

  await expect(app.tab('Library')).toBeVisible();
  expect(shares).toMatchObject([{ to: null, mime: 'image/jpeg' }]);
  expect(shares[0].files.map(({ name, path }) => [name, fs.readFileSync(path)])).toEqual(
    statuses.map(({ name, bytes }) => [name, bytes]),
  );
});

test('Repost in Preview asks which edition, and saves nothing', async ({ app, phone }) => {
  addStatuses(phone, ['a.jpg']);
  await app.start();
  await tile(app, 'a.jpg').click();
  await app.button('Repost').click();
  await app.button('WhatsApp Business').click();

  await expect
    .poll(() => phone.controls.seen.shares)
    .toMatchObject([{ to: 'com.whatsapp.w4b', files: [{ name: 'a.jpg' }] }]);
  expect(phone.gallery()).toEqual([]);
});

for (const [where, missing, to] of [
  ['the only edition installed', ['com.whatsapp'], 'com.whatsapp.w4b'],
  ['the share sheet with neither installed', ['com.whatsapp', 'com.whatsapp.w4b'], null],
] as const) {
  test(`a selection is reposted to ${where}`, async ({ app, phone }) => {
    addStatuses(phone, ['a.jpg']);
    missing.forEach((packageName) => phone.controls.setInstalled(packageName, false));
    await app.start();
    await app.longPress(tile(app, 'a.jpg'));
    await app.button('Repost').click();
    await expect.poll(() => phone.controls.seen.shares).toMatchObject([{ to }]);
  });
}
