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
  grow: { flexGrow: 1 },
  chip: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: 12,
    paddingVertical: SPACE.sm,
    borderRadius: RADIUS.md,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.raised,
  },
  active: { borderColor: colors.accent, backgroundColor: colors.accentWash },
  label: { flexShrink: 1 },
}));
