import { useTranslation } from 'react-i18next';
import { useDialogs } from '@/hooks/overlay';
import { isAccountNameTooLong, MAX_ACCOUNT_NAME_LENGTH } from '@/models/accounts';
import { pathOf } from '@/models/statusFolder';
import type { Account } from './useAccounts';
import { useFolderActions } from './useFolderActions';

export function useAccountActions() {
  const { t } = useTranslation();
  const dialogs = useDialogs();
  const folders = useFolderActions();

  async function rename(account: Account) {
    const typed = await dialogs.prompt({
      title: t('accounts.nameTitle'),
      label: t('accounts.name'),
      initial: account.label ?? '',
      action: t('common.rename'),
      validate: (text) =>
        isAccountNameTooLong(text)
          ? t('accounts.nameTooLong', { limit: MAX_ACCOUNT_NAME_LENGTH })
          : null,
    });
    if (typed !== undefined) await folders.nameAccount(account, typed);
  }

  async function forget(account: Account) {
    const sure = await dialogs.confirm({
      title: t('accounts.forgetTitle', { name: account.name }),
      message: t('accounts.forgetMessage'),
      action: t('accounts.forget'),
      destructive: true,
    });
    if (sure) await folders.forget(account);
  }

  async function openMenu(account: Account) {
    const action = await dialogs.choose<(account: Account) => Promise<unknown>>({
      title: account.name,
      // Zero-width spaces let the path wrap between its folders.
      message: pathOf(account.uri).replaceAll('/', '/\u200b'),
      choices: [
        { value: rename, label: t('common.rename'), icon: 'pencil-outline' },
        { value: folders.regrant, label: t('accounts.regrant'), icon: 'folder-open-outline' },
        {
          value: forget,
          label: t('accounts.forgetThis'),
          icon: 'person-remove-outline',
          destructive: true,
        },
      ],
    });
    await action?.(account);
  }

  return { openMenu };
}
