import { StyleSheet } from 'react-native';
import { SIDE_PADDING } from '@/components/MediaGrid';
import { SPACE } from '@/constants/theme';

export const styles = StyleSheet.create({
  // The filters have their own padding.
  gridHeader: { marginHorizontal: -SIDE_PADDING },
  tools: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingStart: SPACE.md,
    paddingEnd: SPACE.xs,
    paddingBottom: SPACE.xs,
  },
  search: { flex: 1, marginEnd: SPACE.xs },
  resultCount: { paddingHorizontal: SPACE.md, paddingVertical: SPACE.xs },
  loading: { flexGrow: 1 },
});
