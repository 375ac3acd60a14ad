import { sampleBytes } from '../support';
import type { Tour } from './tourContext';

export const tourLinks: Tour = async (context) => {
  const { page, phone, web, getButton, getText, pressButton, openTab, startApp, inspect } = context;
  async function checkLink(url: string) {
    await page.getByRole('textbox').fill(url);
    await pressButton('link.check');
  }

  await startApp();
  await openTab('tabs.Link');
  await inspect('empty Link', getButton('link.queue'));
  await pressButton('link.queue');
  await inspect('empty Downloads', getText('downloads.empty'));
  await pressButton('common.back');

  await checkLink(web.origin.replace('https', 'http'));
  await inspect('Link with an error', getText('link.problem.not-https'));
  // The provider stand-in answers for this host, so no request is sent.
  await checkLink('https://www.instagram.com/reel/abc');
  await inspect('Link with a platform card', getText('link.refusal.no-provider'));

  await checkLink(web.serve('/done.jpg', { body: sampleBytes('image') }).url);
  await inspect('Link with a supported file', page.getByText('done.jpg'));
  await pressButton('link.download');
  const body = sampleBytes('video');
  await checkLink(web.serve('/cut.mp4', { body, ranges: 'none', cutAt: 1000 }).url);
  await pressButton('link.download');
  await checkLink(web.serve('/held.mp4', { body, holdAt: 70_000 }).url);
  await pressButton('link.download');
  await inspect('Link with jobs', getText('link.problem.connection-lost'));

  await pressButton('link.queue');
  await inspect('Downloads', getButton('common.back'));
  phone.controls.setConnection('offline');
  await inspect('offline Downloads', getText('downloads.offline.title'));
  await pressButton('common.back');

  await openTab('tabs.Library');
  await pressButton('storage.title');
  await inspect('Storage & History', getText('storage.used'));
};

export const tourLibrary: Tour = async (context) => {
  const { app, phone, getButton, getText, pressButton, openTab, startApp, inspect } = context;
  await startApp();
  await openTab('tabs.Library');
  await inspect('empty Library', getText('library.empty.title'));

  await app.leaveAndReturn(() => {
    for (const name of ['a.jpg', 'b.jpg', 'c.jpg']) phone.addToGallery({ name });
  });
  await inspect('Library grid', app.tiles.first());
  await pressButton('library.sort');
  await inspect('sort sheet', getButton('common.close'));
  await pressButton('common.close');
  await pressButton('library.showAs.list');
  await inspect('Library list', getButton('library.showAs.grid'));

  await pressButton('media.select');
  await app.tiles.first().click();
  await inspect('Library selection', getButton('common.rename'));
  await pressButton('common.rename');
  await inspect('rename dialog', getText('library.renameTitle'));
  await pressButton('common.cancel');
  await pressButton('common.delete');
  await inspect('delete dialog', getButton('common.cancel'));
  await pressButton('common.cancel');
  await pressButton('media.stopSelecting');

  await app.tiles.first().click();
  await inspect('Library Preview', getButton('common.info'));
};
