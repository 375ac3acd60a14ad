import { RADIUS, SPACE, TOUCH_TARGET } from '@/constants/theme';
import { themedStyles } from '@/hooks/theme';

export const useStyleSheet = themedStyles((colors) => ({
  allSaved: {
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.xs,
  },
  target: { flexGrow: 1, minHeight: TOUCH_TARGET, maxWidth: '100%', paddingVertical: SPACE.xs },
  pill: {
    minHeight: TOUCH_TARGET - 2 * SPACE.xs,
    justifyContent: 'center',
    paddingHorizontal: 12,
    paddingVertical: SPACE.xs,
    borderRadius: RADIUS.md,
    backgroundColor: colors.accent,
  },
  hidden: { opacity: 0 },
}));
