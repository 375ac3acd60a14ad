import { useTranslation } from 'react-i18next';
import { SwitchRow } from '@/components/Row';
import { useChangeSettings, useSetting } from '@/hooks/settings';

export function ConsentSwitches() {
  const { t } = useTranslation();
  const adsConsent = useSetting('adsConsent');
  const crashReports = useSetting('crashReports');
  const change = useChangeSettings();

  return (
    <>
      <SwitchRow
        icon="megaphone-outline"
        title={t('consent.ads')}
        detail={t('consent.adsDetail')}
        value={adsConsent === 'granted'}
        onChange={(on) => change({ adsConsent: on ? 'granted' : 'denied' })}
      />
      <SwitchRow
        icon="bug-outline"
        title={t('consent.crashes')}
        detail={t('consent.crashesDetail')}
        value={crashReports}
        onChange={(on) => change({ crashReports: on })}
      />
    </>
  );
}
