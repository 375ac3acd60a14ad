import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';
import { useApp } from '@/hooks/app';
import { shownFolders } from '@/models/accounts';
import { mergeStatuses } from '@/models/statusList';

/** A refresh requested by the user. Unlike an automatic scan, it has a spinner and is announced. */
export function useRefresh() {
  const { statuses, settings } = useApp();
  const { t } = useTranslation();
  const [refreshing, setRefreshing] = useState(false);

  async function refresh() {
    setRefreshing(true);
    await statuses.refresh();
    setRefreshing(false);

    const { listings } = statuses.store.getState();
    const folders = shownFolders(settings.store.getState());
    const items = mergeStatuses(folders.map(({ uri }) => listings[uri]?.items ?? []));
    AccessibilityInfo.announceForAccessibility(t('accounts.statuses', { count: items.length }));
  }

  return { refreshing, refresh };
}
