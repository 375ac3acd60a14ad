import { View } from 'react-native';
import { Label } from '@/components/Label';
import { MediaName } from '@/components/MediaName';
import { useJobPhase, useJobStatus, useRetryStatus } from '@/hooks/downloads';
import { isActive, type DownloadJob, type JobPhase } from '@/models/downloadJob';
import { JobPercent } from './JobProgress';
import { useStyleSheet } from './styles';

function Status({ job, phase }: { job: DownloadJob; phase: Exclude<JobPhase, 'retrying'> }) {
  return (
    <Label variant="small" tone={phase === 'failed' ? 'bad' : 'inkSoft'}>
      {useJobStatus(job, phase)}
    </Label>
  );
}

function RetryStatus({ job }: { job: DownloadJob }) {
  const { cause, countdown } = useRetryStatus(job);
  return (
    <>
      <Label variant="small" tone="inkSoft">
        {cause}
      </Label>
      <Label variant="small" tone="accentInk">
        {countdown}
      </Label>
    </>
  );
}

export function JobHeading({ job }: { job: DownloadJob }) {
  const styles = useStyleSheet();
  const phase = useJobPhase(job);
  return (
    <View style={styles.heading}>
      <View style={styles.nameRow}>
        <View style={styles.name}>
          <MediaName variant="bodyStrong">{job.fileName}</MediaName>
        </View>
        {isActive(job) && <JobPercent job={job} />}
      </View>
      {phase === 'retrying' ? <RetryStatus job={job} /> : <Status job={job} phase={phase} />}
    </View>
  );
}
