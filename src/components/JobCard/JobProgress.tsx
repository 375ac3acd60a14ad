import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Label } from '@/components/Label';
import { ProgressBar } from '@/components/ProgressBar';
import { useFormats } from '@/hooks/language';
import type { DownloadJob } from '@/models/downloadJob';
import { useStyleSheet } from './styles';

export function JobProgress({ job }: { job: DownloadJob }) {
  const { t } = useTranslation();
  const styles = useStyleSheet();
  const formats = useFormats();
  const { doneBytes, totalBytes } = job;
  const done = formats.bytes(doneBytes);
  const fraction = totalBytes ? doneBytes / totalBytes : null;

  return (
    <View style={styles.progress}>
      <ProgressBar label={job.fileName} value={fraction} idle={job.state !== 'running'} />
      <View style={styles.figures}>
        <Label variant="caption" tone="inkSoft" style={styles.figure}>
          {totalBytes
            ? t('downloads.bytesOfTotal', { done, total: formats.bytes(totalBytes) })
            : t('downloads.bytesReceived', { done })}
        </Label>
        {fraction !== null && (
          <Label variant="captionStrong" style={styles.figure}>
            {formats.percent(fraction)}
          </Label>
        )}
      </View>
    </View>
  );
}
