import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AccountBar } from '@/components/AccountBar';
import { HideSaved } from '@/components/HideSaved';
import { IconButton } from '@/components/IconButton';
import { KindTabs } from '@/components/KindTabs';
import { MediaGrid } from '@/components/MediaGrid';
import { SaveAllNew } from '@/components/SaveAllNew';
import { Screen, TopBar } from '@/components/Screen';
import { SelectionHeader } from '@/components/SelectionHeader';
import { SelectedStatusActions } from '@/components/StatusActions';
import { StatusesEmpty } from '@/components/StatusesEmpty';
import { StatusNotices } from '@/components/StatusNotices';
import { StatusTile } from '@/components/StatusTile';
import { useHeightClass } from '@/hooks/accessibility';
import { useIsSelecting, useMultiSelect } from '@/hooks/media';
import { useRefresh, useShownFolders, useStatusGrids } from '@/hooks/statuses';
import type { MediaKind } from '@/models/media';
import { statusKey } from '@/models/statusList';
import { styles } from './styles';

export function StatusesScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { refreshing, refresh } = useRefresh();
  const [kind, setKind] = useState<MediaKind>('image');
  const folders = useShownFolders();
  const grids = useStatusGrids();
  const selection = useMultiSelect(grids.all, statusKey);
  const selecting = useIsSelecting(selection);
  const visibleItems = grids[kind];
  // In a compact window, pinned controls would leave too little room for the grid.
  const pinsControls = useHeightClass() !== 'compact';

  const controls = (
    <>
      <AccountBar />
      <View style={styles.tabRow}>
        <KindTabs
          value={kind}
          counts={{ image: grids.image.length, video: grids.video.length }}
          onChange={setKind}
        />
        <SaveAllNew hidden={selecting} />
      </View>
    </>
  );

  return (
    <Screen>
      {selecting ? (
        <SelectionHeader selection={selection} items={visibleItems} />
      ) : (
        <TopBar title={t('tabs.Statuses')}>
          <HideSaved />
          <IconButton
            icon="checkmark-circle-outline"
            label={t('media.select')}
            disabled={visibleItems.length === 0}
            onPress={selection.start}
          />
          <IconButton icon="refresh-outline" label={t('statuses.refresh')} onPress={refresh} />
        </TopBar>
      )}
      {pinsControls && <View style={styles.pinnedHeader}>{controls}</View>}
      <MediaGrid
        items={visibleItems}
        Tile={StatusTile}
        selection={selection}
        scrollKey={[kind, ...folders.map(({ uri }) => uri)].join()}
        refreshing={refreshing}
        onRefresh={refresh}
        onOpen={({ uri }) =>
          navigation.navigate('StatusPreview', { uris: visibleItems.map(statusKey), uri })
        }
        header={
          <View style={styles.listHeader}>
            {!pinsControls && controls}
            <StatusNotices onRetry={refresh} />
          </View>
        }
        empty={<StatusesEmpty kind={kind} />}
      />
      {selecting && <SelectedStatusActions selection={selection} />}
    </Screen>
  );
}
