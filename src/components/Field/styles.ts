import { RADIUS, SPACE, TEXT_STYLES, TOUCH_TARGET } from '@/constants/theme';
import { themedStyles } from '@/hooks/theme';

export const useStyleSheet = themedStyles((colors) => ({
  field: { gap: SPACE.sm },
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingStart: 12,
    borderRadius: RADIUS.md,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.raised,
  },
  focused: { borderColor: colors.accentInk },
  invalid: { borderColor: colors.bad },
  suffix: { paddingHorizontal: 12, writingDirection: 'ltr' },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: TOUCH_TARGET,
    paddingHorizontal: SPACE.sm,
    paddingVertical: 0,
    fontFamily: TEXT_STYLES.body.fontFamily,
    fontSize: TEXT_STYLES.body.fontSize,
    color: colors.ink,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
}));
