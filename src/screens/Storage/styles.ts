import { StyleSheet } from 'react-native';
import { COLUMN_WIDTH, SPACE, TOUCH_TARGET } from '@/constants/theme';

export const styles = StyleSheet.create({
  column: {
    width: '100%',
    maxWidth: COLUMN_WIDTH,
    alignSelf: 'center',
    paddingHorizontal: SPACE.md,
  },
  cards: { gap: SPACE.md, paddingTop: SPACE.xs, paddingBottom: SPACE.sm },
  heading: {
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'space-between',
    paddingStart: SPACE.xs,
  },
  entry: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingVertical: SPACE.sm,
    paddingHorizontal: SPACE.md,
  },
  entryText: { flex: 1, alignItems: 'flex-start', gap: 2 },
  outcome: { maxWidth: '100%', flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACE.sm },
});
