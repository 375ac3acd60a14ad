import { StyleSheet } from 'react-native';
import { SPACE } from '@/constants/theme';

export const CELL_PADDING = 3;
export const SIDE_PADDING = SPACE.md - CELL_PADDING;

export const styles = StyleSheet.create({
  grid: { flex: 1 },
  content: { flexGrow: 1, paddingHorizontal: SIDE_PADDING },
  heading: { paddingTop: 12, paddingBottom: SPACE.xs, paddingHorizontal: SPACE.xs },
  row: { flexDirection: 'row' },
  cell: { padding: CELL_PADDING },
});
