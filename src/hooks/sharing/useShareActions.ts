import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { EDITIONS } from '@/constants/sources';
import { useApp } from '@/hooks/app';
import { useDialogs, useToast } from '@/hooks/overlay';
import type { MediaFile } from '@/models/media';
import type { Edition } from '@/models/settings';
import { MAX_SHARED_FILES, type ShareOutcome } from '@/models/sharing';

/** `share` and `repost` show their own messages, and give true once the files are handed over. */
export function useShareActions() {
  const { sharing, settings } = useApp();
  const { t } = useTranslation();
  const dialogs = useDialogs();
  const toast = useToast();
  const busy = useRef(false);

  function showProgress(done: number, total: number) {
    if (done < total) toast.show({ text: t('sharing.preparing'), progress: done / total });
    else toast.hide();
  }

  async function hand(over: () => Promise<ShareOutcome>): Promise<boolean> {
    if (busy.current) return false;
    busy.current = true;
    const outcome = await over();
    busy.current = false;

    if (outcome.result === 'failed') {
      const text = t(`sharing.problem.${outcome.problem}`, { limit: MAX_SHARED_FILES });
      toast.show({ text, tone: 'bad' });
    } else if (outcome.missing > 0) {
      toast.show({ text: t('sharing.missing', { count: outcome.missing }) });
    }
    return outcome.result === 'sent';
  }

  async function chooseEdition(): Promise<Edition | undefined> {
    const installed = await sharing.installedEditions();
    if (installed.length < 2) return installed[0] ?? settings.store.getState().edition;
    return dialogs.choose({
      title: t('sharing.repostTo'),
      choices: installed.map((value) => ({
        value,
        label: EDITIONS[value].name,
        icon: value === 'business' ? 'briefcase-outline' : 'chatbubble-outline',
      })),
    });
  }

  return {
    share: (files: readonly MediaFile[]) => hand(() => sharing.share(files, showProgress)),

    async repost(files: readonly MediaFile[]): Promise<boolean> {
      const edition = await chooseEdition();
      return edition !== undefined && hand(() => sharing.repost(files, edition, showProgress));
    },

    async openEdition(edition: Edition): Promise<void> {
      if (await sharing.openEdition(edition)) return;
      toast.show({ text: t('sharing.notInstalled', { app: EDITIONS[edition].name }), tone: 'bad' });
    },
  };
}
