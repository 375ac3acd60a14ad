import type { ConnectionService } from './connection';
import type { LanguageService } from './language';
import type { SettingsService } from './settings/types';

interface Deps {
  settings: SettingsService;
  language: LanguageService;
  connection: ConnectionService;
}

/** The order in which the app wakes: what the first screen needs, then everything else. */
export function createLifecycle({ settings, language, connection }: Deps) {
  return {
    /** Before anything is drawn. Even a failure needs a language to be told in. */
    async prepare(): Promise<void> {
      await settings.load().finally(language.refresh);
    },

    /** Once the first screen is up. */
    async wake(): Promise<void> {
      settings.store.subscribe(() => void language.refresh());
      await connection.refresh();
    },
  };
}
