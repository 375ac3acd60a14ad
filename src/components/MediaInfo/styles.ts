import { RADIUS, SPACE } from '@/constants/theme';
import { themedStyles } from '@/hooks/theme';

export const useStyleSheet = themedStyles((colors) => ({
  info: { gap: SPACE.md, paddingHorizontal: 12 },
  subject: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  picture: { width: 56, height: 56, overflow: 'hidden', borderRadius: RADIUS.md },
  name: { flex: 1, alignItems: 'flex-start' },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACE.md,
    paddingVertical: 12,
    borderTopWidth: 1,
    borderColor: colors.line,
  },
}));
