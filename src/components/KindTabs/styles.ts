import { RADIUS, SPACE, TOUCH_TARGET } from '@/constants/theme';
import { themedStyles } from '@/hooks/theme';

export const useStyleSheet = themedStyles((colors) => ({
  // The tabs take the room in a shared row, so that a neighbour grows only on a line of its own.
  tabs: {
    flexGrow: 100,
    maxWidth: '100%',
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: SPACE.md,
  },
  tab: {
    minHeight: TOUCH_TARGET,
    minWidth: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
  },
  underline: {
    position: 'absolute',
    start: 0,
    end: 0,
    bottom: SPACE.xs,
    height: 3,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.accent,
  },
}));
