import { useTranslation } from 'react-i18next';
import { useApp } from '@/hooks/app';
import { useRefusalText } from '@/hooks/links';
import { useDialogs } from '@/hooks/overlay';
import type { DownloadJob } from '@/models/downloadJob';
import type { DownloadOffer } from '@/models/link';

export function useReplaceLink() {
  const { links, downloads } = useApp();
  const { t } = useTranslation();
  const dialogs = useDialogs();
  const refusalText = useRefusalText();

  async function offerToStartOver(id: string, offer: DownloadOffer) {
    const agreed = await dialogs.confirm({
      title: t('downloads.differentFile.title'),
      message: t('downloads.differentFile.message', { name: offer.file.fileName }),
      action: t('downloads.differentFile.action'),
    });
    if (!agreed) return;
    downloads.cancel(id);
    downloads.enqueue(offer);
  }

  async function replace(id: string, text: string): Promise<string | null> {
    const check = await links.examine(text);
    if (!check.available) return refusalText(check);

    const outcome = await downloads.replaceLink(id, check.offer);
    // Dialogs take turns, so this one opens once the prompt has closed.
    if (outcome === 'different-file') void offerToStartOver(id, check.offer);
    return outcome === 'unreachable' ? t('link.unreachable') : null;
  }

  return ({ id, fileName }: DownloadJob) =>
    dialogs.prompt({
      title: t('downloads.replace.title'),
      message: t('downloads.replace.message', { name: fileName }),
      label: t('downloads.replace.field'),
      action: t('downloads.replace.action'),
      initial: '',
      inputMode: 'url',
      validate: () => null,
      submit: (text) => replace(id, text),
    });
}
