import { StyleSheet } from 'react-native';
import { SPACE, TOUCH_TARGET } from '@/constants/theme';

export const styles = StyleSheet.create({
  bar: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACE.sm },
  editions: { flexBasis: 176, flexGrow: 1, maxWidth: 400 },
  fullWidth: { flexBasis: '100%' },
  account: {
    flexBasis: 104,
    flexGrow: 1,
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: SPACE.xs,
  },
  accountOnOwnLine: { justifyContent: 'flex-start' },
  name: { flexShrink: 1 },
});
