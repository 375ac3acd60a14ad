import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useApp } from '@/hooks/app';
import { useToast } from '@/hooks/overlay';

export function useAutosaveProblem() {
  return useStore(useApp().statuses.store, (state) => state.autosaveProblem);
}

/** Says once what autosave has kept, waiting for any other message to have its turn. */
export function useAutosaveSummary(): void {
  const { statuses, chrome } = useApp();
  const { t } = useTranslation();
  const toast = useToast();
  const count = useStore(statuses.store, (state) => state.autosaved);
  const due = useStore(chrome, (state) => count > 0 && state.toast === null);

  const announce = useEffectEvent(() => {
    toast.show({ text: t('statuses.autosave.saved', { count }), tone: 'good' });
    statuses.acknowledgeAutosave();
  });
  useEffect(() => {
    if (due) announce();
  }, [due]);
}
