import { FlashList } from '@shopify/flash-list';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { JobCard } from '@/components/JobCard';
import { KeepOpenNotice } from '@/components/KeepOpenNotice';
import { NetworkNotice } from '@/components/NetworkNotice';
import { SPACE } from '@/constants/theme';
import { styles } from './styles';

const renderJob = ({ item }: { item: string }) => (
  <View style={styles.cell}>
    <JobCard id={item} />
  </View>
);

export function JobList({ ids }: { ids: readonly string[] }) {
  const { bottom } = useSafeAreaInsets();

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
          <KeepOpenNotice />
        </View>
      }
    />
  );
}
