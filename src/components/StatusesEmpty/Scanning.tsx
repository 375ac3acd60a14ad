import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Label } from '@/components/Label';
import { ProgressBar } from '@/components/ProgressBar';
import { useScanProgress } from '@/hooks/statuses';
import { styles } from './styles';

export function Scanning() {
  const { t } = useTranslation();
  const progress = useScanProgress();
  return (
    <View style={styles.scanning}>
      <ProgressBar label={t('common.loading')} value={progress && progress.done / progress.total} />
      {progress && (
        <Label variant="small" tone="inkSoft" centered>
          {t('statuses.scanning', progress)}
        </Label>
      )}
    </View>
  );
}
