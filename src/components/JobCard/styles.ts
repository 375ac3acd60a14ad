import { RADIUS, SPACE } from '@/constants/theme';
import { themedStyles } from '@/hooks/theme';

export const useStyleSheet = themedStyles((colors) => ({
  open: { gap: SPACE.sm },
  row: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  heading: { flex: 1 },
  nameRow: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm },
  name: { flex: 1, alignItems: 'flex-start' },
  thumbnail: {
    width: 40,
    height: 40,
    overflow: 'hidden',
    borderRadius: RADIUS.md,
    backgroundColor: colors.sunken,
  },
  controls: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm },
  progress: { flex: 1, gap: SPACE.sm, paddingTop: SPACE.sm, paddingEnd: SPACE.xs },
  figure: { fontVariant: ['tabular-nums'] },
  round: { backgroundColor: colors.sunken },
  remedies: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.sm, marginTop: SPACE.xs },
  remedy: { flexGrow: 1 },
}));
