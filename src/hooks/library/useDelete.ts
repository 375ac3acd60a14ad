import { Image } from 'expo-image';
import { useTranslation } from 'react-i18next';
import { useApp } from '@/hooks/app';
import { useDialogs, useToast } from '@/hooks/overlay';
import type { SavedMedia } from '@/models/savedMedia';
import { idOf } from './useLibraryItems';

const OUTCOMES = ['removed', 'alreadyGone', 'failed'] as const;
const PROGRESS_STEPS = 50;

/** Confirms once, then deletes. Items that fail stay in the library and in the selection. */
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

    const summary = await library.remove(items.map(idOf), (doneCount) => {
      if (doneCount < count && doneCount % Math.ceil(count / PROGRESS_STEPS) === 0) {
        toast.show({ text: t('library.deleting'), progress: doneCount / count });
      }
    });
    // A frame of each video is cached on disk, and expo-image cannot evict a single entry.
    if (items.some(({ kind }) => kind === 'video')) void Image.clearDiskCache();

    const sentences = OUTCOMES.filter((outcome) => summary[outcome] > 0).map((outcome) =>
      t(`library.${outcome}`, { count: summary[outcome] }),
    );
    toast.show({ text: sentences.join(' '), tone: summary.failed > 0 ? 'bad' : 'plain' });
  };
}
