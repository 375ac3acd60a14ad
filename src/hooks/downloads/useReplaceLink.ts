import { useTranslation } from 'react-i18next';
import { useApp } from '@/hooks/app';
import { useRefusalText } from '@/hooks/links';
import { useDialogs } from '@/hooks/overlay';
import type { DownloadJob } from '@/models/downloadJob';
import type { DownloadOffer } from '@/models/link';

export function useReplaceLink() {
  const { links, downloads, connection } = useApp();
  const { t } = useTranslation();
  const dialogs = useDialogs();
  const getRefusalText = useRefusalText();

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

  /** Returns the error to show under the field, or null to close the prompt. */
  async function submitLink(id: string, text: string, signal: AbortSignal): Promise<string | null> {
    if (!connection.store.getState().online) return t('downloads.offline.title');
    const check = await links.checkLinkText(text, signal);
    if (!check.available) return getRefusalText(check);

    const outcome = await downloads.replaceLink(id, check.offer, signal);
    // Dialogs are queued, so this one opens after the prompt has closed.
    if (outcome === 'different-file') void offerToStartOver(id, check.offer);
    return outcome === 'unreachable' ? t('link.unreachable') : null;
  }

  return async ({ id, fileName }: DownloadJob) => {
    const controller = new AbortController();
    await dialogs.prompt({
      title: t('downloads.replace.title'),
      message: t('downloads.replace.message', { name: fileName }),
      label: t('downloads.replace.field'),
      action: t('downloads.replace.action'),
      initial: '',
      inputMode: 'url',
      validate: () => null,
      submit: (text) => submitLink(id, text, controller.signal),
    });
    // A prompt dismissed during its check must not replace the link afterwards.
    controller.abort();
  };
}
