import { sampleBytes } from '../support';
import type { Scenario } from './scenarioContext';

export const runLinksScenario: Scenario = async (context) => {
  const { page, phone, web, getButton, getText, pressButton, openTab, startApp, inspectState } =
    context;
  async function checkLink(url: string) {
    await page.getByRole('textbox').fill(url);
    await pressButton('link.check');
  }

  await startApp();
  await openTab('tabs.Link');
  await inspectState('empty Link', getButton('link.queue'));
  await pressButton('link.queue');
  await inspectState('empty Downloads', getText('downloads.empty'));
  await pressButton('common.back');

  await checkLink(web.origin.replace('https', 'http'));
  await inspectState('Link with an error', getText('link.problem.not-https'));
  // The stub provider handles this host, so no request is sent.
  await checkLink('https://www.instagram.com/reel/abc');
  await inspectState('Link with a platform card', getText('link.refusal.no-provider'));

  await checkLink(web.serve('/done.jpg', { body: sampleBytes('image') }).url);
  await inspectState('Link with a supported file', page.getByText('done.jpg'));
  await pressButton('link.download');
  const body = sampleBytes('video');
  await checkLink(web.serve('/dropped.mp4', { body, ranges: 'none', cutAt: 1000 }).url);
  await pressButton('link.download');
  await checkLink(web.serve('/stalled.mp4', { body, holdAt: 70_000 }).url);
  await pressButton('link.download');
  await inspectState('Link with jobs', getText('link.problem.connection-lost'));

  await pressButton('link.queue');
  await inspectState('Downloads', getButton('common.back'));
  phone.controls.setConnection('offline');
  await inspectState('offline Downloads', getText('downloads.offline.title'));
  await pressButton('common.back');

  await openTab('tabs.Library');
  await pressButton('storage.title');
  await inspectState('Storage & History', getText('storage.used'));
};

export const runLibraryScenario: Scenario = async (context) => {
  const { app, phone, getButton, getText, pressButton, openTab, startApp, inspectState } = context;
  await startApp();
  await openTab('tabs.Library');
  await inspectState('empty Library', getText('library.empty.title'));

  await app.leaveAndReturn(() => {
    for (const name of ['a.jpg', 'b.jpg', 'c.jpg']) phone.addToGallery({ name });
  });
  await inspectState('Library grid', app.tiles.first());
  await pressButton('library.sort');
  await inspectState('sort sheet', getButton('common.close'));
  await pressButton('common.close');
  await pressButton('library.showAs.list');
  await inspectState('Library list', getButton('library.showAs.grid'));

  await pressButton('media.select');
  await app.tiles.first().click();
  await inspectState('Library selection', getButton('common.rename'));
  await pressButton('common.rename');
  await inspectState('rename dialog', getText('library.renameTitle'));
  await pressButton('common.cancel');
  await pressButton('common.delete');
  await inspectState('delete dialog', getButton('common.cancel'));
  await pressButton('common.cancel');
  await pressButton('media.stopSelecting');

  await app.tiles.first().click();
  await inspectState('Library Preview', getButton('common.info'));
};
