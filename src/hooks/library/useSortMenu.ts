import { useTranslation } from 'react-i18next';
import { useDialogs } from '@/hooks/overlay';
import type { ViewOptions } from './useLibraryQuery';

const ORDERS = [
  { name: 'newest', sort: 'date', descending: true },
  { name: 'oldest', sort: 'date', descending: false },
  { name: 'nameUp', sort: 'name', descending: false },
  { name: 'nameDown', sort: 'name', descending: true },
  { name: 'largest', sort: 'size', descending: true },
  { name: 'smallest', sort: 'size', descending: false },
] as const;

export function useSortMenu(
  { sort, sortDescending }: ViewOptions,
  onChange: (change: Partial<ViewOptions>) => void,
): () => Promise<void> {
  const { t } = useTranslation();
  const dialogs = useDialogs();

  return async () => {
    const order = await dialogs.choose({
      title: t('library.sort'),
      choices: ORDERS.map((value) => ({ value, label: t(`library.order.${value.name}`) })),
      selected: ORDERS.find((value) => value.sort === sort && value.descending === sortDescending),
    });
    if (order) onChange({ sort: order.sort, sortDescending: order.descending });
  };
}
