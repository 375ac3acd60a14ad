import { useState } from 'react';
import { useApp } from '@/hooks/app';

/** `refreshing` covers only a refresh that was asked for here, so others show no spinner. */
export function useRefresh() {
  const { statuses } = useApp();
  const [refreshing, setRefreshing] = useState(false);

  async function refresh() {
    setRefreshing(true);
    await statuses.refresh();
    setRefreshing(false);
  }

  return { refreshing, refresh };
}
