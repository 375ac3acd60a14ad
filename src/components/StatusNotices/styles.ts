import { StyleSheet } from 'react-native';
import { SPACE } from '@/constants/theme';

export const styles = StyleSheet.create({
  // Large text must still leave room for the grid.
  notices: { flexGrow: 0, flexShrink: 0, maxHeight: '40%' },
  content: { gap: SPACE.sm, paddingHorizontal: SPACE.md, paddingBottom: SPACE.sm },
});
