import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '@/components/Icon';
import { Label } from '@/components/Label';
import { Logo } from '@/components/Logo';
import { APP_NAME } from '@/constants/sources';
import { styles } from './styles';

const PROMISES = [
  ['noAccount', 'person-outline'],
  ['oneFolder', 'folder-outline'],
  ['onDevice', 'lock-closed-outline'],
] as const;

/** The app's name, its job and its privacy in three lines. */
export function Welcome() {
  const { t } = useTranslation();
  return (
    <View style={styles.welcome}>
      <View style={styles.brand}>
        <Logo size={56} />
        <Label role="heading" variant="display">
          {APP_NAME}
        </Label>
      </View>
      <Label variant="heading">{t('onboarding.tagline')}</Label>
      <View style={styles.promises}>
        {PROMISES.map(([promise, icon]) => (
          <View key={promise} style={styles.promise}>
            <Icon name={icon} size={18} tone="accentInk" />
            <Label variant="small" tone="inkSoft" style={styles.words}>
              {t(`onboarding.promise.${promise}`)}
            </Label>
          </View>
        ))}
      </View>
    </View>
  );
}
