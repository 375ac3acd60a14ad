import { RADIUS, SPACE, TOUCH_TARGET } from '@/constants/theme';
import { themedStyles } from '@/hooks/theme';

export const useStyleSheet = themedStyles((colors) => ({
  tabs: { maxWidth: '100%', flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACE.md },
  tab: {
    minHeight: TOUCH_TARGET,
    minWidth: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.xs,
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
