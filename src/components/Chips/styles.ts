import { RADIUS, SPACE, TOUCH_TARGET } from '@/constants/theme';
import { themedStyles } from '@/hooks/theme';

export const useStyleSheet = themedStyles((colors) => ({
  scroller: { flexGrow: 0, flexShrink: 0 },
  group: { flexDirection: 'row', columnGap: SPACE.sm },
  line: { paddingHorizontal: SPACE.md },
  wrapped: { flexWrap: 'wrap' },
  target: {
    minHeight: TOUCH_TARGET,
    minWidth: TOUCH_TARGET,
    maxWidth: '100%',
    paddingVertical: SPACE.xs,
  },
  stretchedTarget: { flexGrow: 1 },
  chip: {
    minHeight: TOUCH_TARGET - 2 * SPACE.xs,
    justifyContent: 'center',
    paddingHorizontal: 12,
    paddingVertical: SPACE.xs,
    borderRadius: RADIUS.md,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.raised,
  },
  // Stretching supplies the padding. This minimum keeps both editions on one line at 320 dp.
  stretchedChip: { paddingHorizontal: 6 },
  active: { borderColor: colors.accent, backgroundColor: colors.accentWash },
}));
