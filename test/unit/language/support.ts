import { CATALOGUE_LOADERS } from '@/locales';
import type { Language } from '@/models/settings';
import { createLanguageService } from '@/services/language';
import { createSettingsState } from '@/stores/settings';

export function createTestService(systemTags: string[]) {
  const settingsStore = createSettingsState();
  const service = createLanguageService({
    ports: { shell: { languages: () => systemTags } },
    settings: { store: settingsStore },
  });
  return { service, settingsStore };
}

/** Returns the translator and formatters of an app whose system language is `systemTag`. */
export async function loadWording(systemTag: string) {
  const { service } = createTestService([systemTag]);
  await service.refresh();
  return service.store.getState().wording;
}

function flattenMessages(node: object, prefix = ''): [string, string][] {
  return Object.entries(node).flatMap(([key, value]) =>
    typeof value === 'string'
      ? [[prefix + key, value]]
      : flattenMessages(value, `${prefix}${key}.`),
  );
}

/** Returns the messages of `language` by their dotted keys. */
export async function loadMessages(language: Language): Promise<Record<string, string>> {
  const catalogue = await CATALOGUE_LOADERS[language]();
  return Object.fromEntries(flattenMessages(catalogue.default));
}

export const removePluralSuffix = (key: string) =>
  key.replace(/_(zero|one|two|few|many|other)$/, '');
