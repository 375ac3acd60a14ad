import { StyleSheet } from 'react-native';
import { SPACE } from '@/constants/theme';

export const styles = StyleSheet.create({
  pinnedHeader: { paddingHorizontal: SPACE.md },
  // The padding of a grid cell, which aligns the header with the tiles.
  listHeader: { paddingHorizontal: 3 },
  tabRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACE.xs,
    paddingBottom: SPACE.xs,
  },
});
