import { RADIUS, SPACE } from '@/constants/theme';
import { themedStyles } from '@/hooks/theme';

export const useStyleSheet = themedStyles((colors) => ({
  card: {
    gap: SPACE.md,
    padding: SPACE.md,
    borderRadius: RADIUS.lg,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.raised,
  },
}));
