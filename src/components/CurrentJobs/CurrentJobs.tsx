import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { EmptyState } from '@/components/EmptyState';
import { JobCard } from '@/components/JobCard';
import { KeepOpenNotice } from '@/components/KeepOpenNotice';
import { Label } from '@/components/Label';
import { useCurrentJobIds } from '@/hooks/downloads';
import { useHasVerdict } from '@/hooks/links';
import { styles } from './styles';

/** The jobs under the link field or, until there is something to show, how to start one. */
export function CurrentJobs() {
  const { t } = useTranslation();
  const ids = useCurrentJobIds();
  const hasVerdict = useHasVerdict();

  if (ids.length === 0) {
    return hasVerdict ? null : <EmptyState drawing="link" text={t('link.hint')} />;
  }
  return (
    <View style={styles.jobs}>
      <Label role="heading" variant="heading" style={styles.title}>
        {t('downloads.title')}
      </Label>
      {ids.map((id) => (
        <JobCard key={id} id={id} />
      ))}
      <KeepOpenNotice />
    </View>
  );
}
