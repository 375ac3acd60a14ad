import { createInstance, type FormatterModule, type PostProcessorModule } from 'i18next';
import { CATALOGUE_LOADERS } from '@/locales';
import { chooseLocale, getIntlLocales, type Locale } from '@/models/language';
import type { Ports } from '@/ports';
import { createLanguageState, type Wording } from '@/stores/language';
import { isolateText, markRightToLeftMessage } from '@/utils/bidi';
import { createFormats } from '@/utils/format';
import { installPluralRules } from '@/utils/pluralRules';
import type { SettingsService } from './settings/types';

export type LanguageService = ReturnType<typeof createLanguageService>;

const rightToLeftProcessor: PostProcessorModule = {
  type: 'postProcessor',
  name: 'rightToLeft',
  process: markRightToLeftMessage,
};

/** Formats every interpolated value, so that catalogues need no format options or bidi marks. */
function createValueFormatter(locale: Locale): FormatterModule {
  const numberFormat = new Intl.NumberFormat(getIntlLocales(locale));
  return {
    type: 'formatter',
    init() {},
    add() {},
    addCached() {},
    format(value) {
      if (typeof value === 'number') return numberFormat.format(value);
      return typeof value === 'string' && locale.direction === 'rtl' ? isolateText(value) : value;
    },
  };
}

async function loadWording(locale: Locale): Promise<Wording> {
  const catalogue = await CATALOGUE_LOADERS[locale.language]();
  const i18n = createInstance().use(createValueFormatter(locale)).use(rightToLeftProcessor);
  const t = await i18n.init({
    // Plural rules must be the catalogue's, which the region can change: pt-PT differs from pt-BR.
    lng: locale.language,
    fallbackLng: false,
    resources: { [locale.language]: { translation: catalogue.default } },
    interpolation: { escapeValue: false, alwaysFormat: true },
    postProcess: locale.direction === 'rtl' && rightToLeftProcessor.name,
  });
  return { ...locale, i18n, formats: createFormats(getIntlLocales(locale), t) };
}

export function createLanguageService(deps: {
  ports: Pick<Ports, 'shell'>;
  settings: SettingsService;
}) {
  const { ports, settings } = deps;
  const store = createLanguageState();
  installPluralRules();

  const getActiveLocale = () =>
    chooseLocale(settings.store.getState().language, ports.shell.languages());

  async function refresh(): Promise<void> {
    const locale = getActiveLocale();
    if (locale.tag === store.getState().wording?.tag) return;
    const wording = await loadWording(locale);
    // The active locale can change while its catalogue loads.
    if (wording.tag === getActiveLocale().tag) store.setState({ wording });
  }

  return { store, refresh };
}
