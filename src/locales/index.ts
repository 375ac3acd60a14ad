import type english from './en';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof english };
  }
}

/** Only the language in use is ever evaluated. */
export const CATALOGUES = {
  en: () => import('./en'),
};
