import { StyleSheet } from 'react-native';
import { CELL_PADDING } from '@/components/MediaGrid';
import { SPACE } from '@/constants/theme';

export const styles = StyleSheet.create({
  pinnedHeader: { paddingHorizontal: SPACE.md },
  // Aligns the header with the tiles.
  listHeader: { paddingHorizontal: CELL_PADDING },
  tabRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACE.xs,
    paddingBottom: SPACE.xs,
  },
});
