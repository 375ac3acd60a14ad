import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { EmptyState } from '@/components/EmptyState';
import { Screen, TopBar } from '@/components/Screen';
import { SPACE } from '@/constants/theme';
import { useHistoryEntries } from '@/hooks/library';
import { HistoryHeading } from './HistoryHeading';
import { HistoryRow } from './HistoryRow';
import { styles } from './styles';
import { Usage } from './Usage';

export function StorageScreen() {
  const { t } = useTranslation();
  const { bottom } = useSafeAreaInsets();
  const { loaded, entries } = useHistoryEntries();

  return (
    <Screen>
      <TopBar back title={t('storage.title')} />
      <FlatList
        data={entries}
        keyExtractor={(entry) => entry.id}
        renderItem={({ item }) => <HistoryRow entry={item} />}
        ListHeaderComponent={
          <>
            <Usage />
            <HistoryHeading />
          </>
        }
        ListHeaderComponentStyle={styles.cards}
        ListEmptyComponent={
          loaded ? <EmptyState drawing="history" text={t('storage.noHistory')} /> : null
        }
        contentContainerStyle={[styles.column, { paddingBottom: bottom + SPACE.lg }]}
      />
    </Screen>
  );
}
