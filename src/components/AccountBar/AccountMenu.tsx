import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ActionRow, RadioRow } from '@/components/Row';
import { useSetting } from '@/hooks/settings';
import { useAccounts, useFolderActions } from '@/hooks/statuses';

export function AccountMenu({ close, onManage }: { close(): void; onManage(): void }) {
  const { t } = useTranslation();
  const { showAccount, showAllAccounts } = useFolderActions();
  const accounts = useAccounts(useSetting('edition'));
  const showsAllAccounts = useSetting('allAccounts');

  const closeAndRun = (action: () => unknown) => () => {
    close();
    action();
  };

  return (
    <View>
      <View role="radiogroup" aria-label={t('accounts.show')}>
        <RadioRow
          icon="people-outline"
          title={t('accounts.all')}
          checked={showsAllAccounts}
          onPress={closeAndRun(showAllAccounts)}
        />
        {accounts.map((account) => (
          <RadioRow
            key={account.uri}
            icon={account.access === 'lost' ? 'alert-circle-outline' : 'person-outline'}
            destructive={account.access === 'lost'}
            title={account.name}
            detail={account.detail}
            checked={!showsAllAccounts && account.shown}
            onPress={closeAndRun(() => showAccount(account))}
          />
        ))}
      </View>
      <ActionRow
        icon="options-outline"
        title={t('accounts.manage')}
        onPress={closeAndRun(onManage)}
      />
    </View>
  );
}
