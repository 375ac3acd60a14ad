import { useTranslation } from 'react-i18next';
import { useApp } from '@/hooks/app';
import { useDialogs, useToast } from '@/hooks/overlay';
import type { SavedMedia } from '@/models/savedMedia';
import { idOf } from './useLibraryItems';

const ENDINGS = ['removed', 'alreadyGone', 'failed'] as const;
const PROGRESS_STEPS = 50;

/** Confirms once, then deletes. What could not be deleted stays in the library, and selected. */
export function useDelete(): (items: readonly SavedMedia[]) => Promise<void> {
  const { t } = useTranslation();
  const { library } = useApp();
  const dialogs = useDialogs();
  const toast = useToast();

  return async (items) => {
    const count = items.length;
    const confirmed = await dialogs.confirm({
      title: t('library.deleteTitle', { count }),
      message: t('library.deleteMessage', { count }),
      action: t('common.delete'),
      destructive: true,
    });
    if (!confirmed) return;

    const summary = await library.remove(items.map(idOf), (done) => {
      if (done < count && done % Math.ceil(count / PROGRESS_STEPS) === 0) {
        toast.show({ text: t('library.deleting'), progress: done / count });
      }
    });
    const sentences = ENDINGS.filter((ending) => summary[ending] > 0).map((ending) =>
      t(`library.${ending}`, { count: summary[ending] }),
    );
    toast.show({ text: sentences.join(' '), tone: summary.failed > 0 ? 'bad' : 'plain' });
  };
}
