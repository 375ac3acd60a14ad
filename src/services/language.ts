// Hermes has no Intl.PluralRules.
import 'intl-pluralrules';
import { createInstance, type FormatterModule } from 'i18next';
import { CATALOGUES } from '@/locales';
import { chooseLocale, type Locale } from '@/models/language';
import type { Ports } from '@/ports';
import { createLanguageState, type Wording } from '@/stores/language';
import { createFormats } from '@/utils/format';
import type { SettingsService } from './settings/types';

export type LanguageService = ReturnType<typeof createLanguageService>;

/** Writes every number in a message the local way, with nothing for a translation to forget. */
function localNumbers(tag: string): FormatterModule {
  const numbers = new Intl.NumberFormat(tag);
  return {
    type: 'formatter',
    init() {},
    add() {},
    addCached() {},
    format: (value) => (typeof value === 'number' ? numbers.format(value) : value),
  };
}

async function loadWording(locale: Locale): Promise<Wording> {
  const catalogue = await CATALOGUES.en();
  const i18n = createInstance().use(localNumbers(locale.tag));
  const t = await i18n.init({
    lng: locale.tag,
    fallbackLng: false,
    resources: { [locale.tag]: { translation: catalogue.default } },
    interpolation: { escapeValue: false, alwaysFormat: true },
  });
  return { ...locale, i18n, formats: createFormats(locale.tag, t) };
}

export function createLanguageService(deps: {
  ports: Pick<Ports, 'shell'>;
  settings: SettingsService;
}) {
  const { ports, settings } = deps;
  const store = createLanguageState();
  const wanted = () => chooseLocale(settings.store.getState().language, ports.shell.languages());

  async function refresh(): Promise<void> {
    const locale = wanted();
    if (locale.tag === store.getState().wording?.tag) return;
    const wording = await loadWording(locale);
    if (wording.tag === wanted().tag) store.setState({ wording });
  }

  return { store, refresh };
}
