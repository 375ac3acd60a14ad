import { RADIUS } from '@/constants/theme';
import { themedStyles } from '@/hooks/theme';

export const useStyleSheet = themedStyles((colors) => ({
  tile: {
    width: 40,
    height: 40,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.md,
  },
  accentInk: { backgroundColor: colors.accentWash },
  inkSoft: { backgroundColor: colors.sunken },
  good: { backgroundColor: colors.sunken },
  bad: { backgroundColor: colors.badWash },
}));
