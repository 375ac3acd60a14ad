import { useTranslation } from 'react-i18next';
import { MIB } from '@/constants/limits';
import { useApp } from '@/hooks/app';
import { useFormats } from '@/hooks/language';
import { useDialogs } from '@/hooks/overlay';
import type { DownloadJob, JobAction } from '@/models/downloadJob';
import { useReplaceLink } from './useReplaceLink';

// Below this, fetching the bytes again costs less than answering a question.
const WORTH_CONFIRMING_BYTES = 50 * MIB;

export function useJobAction() {
  const { downloads } = useApp();
  const { t } = useTranslation();
  const formats = useFormats();
  const dialogs = useDialogs();
  const replaceLink = useReplaceLink();

  async function cancel({ id, doneBytes }: DownloadJob) {
    const sure =
      doneBytes < WORTH_CONFIRMING_BYTES ||
      (await dialogs.confirm({
        title: t('downloads.discard.title'),
        message: t('downloads.discard.message', { size: formats.bytes(doneBytes) }),
        action: t('downloads.discard.action'),
        destructive: true,
      }));
    if (sure) downloads.cancel(id);
  }

  return (action: JobAction, job: DownloadJob) => {
    if (action === 'cancel') void cancel(job);
    else if (action === 'replace-link') void replaceLink(job);
    else downloads[action](job.id);
  };
}
