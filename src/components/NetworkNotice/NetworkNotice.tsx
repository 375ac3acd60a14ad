import { useTranslation } from 'react-i18next';
import { Notice } from '@/components/Notice';
import { useWaitsForWifi } from '@/hooks/downloads';
import { useOnline } from '@/hooks/links';
import { useChangeSettings } from '@/hooks/settings';

/** Says what is keeping links and downloads off the network, if anything is. */
export function NetworkNotice() {
  const { t } = useTranslation();
  const online = useOnline();
  const waitsForWifi = useWaitsForWifi();
  const changeSettings = useChangeSettings();

  if (!online) {
    return (
      <Notice
        icon="cloud-offline-outline"
        title={t('downloads.offline.title')}
        text={t('downloads.offline.text')}
      />
    );
  }
  if (!waitsForWifi) return null;
  return (
    <Notice
      icon="wifi-outline"
      text={t('downloads.wifiOnly.text')}
      action={{
        label: t('downloads.wifiOnly.action'),
        onPress: () => changeSettings({ wifiOnly: false }),
      }}
    />
  );
}
