import { RADIUS, SPACE, TOUCH_TARGET } from '@/constants/theme';
import { themedStyles } from '@/hooks/theme';

export const useStyleSheet = themedStyles((colors) => ({
  button: {
    minHeight: TOUCH_TARGET + SPACE.xs,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.sm,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.sm,
    borderRadius: RADIUS.lg,
  },
  compact: { minHeight: TOUCH_TARGET, paddingHorizontal: SPACE.md, borderRadius: RADIUS.md },
  label: { flexShrink: 1 },
  primary: { backgroundColor: colors.accent },
  tonal: { backgroundColor: colors.accentWash },
  neutral: { backgroundColor: colors.sunken },
  danger: { backgroundColor: colors.badWash },
  quiet: {},
}));
