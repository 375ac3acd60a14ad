import accounts from './accounts.json';
import common from './common.json';
import consent from './consent.json';
import downloads from './downloads.json';
import format from './format.json';
import help from './help.json';
import library from './library.json';
import link from './link.json';
import media from './media.json';
import onboarding from './onboarding.json';
import privacy from './privacy.json';
import settings from './settings.json';
import sharing from './sharing.json';
import statuses from './statuses.json';
import storage from './storage.json';
import tabs from './tabs.json';
import trouble from './trouble.json';

export default {
  accounts,
  common,
  consent,
  downloads,
  format,
  help,
  library,
  link,
  media,
  onboarding,
  privacy,
  settings,
  sharing,
  statuses,
  storage,
  tabs,
  trouble,
};
