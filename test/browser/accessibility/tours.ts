import { tourLibrary, tourLinks } from './libraryTours';
import { tourAccounts, tourOnboarding, tourSettings, tourStatuses } from './statusTours';

/** Together they reach every screen, and each kind of sheet and dialog. Add each new one to a tour. */
export const TOURS = {
  onboarding: tourOnboarding,
  statuses: tourStatuses,
  accounts: tourAccounts,
  settings: tourSettings,
  links: tourLinks,
  library: tourLibrary,
};
