import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { EditionSwitch } from '@/components/EditionSwitch';
import { FolderHelpLink } from '@/components/FolderHelpLink';
import { FolderPath } from '@/components/FolderPath';
import { Label } from '@/components/Label';
import { Footer, Page, Screen } from '@/components/Screen';
import { Welcome } from '@/components/Welcome';
import { useToast } from '@/hooks/overlay';
import { useSetting } from '@/hooks/settings';
import { useFolderActions } from '@/hooks/statuses';
import type { ScreenProps } from '@/models/routes';
import { statusesPath } from '@/models/statusFolder';
import { styles } from './styles';

export function OnboardingScreen({ navigation }: ScreenProps<'Onboarding'>) {
  const { t } = useTranslation();
  const { regrant } = useFolderActions();
  const edition = useSetting('edition');
  const toast = useToast();

  async function chooseFolder() {
    toast.hide();
    // After Back from Consent, `regrant` replaces the folder instead of adding a second account.
    const result = await regrant();
    if (result === 'cancelled') toast.show({ text: t('onboarding.cancelled') });
    if (result === 'granted') navigation.navigate('Consent');
  }

  function skipFolder() {
    toast.hide();
    navigation.navigate('Consent');
  }

  return (
    <Screen>
      <Page clearance={0}>
        <View style={styles.content}>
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
        </View>
      </Page>
      <Footer>
        <View style={styles.buttons}>
          <Button
            compact
            variant="quiet"
            label={t('onboarding.skip')}
            onPress={skipFolder}
            style={styles.skipButton}
          />
          <Button
            label={t('accounts.chooseFolder')}
            onPress={chooseFolder}
            style={styles.chooseButton}
          />
        </View>
      </Footer>
    </Screen>
  );
}
