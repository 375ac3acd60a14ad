import type { Language } from '@/models/settings';
import type english from './en.json';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof english };
  }
}

/** Dynamic imports, so that only the catalogue of the active language is evaluated. */
export const CATALOGUE_LOADERS: Record<Language, () => Promise<{ default: object }>> = {
  en: () => import('./en.json'),
  es: () => import('./es.json'),
  'pt-BR': () => import('./pt-BR.json'),
  fr: () => import('./fr.json'),
  de: () => import('./de.json'),
  id: () => import('./id.json'),
  hi: () => import('./hi.json'),
  ar: () => import('./ar.json'),
};
