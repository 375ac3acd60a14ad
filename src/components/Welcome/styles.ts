import { StyleSheet } from 'react-native';
import { SPACE } from '@/constants/theme';

export const styles = StyleSheet.create({
  welcome: {
    gap: 12,
    paddingTop: SPACE.md,
    paddingBottom: SPACE.sm,
  },
  brand: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACE.sm },
  promises: { gap: SPACE.sm },
  promise: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  words: { flex: 1 },
});
