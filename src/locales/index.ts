import type { Language } from '@/models/settings';
import type english from './en';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof english };
  }
}

/** Dynamic imports, so that only the catalogue of the active language is evaluated. */
export const CATALOGUE_LOADERS: Record<Language, () => Promise<{ default: object }>> = {
  en: () => import('./en'),
  es: () => import('./en'),
  'pt-BR': () => import('./en'),
  fr: () => import('./en'),
  de: () => import('./de.json'),
  id: () => import('./en'),
  hi: () => import('./en'),
  ar: () => import('./ar.json'),
};
