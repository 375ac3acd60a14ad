import { useTranslation } from 'react-i18next';
import { useDialogs } from '@/hooks/overlay';
import { useChangeSettings, useSetting } from '@/hooks/settings';

const ORDERS = [
  { name: 'newest', sort: 'date', descending: true },
  { name: 'oldest', sort: 'date', descending: false },
  { name: 'nameUp', sort: 'name', descending: false },
  { name: 'nameDown', sort: 'name', descending: true },
  { name: 'largest', sort: 'size', descending: true },
  { name: 'smallest', sort: 'size', descending: false },
] as const;

export function useSortMenu(): () => Promise<void> {
  const { t } = useTranslation();
  const dialogs = useDialogs();
  const changeSettings = useChangeSettings();
  const sort = useSetting('sort');
  const descending = useSetting('sortDescending');

  return async () => {
    const order = await dialogs.choose({
      title: t('library.sort'),
      choices: ORDERS.map((value) => ({ value, label: t(`library.order.${value.name}`) })),
      selected: ORDERS.find((value) => value.sort === sort && value.descending === descending),
    });
    if (order) changeSettings({ sort: order.sort, sortDescending: order.descending });
  };
}
