import { floatingPill, RADIUS, SPACE, TOUCH_TARGET } from '@/constants/theme';
import { themedStyles } from '@/hooks/theme';

export const useStyleSheet = themedStyles((colors) => ({
  dock: {
    position: 'absolute',
    bottom: 0,
    width: '100%',
    paddingHorizontal: 12,
    pointerEvents: 'box-none',
  },
  pill: floatingPill(colors),
  tab: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    paddingVertical: SPACE.sm,
    paddingHorizontal: 2,
  },
  marker: {
    position: 'absolute',
    top: -2,
    width: 32,
    height: 4,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.accent,
  },
  badge: {
    position: 'absolute',
    top: -4,
    start: 16,
    minWidth: 18,
    alignItems: 'center',
    paddingHorizontal: SPACE.xs,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.accent,
  },
}));
