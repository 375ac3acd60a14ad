import { RADIUS, SPACE } from '@/constants/theme';
import { themedStyles } from '@/hooks/theme';

export const useStyleSheet = themedStyles((colors) => ({
  notice: { flexDirection: 'row', gap: 12, padding: 12, borderRadius: RADIUS.lg },
  body: { flex: 1, gap: 2 },
  action: { alignSelf: 'flex-start', marginTop: SPACE.sm, backgroundColor: colors.raised },
  warning: { backgroundColor: colors.accentWash },
  bad: { backgroundColor: colors.badWash },
  plain: { backgroundColor: colors.sunken },
}));
