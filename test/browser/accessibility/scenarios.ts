import type { Page } from '@playwright/test';
import type { Language } from '@/models/settings';
import { expect, test } from '../support';
import { runLibraryScenario, runLinksScenario } from './libraryScenarios';
import { createScenarioContext } from './scenarioContext';
import {
  runAccountsScenario,
  runOnboardingScenario,
  runSettingsScenario,
  runStatusesScenario,
} from './statusScenarios';

/** Together they reach every screen, and each kind of sheet and dialog. Add each new one to a scenario. */
const SCENARIOS = {
  onboarding: runOnboardingScenario,
  statuses: runStatusesScenario,
  accounts: runAccountsScenario,
  settings: runSettingsScenario,
  links: runLinksScenario,
  library: runLibraryScenario,
};

/** Declares one test per scenario, which expects `findFaults` to return nothing in every state. */
export function testEachScenario(
  title: string,
  language: Language,
  findFaults: (page: Page) => Promise<string[]>,
): void {
  for (const [scenarioName, runScenario] of Object.entries(SCENARIOS)) {
    test(`${title}: ${scenarioName}`, async ({ app, page, phone, web }) => {
      test.slow();
      async function checkState(stateName: string) {
        expect.soft(await findFaults(page), stateName).toEqual([]);
      }
      const context = await createScenarioContext({ app, page, phone, web }, language, checkState);
      await runScenario(context);
    });
  }
}
