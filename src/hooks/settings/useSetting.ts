import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useApp } from '@/hooks/app';
import { useToast } from '@/hooks/overlay';
import type { Settings } from '@/models/settings';

export function useSetting<Key extends keyof Settings>(key: Key): Settings[Key] {
  return useStore(useApp().settings.store, (settings) => settings[key]);
}

/** Applies a change at once, and says so if it could not be stored. */
export function useChangeSettings(): (change: Partial<Settings>) => void {
  const { settings } = useApp();
  const { t } = useTranslation();
  const toast = useToast();

  return (change) => {
    settings
      .update(change)
      .catch(() => toast.show({ text: t('common.settingNotStored'), tone: 'bad' }));
  };
}
