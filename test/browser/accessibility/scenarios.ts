import { runLibraryScenario, runLinksScenario } from './libraryScenarios';
import {
  runAccountsScenario,
  runOnboardingScenario,
  runSettingsScenario,
  runStatusesScenario,
} from './statusScenarios';

/** Together they reach every screen, and each kind of sheet and dialog. Add each new one to a scenario. */
export const SCENARIOS = {
  onboarding: runOnboardingScenario,
  statuses: runStatusesScenario,
  accounts: runAccountsScenario,
  settings: runSettingsScenario,
  links: runLinksScenario,
  library: runLibraryScenario,
};
