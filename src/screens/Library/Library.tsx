import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { EXTRAS_HEIGHT } from '@/components/ActionBar';
import { IconButton } from '@/components/IconButton';
import { MediaGrid } from '@/components/MediaGrid';
import { MediaTile, type TileProps } from '@/components/MediaTile';
import { Screen, TopBar } from '@/components/Screen';
import { SelectionHeader } from '@/components/SelectionHeader';
import { idOf, useLibraryItems, useLibraryQuery } from '@/hooks/library';
import { useIsSelecting, useMultiSelect } from '@/hooks/media';
import { useSetting } from '@/hooks/settings';
import type { TabRoutes } from '@/models/routes';
import { fileOf, type SavedMedia } from '@/models/savedMedia';
import { Filters } from './Filters';
import { NothingHere } from './NothingHere';
import { SelectionActions } from './SelectionActions';

const savedAt = (media: SavedMedia) => media.createdAt;

function SavedTile(tile: TileProps<SavedMedia>) {
  const { item } = tile;
  return (
    <MediaTile
      {...tile}
      file={fileOf(item)}
      favourite={item.favourite}
      durationMs={item.durationMs}
    />
  );
}

export function LibraryScreen({ route }: BottomTabScreenProps<TabRoutes, 'Library'>) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const layout = useSetting('layout');
  const { filter, changeFilter, query } = useLibraryQuery(route.params);
  const { loaded, items } = useLibraryItems(query);
  const selection = useMultiSelect(items, idOf);
  const selecting = useIsSelecting(selection);

  return (
    <Screen>
      {selecting ? (
        <SelectionHeader selection={selection} items={items} />
      ) : (
        <TopBar title={t('tabs.Library')}>
          {items.length > 0 && (
            <IconButton
              icon="checkmark-circle-outline"
              label={t('media.select')}
              onPress={selection.start}
            />
          )}
          <IconButton
            icon="pie-chart-outline"
            label={t('storage.title')}
            onPress={() => navigation.navigate('Storage')}
          />
        </TopBar>
      )}
      <Filters filter={filter} onChange={changeFilter} />
      <MediaGrid
        items={items}
        Tile={SavedTile}
        layout={layout}
        timeOf={query.sort === 'date' ? savedAt : undefined}
        selection={selection}
        scrollKey={query}
        endRoom={selecting ? EXTRAS_HEIGHT : 0}
        onOpen={({ id }) => navigation.navigate('LibraryPreview', { id, query })}
        empty={<NothingHere loaded={loaded} filter={query} onChange={changeFilter} />}
      />
      {selecting && <SelectionActions selection={selection} />}
    </Screen>
  );
}
