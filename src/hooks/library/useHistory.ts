import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useApp } from '@/hooks/app';
import { useDialogs, useToast } from '@/hooks/overlay';

/** Loads the history on mount, because start-up does not read it. */
export function useHistoryEntries() {
  const { history } = useApp();
  const entries = useStore(history.store, (state) => state.entries);
  const [loaded, setLoaded] = useState(false);

  useEffect(() => {
    void history.load().then(() => setLoaded(true));
  }, [history]);

  return { loaded, entries };
}

export function useClearHistory(): () => Promise<void> {
  const { t } = useTranslation();
  const { retention } = useApp();
  const dialogs = useDialogs();
  const toast = useToast();

  return async () => {
    const confirmed = await dialogs.confirm({
      title: t('storage.clearTitle'),
      message: t('storage.filesStay'),
      action: t('common.clear'),
      destructive: true,
    });
    if (!confirmed) return;
    await retention.clear().then(
      () => toast.show({ text: t('storage.cleared'), tone: 'good' }),
      () => toast.show({ text: t('storage.clearFailed'), tone: 'bad' }),
    );
  };
}
