import { RADIUS } from '@/constants/theme';
import { themedStyles } from '@/hooks/theme';

export const useStyleSheet = themedStyles((colors) => ({
  track: { height: 6, overflow: 'hidden', borderRadius: RADIUS.pill, backgroundColor: colors.line },
  fill: { height: '100%', borderRadius: RADIUS.pill, backgroundColor: colors.accent },
  sweep: { width: '40%', alignSelf: 'center' },
  idle: { backgroundColor: colors.inkSoft },
}));
