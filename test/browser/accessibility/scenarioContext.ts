import fs from 'node:fs';
import path from 'node:path';
import type { Locator, Page } from '@playwright/test';
import { createInstance } from 'i18next';
import type { Language, Settings } from '@/models/settings';
import type { SampleServer } from '../../../dev/sampleServer';
import type { AppDriver, TestPhone } from '../support';

interface Fixtures {
  app: AppDriver;
  page: Page;
  phone: TestPhone;
  web: SampleServer;
}

type Role = Parameters<Page['getByRole']>[0];
type Inspector = (stateName: string) => Promise<void>;

/** Drives the app through several UI states, and calls `inspectState` in each. */
export type Scenario = (
  context: Awaited<ReturnType<typeof createScenarioContext>>,
) => Promise<void>;

function loadTranslator(language: Language) {
  const cataloguePath = path.join(__dirname, `../../../src/locales/${language}.json`);
  const translation = JSON.parse(fs.readFileSync(cataloguePath, 'utf8'));
  return createInstance().init({
    lng: language,
    resources: { [language]: { translation } },
    interpolation: { escapeValue: false },
  });
}

export async function createScenarioContext(
  fixtures: Fixtures,
  language: Language,
  inspector: Inspector,
) {
  const { app, page } = fixtures;
  const t = await loadTranslator(language);
  // The viewer's controls fade on a timer, which would make an inspection depend on its timing.
  await page.addInitScript(() => {
    const styleSheet = new CSSStyleSheet();
    styleSheet.replaceSync('[data-testid=viewer-controls] { opacity: 1 !important }');
    document.adoptedStyleSheets.push(styleSheet);
  });
  const getControl = (role: Role, name: string) => page.getByRole(role, { name, exact: true });
  const getButton = (key: string) => getControl('button', t(key));

  return {
    ...fixtures,
    language,
    getControl,
    getButton,
    getText: (key: string) => page.getByText(t(key)).filter({ visible: true }).first(),
    pressButton: (key: string) => getButton(key).click(),
    openTab: (key: string) => page.getByRole('tab', { name: t(key) }).click(),
    startApp: (settings: Partial<Settings> = {}) => app.start({ ...settings, language }),
    /** Runs the inspector once `readyLocator` is on screen and has stopped moving. */
    async inspectState(stateName: string, readyLocator: Locator) {
      await readyLocator.waitFor();
      await readyLocator.scrollIntoViewIfNeeded();
      await inspector(stateName);
    },
  };
}
