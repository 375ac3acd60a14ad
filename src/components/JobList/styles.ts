import { StyleSheet } from 'react-native';
import { COLUMN_WIDTH, SPACE } from '@/constants/theme';

export const styles = StyleSheet.create({
  cell: {
    width: '100%',
    maxWidth: COLUMN_WIDTH,
    alignSelf: 'center',
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.xs,
  },
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACE.sm,
  },
  title: { paddingHorizontal: SPACE.xs, paddingVertical: SPACE.xs },
  clearButton: { paddingHorizontal: SPACE.xs },
});
