import { expect, type Locator, type Page } from '@playwright/test';
import express from 'express';
import type { Settings } from '@/models/settings';
import { createSettingsService } from '@/services/settings';
import { TEST_CRASH } from '../../../dev/bridge';
import { startDevServer } from '../../../dev/server';
import { statusFolderOf, type TestPhone } from '../../support/phone';
import { watchFaults } from './faults';
import { createRecordingAds, createSwitchableProvider } from './vendors';

const LONG_PRESS_MS = 700;

export type AppDriver = Awaited<ReturnType<typeof driveApp>>;

/** Serves a phone to a page, and gives what a user and the system can do to the app. */
export async function driveApp(page: Page, phone: TestPhone, siteFolder: string) {
  const provider = createSwitchableProvider();
  const ads = createRecordingAds();
  const site = express.static(siteFolder);
  const server = await startDevServer({ phone, site, ads, linkProvider: provider });
  const { controls } = phone;

  /** The control with this name, which a count may follow. */
  const named = (role: 'button' | 'tab') => (name: string) =>
    page.getByRole(role, { name: new RegExp(`^${name}[\\d\\s(),.:·]*$`) });
  const button = named('button');

  async function open({ panel = false } = {}) {
    await page.goto(panel ? server.url : `${server.url}/?bare`);
    await page.locator('.app').getByRole('button').or(page.getByRole('tab')).first().waitFor();
  }

  async function loadSettingsService() {
    const service = createSettingsService({ ports: phone.ports });
    await service.load();
    return service;
  }

  async function storeSettings(change: Partial<Settings>) {
    const service = await loadSettingsService();
    await service.update(change);
  }

  /** Returns the persisted settings, which can lag behind the screen. */
  async function readSettings() {
    const service = await loadSettingsService();
    return service.store.getState();
  }

  /** Confirms the open folder picker, at a path or where it opened. */
  async function pickFolder(folder?: string) {
    const picker = page.getByRole('dialog', { name: 'Folder picker' });
    if (folder !== undefined) {
      await picker.getByRole('button', { name: 'Internal storage' }).click();
      await picker.getByRole('heading', { name: 'Internal storage' }).waitFor();
      for (const name of folder.split('/')) {
        await picker.getByRole('list').getByRole('button', { name, exact: true }).click();
      }
    }
    await button('Use this folder').click();
  }

  return {
    url: server.url,
    provider,
    ads,
    faults: watchFaults(page),
    /** What the crash reporter has been given. */
    reports: controls.seen.reports,
    button,
    tab: named('tab'),
    tiles: page.getByTestId('media-tile').filter({ visible: true }),
    /** Starts the app on whatever the phone holds. The panel also needs a wide viewport. */
    open,
    storeSettings,
    readSettings,
    pickFolder,
    /** Starts past onboarding, with the edition's folder granted unless `folders` is given. */
    async start(settings: Partial<Settings> = {}, options?: { panel?: boolean }) {
      const { edition = 'standard' } = settings;
      const folders = settings.folders ?? [
        { uri: phone.grant(statusFolderOf(edition)), edition, label: null },
      ];
      const statusFolderUri = folders.find((folder) => folder.edition === edition)?.uri ?? null;
      await storeSettings({
        onboarded: true,
        adsConsent: 'denied',
        folders,
        statusFolderUri,
        ...settings,
      });
      await open(options);
    },
    /** Starts a fresh install and taps through to the tabs. */
    async onboard({ skip = false } = {}) {
      if (!skip) phone.addStatus({ name: '.nomedia', bytes: '' });
      await open();
      await button(skip ? 'Skip' : 'Choose folder').click();
      if (!skip) await pickFolder();
      await button('Continue').click();
      await page.getByRole('tab', { name: 'Settings' }).waitFor();
    },
    /** Kills the app, runs `meanwhile`, and starts it again. */
    async restart(meanwhile?: () => unknown) {
      server.killApp();
      await meanwhile?.();
      await open({ panel: !page.url().includes('bare') });
    },
    /** Goes to another app, runs `meanwhile`, and comes back. */
    async leaveAndReturn(meanwhile?: () => unknown) {
      controls.setForeground(false);
      await meanwhile?.();
      controls.setForeground(true);
    },
    back: server.pressBack,
    runBackgroundTask: server.runBackgroundTask,
    async longPress(target: Locator) {
      await target.hover();
      await page.mouse.down();
      // The page's own timers keep their order however slow the machine is. Pressable chains two.
      for (const ms of [100, LONG_PRESS_MS - 100]) {
        await page.evaluate((wait) => new Promise((done) => setTimeout(done, wait)), ms);
      }
      await page.mouse.up();
    },
    copyToClipboard: (text: string) =>
      page.evaluate((copied) => navigator.clipboard.writeText(copied), text),
    /** Raises a real fault in the page. `detail` goes in the error's message. */
    crash: (kind: 'error' | 'rejection' = 'error', detail = '') =>
      page.evaluate(
        ([rejects, message]) =>
          void (rejects ? Promise.reject(new Error(message)) : reportError(new Error(message))),
        [kind === 'rejection', `${TEST_CRASH} ${detail}`] as const,
      ),
    /** Throws from inside the app's tree, which needs a screen with the sample banner. */
    async crashRender() {
      await expect.poll(server.breakRender).toBe(true);
    },
    close: server.close,
  };
}
