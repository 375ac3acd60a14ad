import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AutoDeleteRow } from '@/components/AutoDeleteRow';
import { ConsentSwitches } from '@/components/ConsentSwitches';
import { ActionRow, SwitchRow } from '@/components/Row';
import { Page, Screen, TopBar } from '@/components/Screen';
import { Section } from '@/components/Section';
import { StorageSummary } from '@/components/StorageSummary';
import { useDockClearance } from '@/hooks/overlay';
import { useChangeSettings, useSetting } from '@/hooks/settings';
import { About } from './About';
import { Appearance } from './Appearance';
import { StatusSettings } from './StatusSettings';
import { styles } from './styles';

export function SettingsScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const clearance = useDockClearance();
  const wifiOnly = useSetting('wifiOnly');
  const change = useChangeSettings();

  return (
    <Screen>
      <TopBar title={t('tabs.Settings')} />
      <Page clearance={clearance}>
        <StatusSettings />
        <Section title={t('settings.downloads')}>
          <SwitchRow
            icon="wifi-outline"
            title={t('settings.wifiOnly')}
            detail={t('settings.wifiOnlyDetail')}
            value={wifiOnly}
            onChange={(on) => change({ wifiOnly: on })}
          />
          <AutoDeleteRow />
        </Section>
        <Appearance />
        <Section title={t('settings.storage')}>
          <View style={styles.inset}>
            <StorageSummary />
          </View>
          <ActionRow
            icon="pie-chart-outline"
            title={t('storage.title')}
            onPress={() => navigation.navigate('Storage')}
          />
        </Section>
        <Section title={t('privacy.title')}>
          <ConsentSwitches />
          <ActionRow
            icon="options-outline"
            title={t('settings.consent')}
            onPress={() => navigation.navigate('Consent')}
          />
          <ActionRow
            icon="shield-checkmark-outline"
            title={t('privacy.title')}
            detail={t('settings.privacyDetail')}
            onPress={() => navigation.navigate('Privacy')}
          />
        </Section>
        <About />
      </Page>
    </Screen>
  );
}
