import { View } from 'react-native';
import { Label } from '@/components/Label';
import { useJobPhase, useJobStatus, useRetryCountdown } from '@/hooks/downloads';
import type { DownloadJob, JobPhase } from '@/models/downloadJob';
import { useStyleSheet } from './styles';

function Status({ job, phase }: { job: DownloadJob; phase: Exclude<JobPhase, 'retrying'> }) {
  return (
    <Label variant="small" tone={phase === 'failed' ? 'bad' : 'inkSoft'}>
      {useJobStatus(job, phase)}
    </Label>
  );
}

function Countdown({ job }: { job: DownloadJob }) {
  return (
    <Label variant="small" tone="accentInk">
      {useRetryCountdown(job)}
    </Label>
  );
}

export function JobHeading({ job }: { job: DownloadJob }) {
  const styles = useStyleSheet();
  const phase = useJobPhase(job);
  return (
    <View style={styles.heading}>
      <Label variant="bodyStrong" numberOfLines={1} ellipsizeMode="middle">
        {job.fileName}
      </Label>
      {phase === 'retrying' ? <Countdown job={job} /> : <Status job={job} phase={phase} />}
    </View>
  );
}
