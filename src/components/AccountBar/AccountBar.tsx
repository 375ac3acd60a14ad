import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Chip } from '@/components/Chips';
import { EditionSwitch } from '@/components/EditionSwitch';
import { useDialogs } from '@/hooks/overlay';
import { useSetting } from '@/hooks/settings';
import { useAccounts } from '@/hooks/statuses';
import { AccountMenu } from './AccountMenu';
import { styles } from './styles';

/** The edition switch, and the account menu once the edition has more than one folder. */
export function AccountBar() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dialogs = useDialogs();
  const accounts = useAccounts(useSetting('edition'));
  const single = useSetting('allAccounts') ? undefined : accounts.find(({ shown }) => shown);

  const openMenu = () =>
    dialogs.sheet({
      title: t('accounts.show'),
      content: (close) => (
        <AccountMenu close={close} onManage={() => navigation.navigate('Accounts')} />
      ),
    });

  return (
    <View style={styles.bar}>
      <View style={styles.editions}>
        <EditionSwitch />
      </View>
      {accounts.length > 1 && (
        <Chip
          label={single?.name ?? t('accounts.all')}
          trailingIcon="chevron-down"
          onPress={openMenu}
        />
      )}
    </View>
  );
}
