import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';
import { GALLERY_FOLDERS } from '@/constants/sources';
import { useApp } from '@/hooks/app';
import { useToast } from '@/hooks/overlay';
import type { StatusItem } from '@/models/status';
import type { SaveSummary } from '@/models/statusList';

/** A line for each thing that happened. Empty when nothing did. */
function wordsFor(summary: SaveSummary, items: readonly StatusItem[], t: TFunction): string {
  const { saved, duplicates, failures } = summary;
  const [first] = items;
  if (first && items.length === 1 && saved === 1) {
    return t('statuses.result.savedTo', { folder: GALLERY_FOLDERS[first.kind] });
  }
  if (first && duplicates === items.length) return t('statuses.result.alreadySaved');

  const lines = [
    saved > 0 && t('statuses.result.saved', { count: saved }),
    duplicates > 0 && t('statuses.result.duplicates', { count: duplicates }),
    ...[...new Set(failures)].map((reason) =>
      t(`statuses.result.${reason}`, { count: failures.filter((one) => one === reason).length }),
    ),
  ];
  return lines.filter(Boolean).join('\n');
}

/** Saves with progress and a summary. Gives true when nothing is left to try again. */
export function useSaveStatuses(): (items: readonly StatusItem[]) => Promise<boolean> {
  const { statuses, ports } = useApp();
  const { t } = useTranslation();
  const toast = useToast();

  const showProgress = (done: number, total: number) =>
    toast.show({ text: t('statuses.saving', { done, total }), progress: done / total });

  return async (items) => {
    const summary = await statuses.save(items, showProgress);
    const text = wordsFor(summary, items, t);
    if (!text) return false;

    const complete = summary.failures.length === 0;
    toast.show({ text, tone: complete ? 'good' : 'bad' });
    ports.shell.vibrate(complete ? 'success' : 'failure');
    return complete;
  };
}
