import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components/IconButton';
import { useToast } from '@/hooks/overlay';
import { useChangeSettings, useSetting } from '@/hooks/settings';

export function HideSaved() {
  const { t } = useTranslation();
  const toast = useToast();
  const changeSettings = useChangeSettings();
  const hidden = useSetting('hideSaved');

  function toggle() {
    // With nothing saved yet the grid does not change, so the words say what the icon did.
    toast.show({ text: t(hidden ? 'statuses.savedShown' : 'statuses.savedHidden') });
    changeSettings({ hideSaved: !hidden });
  }

  return (
    <IconButton
      icon="eye-off-outline"
      label={t('statuses.hideSaved')}
      checked={hidden}
      onPress={toggle}
    />
  );
}
