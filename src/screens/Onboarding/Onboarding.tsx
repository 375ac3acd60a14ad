import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { EditionSwitch } from '@/components/EditionSwitch';
import { FolderHelpLink } from '@/components/FolderHelpLink';
import { FolderPath } from '@/components/FolderPath';
import { Label } from '@/components/Label';
import { Notice } from '@/components/Notice';
import { Footer, Page, Screen } from '@/components/Screen';
import { Welcome } from '@/components/Welcome';
import { useSetting } from '@/hooks/settings';
import { useFolderActions } from '@/hooks/statuses';
import type { ScreenProps } from '@/models/routes';
import { statusesPath } from '@/models/statusFolder';
import { styles } from './styles';

export function OnboardingScreen({ navigation }: ScreenProps<'Onboarding'>) {
  const { t } = useTranslation();
  const { regrant } = useFolderActions();
  const edition = useSetting('edition');
  const [cancelled, setCancelled] = useState(false);

  const goOn = () => navigation.navigate('Consent');

  async function choose() {
    // Coming back from Consent to choose again replaces the folder, and adds no second account.
    const result = await regrant();
    setCancelled(result === 'cancelled');
    if (result === 'granted') goOn();
  }

  return (
    <Screen>
      <Page clearance={0}>
        <Welcome />
        <Card style={styles.folder}>
          <Label role="heading" variant="bodyStrong">
            {t('onboarding.edition')}
          </Label>
          <EditionSwitch />
          <Label variant="small" tone="inkSoft" style={styles.hint}>
            {t('onboarding.pathHint')}
          </Label>
          <FolderPath path={statusesPath(edition)} />
          <FolderHelpLink />
        </Card>
        <View style={styles.notices}>
          <Label variant="captionStrong" tone="inkSoft">
            {t('common.responsibility')}
          </Label>
          <Label variant="caption" tone="inkSoft">
            {t('common.independence')}
          </Label>
        </View>
      </Page>
      <Footer>
        {cancelled && <Notice icon="folder-open-outline" text={t('onboarding.cancelled')} />}
        <Button label={t('accounts.chooseFolder')} onPress={choose} />
        <Button compact variant="quiet" label={t('onboarding.skip')} onPress={goOn} />
      </Footer>
    </Screen>
  );
}
