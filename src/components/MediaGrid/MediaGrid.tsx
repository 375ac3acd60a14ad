import { FlashList } from '@shopify/flash-list';
import {
  useCallback,
  useLayoutEffect,
  useMemo,
  useRef,
  type ComponentType,
  type ReactElement,
} from 'react';
import { RefreshControl, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import type { TileProps } from '@/components/MediaTile';
import { useApp, useFocusedStore } from '@/hooks/app';
import { useColumnGesture, useGridScroll, useMeasuredSize, type Selection } from '@/hooks/media';
import { useDockClearance, useKeyboardHeight } from '@/hooks/overlay';
import { useLook } from '@/hooks/theme';
import { gridRows, computeGridShape, POOLED_ROW_COUNT, type GridRow } from '@/models/grid';
import type { Settings } from '@/models/settings';
import { SIDE_PADDING, styles } from './styles';
import { TileRow } from './TileRow';

const ONE_COLUMN = { columns: 1, overscan: 250 };
// New items arrive at the top, where they should be seen.
const UNANCHORED = { disabled: true };

interface MediaGridProps<T> {
  items: readonly T[];
  /** Draws a `MediaTile` for an item. Declare it outside any component. */
  Tile: ComponentType<TileProps<T>>;
  selection: Selection<T>;
  onOpen(item: T): void;
  layout?: Settings['layout'];
  /** Gives day headings to items that are in time order. */
  timeOf?(item: T): number;
  /** A change scrolls back to the top. */
  scrollKey?: unknown;
  /** For an action bar that is taller than the tab bar. */
  extraBottomPadding?: number;
  /** Scrolls with the grid, above the first row. */
  header?: ReactElement | null;
  empty?: ReactElement | null;
  refreshing?: boolean;
  onRefresh?(): void;
}

export function MediaGrid<T>(props: MediaGridProps<T>) {
  const {
    items,
    Tile,
    selection,
    onOpen,
    layout = 'grid',
    timeOf,
    extraBottomPadding = 0,
    onRefresh,
  } = props;
  const { colors } = useLook();
  const clearance = useDockClearance();
  const keyboardHeight = useKeyboardHeight();
  const paddingBottom = Math.max(clearance + extraBottomPadding, keyboardHeight);
  const chosenColumns = useFocusedStore(useApp().settings.store, (settings) => settings.columns);
  const [size, onLayout] = useMeasuredSize();
  const { gesture, pinching } = useColumnGesture(layout === 'grid');

  const { columns, overscan } =
    size && layout === 'grid'
      ? computeGridShape(size.width - 2 * SIDE_PADDING, size.height, chosenColumns)
      : ONE_COLUMN;
  const rows = useMemo(() => gridRows(items, columns, timeOf), [items, columns, timeOf]);
  const [list, onScroll] = useGridScroll(rows, columns, props.scrollKey);

  // `onOpen` changes with the list, which must not re-render every tile.
  const latestOnOpen = useRef(onOpen);
  useLayoutEffect(() => {
    latestOnOpen.current = onOpen;
  });
  const openItem = useCallback((item: T) => latestOnOpen.current(item), []);

  const renderRow = ({ item: row }: { item: GridRow }) => (
    <TileRow
      items={items.slice(row.start, row.end)}
      day={row.day}
      columns={columns}
      Tile={Tile}
      layout={layout}
      selection={selection}
      onOpen={openItem}
    />
  );

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View collapsable={false} onLayout={onLayout} style={styles.grid}>
        {size && (
          <FlashList
            ref={list}
            testID="media-grid"
            data={rows}
            renderItem={renderRow}
            drawDistance={overscan}
            maxItemsInRecyclePool={POOLED_ROW_COUNT}
            maintainVisibleContentPosition={UNANCHORED}
            onScroll={onScroll}
            scrollEnabled={!pinching}
            keyboardDismissMode="on-drag"
            keyboardShouldPersistTaps="handled"
            ListHeaderComponent={props.header}
            ListEmptyComponent={props.empty}
            contentContainerStyle={[styles.content, { paddingBottom }]}
            refreshControl={
              onRefresh && (
                <RefreshControl
                  // SwipeRefreshLayout would intercept a vertical pinch at the top of the list.
                  enabled={!pinching}
                  refreshing={!!props.refreshing}
                  onRefresh={onRefresh}
                  colors={[colors.accentInk]}
                  progressBackgroundColor={colors.raised}
                />
              )
            }
          />
        )}
      </View>
    </GestureDetector>
  );
}
