import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/Button';
import { ConsentSwitches } from '@/components/ConsentSwitches';
import { HeroIllustration } from '@/components/Illustration';
import { Label } from '@/components/Label';
import { Notice } from '@/components/Notice';
import { Footer, Page, Screen, TopBar } from '@/components/Screen';
import { Section } from '@/components/Section';
import { useFinishConsent } from '@/hooks/settings';
import { styles } from './styles';

export function ConsentScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const finish = useFinishConsent();

  return (
    <Screen>
      <TopBar back title={t('consent.title')} />
      <Page>
        <View style={styles.drawing}>
          <HeroIllustration name="privacy" />
        </View>
        <Label tone="inkSoft" centered>
          {t('consent.intro')}
        </Label>
        <Section>
          <ConsentSwitches />
        </Section>
        <Notice tone="plain" icon="lock-closed-outline" text={t('consent.thisBuild')} />
        <Button
          compact
          variant="quiet"
          label={t('privacy.title')}
          onPress={() => navigation.navigate('Privacy')}
        />
      </Page>
      <Footer>
        <Button label={t('common.continue')} onPress={finish} />
      </Footer>
    </Screen>
  );
}
