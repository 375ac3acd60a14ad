import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ActionRow, RadioRow } from '@/components/Row';
import { useSetting } from '@/hooks/settings';
import { useAccounts, useFolderActions } from '@/hooks/statuses';

export function AccountMenu({ close, onManage }: { close(): void; onManage(): void }) {
  const { t } = useTranslation();
  const { showAccount, showAllAccounts } = useFolderActions();
  const accounts = useAccounts(useSetting('edition'));
  const together = useSetting('allAccounts');

  const closing = (action: () => unknown) => () => {
    close();
    action();
  };

  return (
    <View>
      <View role="radiogroup" aria-label={t('accounts.show')}>
        <RadioRow
          icon="people-outline"
          title={t('accounts.all')}
          checked={together}
          onPress={closing(showAllAccounts)}
        />
        {accounts.map((account) => (
          <RadioRow
            key={account.uri}
            icon={account.access === 'lost' ? 'alert-circle-outline' : 'person-outline'}
            title={account.name}
            detail={account.detail}
            checked={!together && account.shown}
            onPress={closing(() => showAccount(account))}
          />
        ))}
      </View>
      <ActionRow icon="options-outline" title={t('accounts.manage')} onPress={closing(onManage)} />
    </View>
  );
}
