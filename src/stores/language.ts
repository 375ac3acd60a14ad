import type { i18n } from 'i18next';
import { createStore } from 'zustand/vanilla';
import type { Locale } from '@/models/language';
import type { Formats } from '@/utils/format';

export interface Wording extends Locale {
  i18n: i18n;
  formats: Formats;
}

export const createLanguageState = () =>
  createStore<{ wording: Wording | null }>(() => ({ wording: null }));
