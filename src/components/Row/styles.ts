import { RADIUS, SPACE, TOUCH_TARGET } from '@/constants/theme';
import { themedStyles } from '@/hooks/theme';

export const useStyleSheet = themedStyles((colors) => ({
  row: {
    minHeight: TOUCH_TARGET + SPACE.xs,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: 12,
    paddingVertical: 10,
    borderRadius: RADIUS.md,
  },
  chosen: { backgroundColor: colors.accentWash },
  icon: { alignSelf: 'flex-start', paddingVertical: 2 },
  text: { flex: 1, gap: 2 },
  titleLine: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm },
  title: { flex: 1 },
  track: {
    width: 48,
    height: 28,
    justifyContent: 'center',
    alignItems: 'flex-start',
    paddingHorizontal: SPACE.xs,
    borderRadius: RADIUS.pill,
    borderWidth: 2,
    borderColor: colors.inkSoft,
    backgroundColor: colors.sunken,
  },
  trackOn: {
    alignItems: 'flex-end',
    paddingHorizontal: 2,
    borderColor: colors.accent,
    backgroundColor: colors.accent,
  },
  thumb: { width: 16, height: 16, borderRadius: RADIUS.pill, backgroundColor: colors.inkSoft },
  thumbOn: { width: 20, height: 20, backgroundColor: colors.onAccent },
}));
