import { useTranslation } from 'react-i18next';
import { useApp } from '@/hooks/app';
import { useToast } from '@/hooks/overlay';
import type { SavedMedia } from '@/models/savedMedia';
import { idOf } from './useLibraryItems';

/** The returned function shows the result, and resolves to true if the change was stored. */
export function useSetFavourite() {
  const { t } = useTranslation();
  const { library } = useApp();
  const toast = useToast();

  return async (items: readonly SavedMedia[], favourite: boolean): Promise<boolean> => {
    try {
      await library.setFavourite(items.map(idOf), favourite);
    } catch {
      toast.show({ text: t('library.favouriteFailed'), tone: 'bad' });
      return false;
    }
    const text = t(favourite ? 'library.favouriteAdded' : 'library.favouriteRemoved');
    toast.show({ text, tone: 'good' });
    return true;
  };
}
