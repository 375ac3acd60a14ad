import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import type { IconName } from '@/components/Icon';
import { IconButton } from '@/components/IconButton';
import { IconTile } from '@/components/IconTile';
import { useIsLargeText } from '@/hooks/accessibility';
import { useJobAction, useJobPhase } from '@/hooks/downloads';
import { actionsOf, type DownloadJob, type JobAction, type JobPhase } from '@/models/downloadJob';
import { JobHeading } from './JobHeading';
import { JobProgress } from './JobProgress';
import { useStyleSheet } from './styles';

type IconTileProps = Parameters<typeof IconTile>[0];

const RUNNING_ICON: IconTileProps = { icon: 'arrow-down' };
const PHASE_ICONS: Partial<Record<JobPhase, IconTileProps>> = {
  queued: { icon: 'time-outline', tone: 'inkSoft' },
  paused: { icon: 'pause-outline', tone: 'inkSoft' },
  offline: { icon: 'cloud-offline-outline', tone: 'inkSoft' },
  'needs-wifi': { icon: 'wifi-outline', tone: 'inkSoft' },
  retrying: { icon: 'refresh' },
  failed: { icon: 'alert-circle-outline', tone: 'bad' },
};

const ACTION_ICONS: Partial<Record<JobAction, IconName>> = { pause: 'pause', resume: 'play' };

export function OpenJob({ job }: { job: DownloadJob }) {
  const { t } = useTranslation();
  const styles = useStyleSheet();
  const isLargeText = useIsLargeText();
  const phase = useJobPhase(job);
  const performAction = useJobAction();
  const failed = phase === 'failed';
  const actions = actionsOf(job);
  const getButtonProps = (action: JobAction) => ({
    label: t(`downloads.action.${action}`),
    // TalkBack does not read the card's group name when it focuses a button.
    accessibilityHint: job.fileName,
    onPress: () => performAction(action, job),
  });

  return (
    <Card testID="job" role="group" aria-label={job.fileName} style={styles.open}>
      <View style={styles.row}>
        {!isLargeText && <IconTile {...(PHASE_ICONS[phase] ?? RUNNING_ICON)} />}
        <JobHeading job={job} />
      </View>
      {failed && job.doneBytes > 0 && (
        <View style={styles.controls}>
          <JobProgress job={job} />
        </View>
      )}
      {failed ? (
        <View style={styles.remedies}>
          {actions.map((action, index) => (
            <Button
              key={action}
              compact
              variant={index === 0 ? 'tonal' : 'neutral'}
              style={styles.remedy}
              {...getButtonProps(action)}
            />
          ))}
        </View>
      ) : (
        <View style={styles.controls}>
          <JobProgress job={job} />
          {actions.map((action) => (
            <IconButton
              // Pause and Resume share a key, so that the focus stays as one becomes the other.
              key={action === 'cancel' ? action : 'toggle'}
              icon={ACTION_ICONS[action] ?? 'close'}
              style={styles.round}
              {...getButtonProps(action)}
            />
          ))}
        </View>
      )}
    </Card>
  );
}
