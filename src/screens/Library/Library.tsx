import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';
import { EXTRAS_HEIGHT } from '@/components/ActionBar';
import { IconButton } from '@/components/IconButton';
import { MediaGrid } from '@/components/MediaGrid';
import { MediaTile, type TileProps } from '@/components/MediaTile';
import { Screen, TopBar } from '@/components/Screen';
import { SelectionHeader } from '@/components/SelectionHeader';
import { useIsShortWindow } from '@/hooks/accessibility';
import { idOf, useLibraryItems, useLibraryQuery, type LibraryScreenProps } from '@/hooks/library';
import { useIsSelecting, useMultiSelect } from '@/hooks/media';
import { fileOf, type SavedMedia } from '@/models/savedMedia';
import { Filters } from './Filters';
import { NothingHere } from './NothingHere';
import { SelectionActions } from './SelectionActions';
import { styles } from './styles';

const getSaveTime = (media: SavedMedia) => media.createdAt;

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

export function LibraryScreen(props: LibraryScreenProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { filter, changeFilter, options, changeOptions, query } = useLibraryQuery(props);
  const { loaded, items } = useLibraryItems(query);
  const selection = useMultiSelect(items, idOf);
  const selecting = useIsSelecting(selection);
  // In a short window, fixed filters would leave no height for the grid.
  const isShortWindow = useIsShortWindow();

  // The search field keeps focus, so its keyboard would cover the viewer or the action bar.
  useEffect(() => navigation.addListener('blur', () => Keyboard.dismiss()), [navigation]);
  useEffect(() => {
    if (selecting) Keyboard.dismiss();
  }, [selecting]);

  const filters = (
    <Filters
      filter={filter}
      options={options}
      resultCount={items.length}
      onFilterChange={changeFilter}
      onOptionsChange={changeOptions}
    />
  );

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
      {!isShortWindow && filters}
      <MediaGrid
        items={items}
        Tile={SavedTile}
        layout={options.layout}
        timeOf={query.sort === 'date' ? getSaveTime : undefined}
        selection={selection}
        scrollKey={query}
        extraBottomPadding={selecting ? EXTRAS_HEIGHT : 0}
        onOpen={({ id }) => navigation.navigate('LibraryPreview', { id, query })}
        header={isShortWindow ? <View style={styles.gridHeader}>{filters}</View> : null}
        empty={<NothingHere loaded={loaded} filter={query} onChange={changeFilter} />}
      />
      {selecting && <SelectionActions selection={selection} />}
    </Screen>
  );
}
