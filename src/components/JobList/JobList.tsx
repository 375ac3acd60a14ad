import { FlashList } from '@shopify/flash-list';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { JobCard } from '@/components/JobCard';
import { NetworkNotice } from '@/components/NetworkNotice';
import { Notice } from '@/components/Notice';
import { SPACE } from '@/constants/theme';
import { useActiveJobCount } from '@/hooks/downloads';
import { styles } from './styles';

const renderJob = ({ item }: { item: string }) => (
  <View style={styles.cell}>
    <JobCard id={item} />
  </View>
);

export function JobList({ ids }: { ids: readonly string[] }) {
  const { t } = useTranslation();
  const { bottom } = useSafeAreaInsets();
  const busy = useActiveJobCount() > 0;

  return (
    <FlashList
      data={ids}
      renderItem={renderJob}
      keyExtractor={(id) => id}
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={{ paddingBottom: bottom + SPACE.lg }}
      ListHeaderComponent={
        <View style={styles.cell}>
          <NetworkNotice />
        </View>
      }
      ListFooterComponent={
        <View style={styles.cell}>
          {busy && <Notice tone="plain" icon="sunny-outline" text={t('downloads.keepOpen')} />}
        </View>
      }
    />
  );
}
