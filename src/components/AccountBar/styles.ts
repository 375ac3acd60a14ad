import { StyleSheet } from 'react-native';
import { SPACE, TOUCH_TARGET } from '@/constants/theme';

export const styles = StyleSheet.create({
  bar: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACE.sm, paddingHorizontal: SPACE.md },
  editionsAlone: { flex: 1, maxWidth: 400 },
  editionsBeside: { maxWidth: '100%' },
  account: {
    flexBasis: 80,
    flexGrow: 1,
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: SPACE.xs,
  },
  name: { flexShrink: 1 },
});
