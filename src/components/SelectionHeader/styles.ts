import { StyleSheet } from 'react-native';
import { SPACE } from '@/constants/theme';

export const styles = StyleSheet.create({
  header: {
    // The height of the TopBar that this replaces, so that the grid below does not move.
    minHeight: 64,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: SPACE.xs,
  },
  count: { flex: 1, paddingStart: SPACE.xs },
  selectAll: { maxWidth: '45%' },
});
