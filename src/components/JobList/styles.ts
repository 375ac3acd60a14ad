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
});
