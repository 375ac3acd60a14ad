import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { IconTile } from '@/components/IconTile';
import { Tappable } from '@/components/Tappable';
import { Thumbnail } from '@/components/Thumbnail';
import { useJobMedia, useJobStatus } from '@/hooks/downloads';
import type { DownloadJob } from '@/models/downloadJob';
import { fileOf } from '@/models/savedMedia';
import { JobHeading } from './JobHeading';
import { useStyleSheet } from './styles';

export function ClosedJob({ job }: { job: DownloadJob }) {
  const { t } = useTranslation();
  const styles = useStyleSheet();
  const navigation = useNavigation();
  const { media } = useJobMedia(job);
  const statusText = useJobStatus(job, job.state);

  if (!media) {
    return (
      <Card testID="job" style={styles.row}>
        <IconTile icon={job.state === 'done' ? 'checkmark' : 'close'} tone="inkSoft" />
        <JobHeading job={job} />
      </Card>
    );
  }
  return (
    <Tappable
      aria-label={t('downloads.open', { name: media.displayName })}
      accessibilityHint={statusText}
      onPress={() => navigation.navigate('LibraryPreview', { id: media.id })}
    >
      <Card testID="job" style={styles.row}>
        <View style={styles.thumbnail}>
          <Thumbnail file={fileOf(media)} />
        </View>
        <JobHeading job={{ ...job, fileName: media.displayName }} />
        <Icon name="chevron-forward" size={18} tone="inkSoft" />
      </Card>
    </Tappable>
  );
}
