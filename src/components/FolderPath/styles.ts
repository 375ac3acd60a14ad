import { RADIUS, SPACE } from '@/constants/theme';
import { themedStyles } from '@/hooks/theme';

export const useStyleSheet = themedStyles((colors) => ({
  path: {
    alignSelf: 'stretch',
    flexDirection: 'row',
    flexWrap: 'wrap',
    paddingHorizontal: 12,
    paddingVertical: SPACE.sm,
    borderRadius: RADIUS.md,
    backgroundColor: colors.sunken,
  },
  folder: { writingDirection: 'ltr' },
}));
