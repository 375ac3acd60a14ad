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
  const shown = grids[kind];

  return (
    <Screen>
      {selecting ? (
        <SelectionHeader selection={selection} items={shown} />
      ) : (
        <TopBar title={t('tabs.Statuses')}>
          <HideSaved />
          <IconButton
            icon="checkmark-circle-outline"
            label={t('media.select')}
            disabled={shown.length === 0}
            onPress={selection.start}
          />
          <IconButton icon="refresh-outline" label={t('statuses.refresh')} onPress={refresh} />
        </TopBar>
      )}
      <AccountBar />
      <View style={styles.tabRow}>
        <KindTabs
          value={kind}
          counts={{ image: grids.image.length, video: grids.video.length }}
          onChange={setKind}
        />
        <SaveAllNew hidden={selecting} />
      </View>
      <MediaGrid
        items={shown}
        Tile={StatusTile}
        selection={selection}
        scrollKey={[kind, ...folders.map(({ uri }) => uri)].join()}
        refreshing={refreshing}
        onRefresh={refresh}
        onOpen={({ uri }) =>
          navigation.navigate('StatusPreview', { uris: shown.map(statusKey), uri })
        }
        header={<StatusNotices onRetry={refresh} />}
        empty={<StatusesEmpty kind={kind} />}
      />
      {selecting && <SelectedStatusActions selection={selection} />}
    </Screen>
  );
}
