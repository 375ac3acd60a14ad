import { RADIUS, SPACE } from '@/constants/theme';
import { themedStyles } from '@/hooks/theme';

export const useStyleSheet = themedStyles((colors) => ({
  summary: { gap: 12 },
  bar: { height: 14, flexDirection: 'row', gap: 2, overflow: 'hidden', borderRadius: RADIUS.pill },
  // A few megabytes must still show beside many free gigabytes.
  segment: { minWidth: SPACE.sm },
  legend: { gap: SPACE.sm },
  entry: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm },
  swatch: { width: 12, height: 12, borderRadius: RADIUS.pill },
  name: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACE.sm },

  image: { backgroundColor: colors.accent },
  video: { backgroundColor: colors.good },
  partial: { backgroundColor: colors.inkSoft },
  // 35% opacity: `line` is almost invisible on a dark card.
  free: { backgroundColor: `${colors.inkSoft}59` },
}));
