import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/Button';
import { Label } from '@/components/Label';
import { useClearFinished } from '@/hooks/downloads';
import type { JobSection } from '@/models/downloadJob';
import { styles } from './styles';

export function SectionHeading({ section }: { section: JobSection }) {
  const { t } = useTranslation();
  const clearFinished = useClearFinished();

  return (
    <View style={styles.heading}>
      <Label role="heading" variant="heading" style={styles.title}>
        {t(`downloads.section.${section}`)}
      </Label>
      {section === 'closed' && (
        <Button
          compact
          variant="quiet"
          label={t('downloads.clearFinished')}
          onPress={clearFinished}
          style={styles.clearButton}
        />
      )}
    </View>
  );
}
