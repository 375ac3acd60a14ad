import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Label } from '@/components/Label';
import { ProgressBar } from '@/components/ProgressBar';
import { useFormats } from '@/hooks/language';
import type { DownloadJob } from '@/models/downloadJob';
import { useStyleSheet } from './styles';

const getFraction = ({ doneBytes, totalBytes }: DownloadJob) =>
  totalBytes ? doneBytes / totalBytes : null;

export function JobProgress({ job }: { job: DownloadJob }) {
  const { t } = useTranslation();
  const styles = useStyleSheet();
  const formats = useFormats();
  const { doneBytes, totalBytes } = job;
  const done = formats.bytes(doneBytes);
  const idle = job.state !== 'running';
  const isUnstarted = idle && doneBytes === 0;
  const progress = totalBytes
    ? t('downloads.bytesOfTotal', { done, total: formats.bytes(totalBytes) })
    : t('downloads.bytesReceived', { done });
  const lacksPause = !idle && !job.resumable && !job.fetched;

  return (
    <View style={styles.progress}>
      <ProgressBar label={job.fileName} value={isUnstarted ? 0 : getFraction(job)} idle={idle} />
      <Label variant="caption" tone="inkSoft" style={styles.figure}>
        {lacksPause ? t('downloads.cannotPause', { progress }) : progress}
      </Label>
    </View>
  );
}

export function JobPercent({ job }: { job: DownloadJob }) {
  const styles = useStyleSheet();
  const formats = useFormats();
  const fraction = getFraction(job);
  if (fraction === null) return null;
  return (
    <Label variant="smallStrong" style={styles.figure}>
      {formats.percent(fraction)}
    </Label>
  );
}
