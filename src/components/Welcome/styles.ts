import { StyleSheet } from 'react-native';
import { SPACE } from '@/constants/theme';

export const styles = StyleSheet.create({
  welcome: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: 12,
    paddingTop: SPACE.md,
    paddingHorizontal: 12,
  },
  brand: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACE.sm },
  promises: { gap: SPACE.sm },
  promise: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  words: { flex: 1 },
});
