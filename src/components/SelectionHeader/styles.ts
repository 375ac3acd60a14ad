import { StyleSheet } from 'react-native';
import { SPACE, TOP_BAR_HEIGHT } from '@/constants/theme';

export const styles = StyleSheet.create({
  header: {
    minHeight: TOP_BAR_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: SPACE.xs,
  },
  count: { flex: 1, paddingStart: SPACE.xs },
  selectAll: { maxWidth: '45%' },
});
