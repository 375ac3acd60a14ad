import { COLUMN_WIDTH, SPACE, TOP_BAR_HEIGHT } from '@/constants/theme';
import { themedStyles } from '@/hooks/theme';

export const useStyleSheet = themedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.page },
  bar: {
    minHeight: TOP_BAR_HEIGHT,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'flex-end',
    paddingVertical: SPACE.sm,
    paddingStart: SPACE.md,
    paddingEnd: SPACE.xs,
  },
  barWithBack: { flexWrap: 'nowrap', gap: SPACE.xs, paddingStart: SPACE.xs },
  title: { flexGrow: 1, flexShrink: 1 },
  actions: { flexDirection: 'row', alignItems: 'center' },
  scrolled: { flexGrow: 1 },
  column: {
    width: '100%',
    maxWidth: COLUMN_WIDTH,
    alignSelf: 'center',
    paddingHorizontal: SPACE.md,
  },
  page: { flexGrow: 1, gap: SPACE.md, paddingTop: SPACE.xs },
  footer: { borderTopWidth: 1, borderTopColor: colors.line },
  footerButtons: { paddingVertical: 12 },
}));
