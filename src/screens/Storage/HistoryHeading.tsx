import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AutoDeleteRow } from '@/components/AutoDeleteRow';
import { Button } from '@/components/Button';
import { Label } from '@/components/Label';
import { Section } from '@/components/Section';
import { useClearHistory } from '@/hooks/library';
import { styles } from './styles';

export function HistoryHeading() {
  const { t } = useTranslation();
  const clearHistory = useClearHistory();
  return (
    <View>
      <View style={styles.heading}>
        <Label role="heading" variant="heading">
          {t('storage.history')}
        </Label>
        {/* Offered for an empty list too: it also removes damaged entries that were set aside. */}
        <Button compact variant="quiet" label={t('common.clear')} onPress={clearHistory} />
      </View>
      <Section>
        <AutoDeleteRow />
      </Section>
    </View>
  );
}
