import { useTranslation } from 'react-i18next';
import { useApp } from '@/hooks/app';
import { useToast } from '@/hooks/overlay';
import type { SavedMedia } from '@/models/savedMedia';
import { idOf } from './useLibraryItems';

export function useSetFavourite(): (items: readonly SavedMedia[], favourite: boolean) => void {
  const { t } = useTranslation();
  const { library } = useApp();
  const toast = useToast();

  return (items, favourite) => {
    library
      .setFavourite(items.map(idOf), favourite)
      .catch(() => toast.show({ text: t('library.favouriteFailed'), tone: 'bad' }));
  };
}
