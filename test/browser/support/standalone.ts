import { chromium, type BrowserContextOptions, type Page } from '@playwright/test';
import { startSampleServer, type SampleServer } from '../../../dev/sampleServer';
import { createTestPhone, type TestPhone } from '../../support/phone';
import { driveApp, type AppDriver } from './app';
import { launchOptions, PHONE_CONTEXT } from './chromium';
import { samplesInTurn } from './samples';
import buildSite, { SITE_FOLDER } from './site';

interface Scene {
  app: AppDriver;
  page: Page;
  phone: TestPhone;
  web: SampleServer;
}

let built: Promise<void> | undefined;

/** What a browser test is given, for a script that runs outside the test runner. */
export async function withApp<Result>(
  script: (scene: Scene) => Promise<Result>,
  options: BrowserContextOptions = {},
): Promise<Result> {
  await (built ??= buildSite());
  const browser = await chromium.launch(launchOptions());
  const page = await (await browser.newContext({ ...PHONE_CONTEXT, ...options })).newPage();
  const web = await startSampleServer();
  const phone = createTestPhone({ bytesOf: samplesInTurn(), extraCa: [web.ca] });
  const app = await driveApp(page, phone, SITE_FOLDER);
  try {
    return await script({ app, page, phone, web });
  } finally {
    app.faults.unexpected().forEach((fault) => console.error(fault));
    await browser.close();
    await Promise.all([app.close(), web.close()]);
    phone.dispose();
  }
}
