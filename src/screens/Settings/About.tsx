import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Label } from '@/components/Label';
import { Logo } from '@/components/Logo';
import { ActionRow } from '@/components/Row';
import { Section } from '@/components/Section';
import { APP_NAME } from '@/constants/sources';
import { APP_VERSION } from '@/constants/version';
import { styles } from './styles';

export function About() {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <Section title={t('settings.about')}>
      <ActionRow
        icon="help-circle-outline"
        title={t('help.title')}
        onPress={() => navigation.navigate('Help')}
      />
      <View style={styles.signature}>
        <Logo size={48} />
        <View>
          <Label variant="heading" centered>
            {APP_NAME}
          </Label>
          <Label variant="caption" tone="inkSoft" centered>
            {t('settings.version', { version: APP_VERSION })}
          </Label>
        </View>
        <Label variant="small" tone="inkSoft" centered>
          {t('common.responsibility')}
        </Label>
        <Label variant="small" tone="inkSoft" centered>
          {t('common.independence')}
        </Label>
      </View>
    </Section>
  );
}
