import { StyleSheet } from 'react-native';
import { SPACE } from '@/constants/theme';

export const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACE.sm,
    paddingHorizontal: SPACE.md,
  },
  editions: { maxWidth: '100%' },
});
