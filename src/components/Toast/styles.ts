import { RADIUS, SPACE } from '@/constants/theme';
import { themedStyles } from '@/hooks/theme';

export const useStyleSheet = themedStyles((colors) => ({
  region: {
    position: 'absolute',
    width: '100%',
    maxWidth: 440,
    alignSelf: 'center',
    alignItems: 'center',
    paddingHorizontal: SPACE.md,
    pointerEvents: 'none',
  },
  toast: {
    maxWidth: '100%',
    gap: SPACE.sm,
    paddingHorizontal: SPACE.md,
    paddingVertical: 12,
    borderRadius: RADIUS.lg,
    backgroundColor: colors.raised,
  },
  wide: { width: '100%' },
  line: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm },
  text: { flexShrink: 1 },
}));
