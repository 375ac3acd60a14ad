import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { EDITIONS } from '@/constants/sources';
import { useApp } from '@/hooks/app';
import { useDialogs, useToast } from '@/hooks/overlay';
import { activeFolder } from '@/models/accounts';
import type { Edition, GrantedFolder } from '@/models/settings';
import type { GrantOutcome } from '@/models/statusFolder';

/** `chooseFolder` and `regrant` offer Retry after a wrong folder, and return the result. */
export function useFolderActions() {
  const { statuses, settings } = useApp();
  const { t } = useTranslation();
  const dialogs = useDialogs();
  const toast = useToast();
  const picking = useRef(false);

  const warnNotStored = () => toast.show({ text: t('common.settingNotStored'), tone: 'bad' });

  async function pickFolder(
    edition: Edition,
    replacedFolder?: GrantedFolder,
  ): Promise<GrantOutcome['result']> {
    // A double tap must not ask Android for a second picker.
    if (picking.current) return 'no-picker';
    picking.current = true;
    const knownUris = settings.store.getState().folders.map(({ uri }) => uri);
    const outcome = await (replacedFolder
      ? statuses.regrant(replacedFolder)
      : statuses.grant(edition));
    picking.current = false;

    if (outcome.result === 'refused') {
      const shouldRetry = await dialogs.confirm({
        title: t('accounts.refused.title'),
        message: t(`accounts.refused.${outcome.problem}`, { name: outcome.folderName }),
        action: t('common.retry'),
      });
      if (shouldRetry) return pickFolder(edition, replacedFolder);
    }
    if (outcome.result === 'no-picker') toast.show({ text: t('accounts.noPicker'), tone: 'bad' });
    if (outcome.result !== 'granted') return outcome.result;

    const { folder, remembered } = outcome;
    if (!remembered) {
      warnNotStored();
    } else if (folder.edition !== edition) {
      toast.show({ text: t('accounts.otherEdition', { app: EDITIONS[folder.edition].name }) });
    } else if (knownUris.includes(folder.uri) && folder.uri !== replacedFolder?.uri) {
      toast.show({ text: t('accounts.alreadyAdded') });
    } else if (replacedFolder) {
      toast.show({ text: t('accounts.regranted'), tone: 'good' });
    }
    return 'granted';
  }

  return {
    chooseFolder: (edition?: Edition) => pickFolder(edition ?? settings.store.getState().edition),

    /** `folder` defaults to the active one. If none is granted, this requests the first grant. */
    regrant(folder?: GrantedFolder) {
      const current = settings.store.getState();
      const replacedFolder = folder ?? activeFolder(current);
      return pickFolder((replacedFolder ?? current).edition, replacedFolder);
    },

    switchEdition: (edition: Edition) => statuses.switchEdition(edition).catch(warnNotStored),
    showAccount: (folder: GrantedFolder) => statuses.showAccount(folder).catch(warnNotStored),
    showAllAccounts: () => statuses.showAllAccounts().catch(warnNotStored),
    forget: (folder: GrantedFolder) => statuses.forget(folder).catch(warnNotStored),
    nameAccount: (folder: GrantedFolder, typed: string) =>
      statuses.nameAccount(folder, typed).catch(warnNotStored),
  };
}
