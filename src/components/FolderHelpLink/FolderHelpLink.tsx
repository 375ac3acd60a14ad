import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { useToast } from '@/hooks/overlay';

export function FolderHelpLink() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const toast = useToast();

  function openHelp() {
    // The toast about a cancelled picker would cover the folder paths.
    toast.hide();
    navigation.navigate('Help');
  }

  return (
    <Button
      compact
      variant="quiet"
      icon="help-circle-outline"
      label={t('accounts.findFolder')}
      onPress={openHelp}
    />
  );
}
