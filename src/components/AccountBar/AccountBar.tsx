import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { EditionSwitch } from '@/components/EditionSwitch';
import { Icon } from '@/components/Icon';
import { Label } from '@/components/Label';
import { Tappable } from '@/components/Tappable';
import { useIsLargeText } from '@/hooks/accessibility';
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
  const selectedAccount = useSetting('allAccounts')
    ? undefined
    : accounts.find(({ shown }) => shown);
  const hasMultipleAccounts = accounts.length > 1;
  const isLargeText = useIsLargeText();

  const openMenu = () =>
    dialogs.sheet({
      title: t('accounts.show'),
      content: (close) => (
        <AccountMenu close={close} onManage={() => navigation.navigate('Accounts')} />
      ),
    });

  return (
    <View style={styles.bar}>
      <View style={[styles.editions, isLargeText && styles.fullWidth]}>
        <EditionSwitch short={hasMultipleAccounts || isLargeText} />
      </View>
      {hasMultipleAccounts && (
        <Tappable
          accessibilityHint={t('accounts.show')}
          onPress={openMenu}
          style={[styles.account, isLargeText && styles.accountOnOwnLine]}
        >
          <Label
            variant="smallStrong"
            centered={!isLargeText}
            numberOfLines={2}
            style={styles.name}
          >
            {selectedAccount?.name ?? t('accounts.all')}
          </Label>
          <Icon name="chevron-down" size={16} />
        </Tappable>
      )}
    </View>
  );
}
