import { FlashList } from '@shopify/flash-list';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { JobCard } from '@/components/JobCard';
import { KeepOpenNotice } from '@/components/KeepOpenNotice';
import { NetworkNotice } from '@/components/NetworkNotice';
import { SPACE } from '@/constants/theme';
import { useHasRunningJobs, useJobIdsBySection } from '@/hooks/downloads';
import type { JobSection } from '@/models/downloadJob';
import { SectionHeading } from './SectionHeading';
import { styles } from './styles';

type Row = { type: 'heading'; key: JobSection } | { type: 'job' | 'notice'; key: string };

const NOTICE_ROW: Row = { type: 'notice', key: 'keep-open' };

function buildSectionRows(section: JobSection, jobIds: string[]): Row[] {
  if (jobIds.length === 0) return [];
  return [{ type: 'heading', key: section }, ...jobIds.map((key): Row => ({ type: 'job', key }))];
}

const renderRow = ({ item }: { item: Row }) => (
  <View style={styles.cell}>
    {item.type === 'heading' && <SectionHeading section={item.key} />}
    {item.type === 'job' && <JobCard id={item.key} />}
    {item.type === 'notice' && <KeepOpenNotice />}
  </View>
);

export function JobList() {
  const { bottom } = useSafeAreaInsets();
  const jobIds = useJobIdsBySection();
  const hasRunningJobs = useHasRunningJobs();
  const rows = [
    ...buildSectionRows('active', jobIds.active),
    ...(hasRunningJobs ? [NOTICE_ROW] : []),
    ...buildSectionRows('failed', jobIds.failed),
    ...buildSectionRows('closed', jobIds.closed),
  ];

  return (
    <FlashList
      data={rows}
      renderItem={renderRow}
      keyExtractor={(row) => row.key}
      getItemType={(row) => row.type}
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={{ paddingBottom: bottom + SPACE.lg }}
      ListHeaderComponent={
        <View style={styles.cell}>
          <NetworkNotice />
        </View>
      }
    />
  );
}
