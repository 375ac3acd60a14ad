import { floatingPill, SPACE, TOUCH_TARGET } from '@/constants/theme';
import { themedStyles } from '@/hooks/theme';

export const BAR_MARGIN = 12;
/** What the extras add to the bar's height. */
export const EXTRAS_HEIGHT = TOUCH_TARGET + SPACE.sm;

export const useStyleSheet = themedStyles((colors) => ({
  dock: {
    position: 'absolute',
    bottom: 0,
    width: '100%',
    paddingHorizontal: BAR_MARGIN,
    gap: SPACE.sm,
    pointerEvents: 'box-none',
  },
  main: floatingPill(colors),
  extras: {
    ...floatingPill(colors),
    width: 'auto',
    maxWidth: '100%',
    minHeight: TOUCH_TARGET,
    flexWrap: 'wrap',
    justifyContent: 'center',
    paddingHorizontal: SPACE.xs,
  },
  action: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: TOUCH_TARGET,
    alignItems: 'center',
    gap: 2,
    paddingVertical: 10,
    paddingHorizontal: 2,
  },
}));
