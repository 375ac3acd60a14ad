import { LANGUAGES, type Language, type Settings } from './settings';

/** Each language in its own words, so that it can be found from any other. */
export const LANGUAGE_NAMES: Record<Language, string> = {
  en: 'English',
  es: 'Español',
  'pt-BR': 'Português (Brasil)',
  fr: 'Français',
  de: 'Deutsch',
  id: 'Bahasa Indonesia',
  hi: 'हिन्दी',
  ar: 'العربية',
};

export interface Locale {
  language: Language;
  /** The language with the system's region and numbering system for it, for dates and numbers. */
  tag: string;
  direction: 'ltr' | 'rtl';
}

function parseTag(tag: string) {
  const [, code = '', region] = /^([a-z]+)(?:-[a-z]{4})?(?:-([a-z]{2}|\d{3})\b)?/i.exec(tag) ?? [];
  // Android before 15 can still call Indonesian by its retired code.
  const base = code.toLowerCase().replace(/^in$/, 'id');
  // Android offers a choice of digits for Arabic: "ar-EG-u-nu-latn".
  const numberingSystem = /-nu-([a-z]+)/.exec(tag)?.[1];
  const subtags = [base, region?.toUpperCase(), numberingSystem && `u-nu-${numberingSystem}`];
  return {
    language: LANGUAGES.find((language) => language.split('-')[0] === base),
    tag: subtags.filter(Boolean).join('-'),
  };
}

export function chooseLocale(choice: Settings['language'], systemTags: string[]): Locale {
  const preferred = systemTags.map(parseTag);
  const language =
    choice === 'system' ? (preferred.find((entry) => entry.language)?.language ?? 'en') : choice;
  return {
    language,
    tag: preferred.find((entry) => entry.language === language)?.tag ?? language,
    direction: language === 'ar' ? 'rtl' : 'ltr',
  };
}

/**
 * The `locales` argument for `Intl` constructors. Given only a `tag` that ICU does not list, such as
 * "de-US", Hermes can use the system locale instead of the tag's language.
 */
export const getIntlLocales = ({ tag, language }: Locale) => [tag, language];
