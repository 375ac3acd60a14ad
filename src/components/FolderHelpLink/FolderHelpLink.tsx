import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';

export function FolderHelpLink() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Button
      compact
      variant="quiet"
      icon="help-circle-outline"
      label={t('accounts.findFolder')}
      onPress={() => navigation.navigate('Help')}
    />
  );
}
