import { test as base, expect } from '@playwright/test';
import { startSampleServer, type SampleServer } from '../../../dev/sampleServer';
import { createTestPhone, type TestPhone } from '../../support/phone';
import { driveApp, type AppDriver } from './app';
import { samplesInTurn } from './samples';
import { SITE_FOLDER } from './site';

export { expect, type AppDriver, type TestPhone };
export { sampleBytes } from './samples';

interface Fixtures {
  /** Files added to it without bytes are real photos and videos. */
  phone: TestPhone;
  app: AppDriver;
  /** An HTTPS sample server that the phone trusts. */
  web: SampleServer;
}

// Playwright's usual name for `provide` is `use`, which the rules of hooks take for React's.
export const test = base.extend<Fixtures>({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern.
  phone: async ({}, provide) => {
    const phone = createTestPhone({ bytesOf: samplesInTurn() });
    await provide(phone);
    phone.dispose();
  },
  app: async ({ page, phone }, provide) => {
    const app = await driveApp(page, phone, SITE_FOLDER);
    await provide(app);
    const faults = app.faults.unexpected();
    await app.close();
    expect(faults, 'page and console errors').toEqual([]);
  },
  web: async ({ phone }, provide) => {
    const server = await startSampleServer();
    phone.controls.trust(server.ca);
    await provide(server);
    await server.close();
  },
});
