import { StyleSheet } from 'react-native';
import { COLUMN_WIDTH, RADIUS, SPACE } from '@/constants/theme';
import { themedStyles } from '@/hooks/theme';

export const useStyleSheet = themedStyles((colors) => ({
  cover: { ...StyleSheet.absoluteFill },
  scrim: { backgroundColor: colors.scrim },

  aboveKeyboard: { flex: 1, pointerEvents: 'box-none' },
  centre: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: SPACE.md,
    pointerEvents: 'box-none',
  },
  dialog: {
    width: '100%',
    maxWidth: 340,
    maxHeight: '100%',
    borderRadius: RADIUS.lg,
    backgroundColor: colors.raised,
  },
  dialogBody: { gap: 12, padding: SPACE.lg },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.sm, marginTop: SPACE.sm },
  button: { flexGrow: 1 },

  sheetColumn: {
    flex: 1,
    width: '100%',
    maxWidth: COLUMN_WIDTH,
    alignSelf: 'center',
    pointerEvents: 'box-none',
  },
  sheet: {
    borderTopStartRadius: RADIUS.xl,
    borderTopEndRadius: RADIUS.xl,
    backgroundColor: colors.raised,
  },
  grip: {
    width: 36,
    height: 4,
    alignSelf: 'center',
    marginTop: SPACE.sm,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.line,
  },
  sheetHeader: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: SPACE.xs,
    paddingStart: SPACE.lg,
    paddingEnd: 12,
  },
  sheetTitle: { flex: 1 },
  sheetBody: { gap: SPACE.sm, paddingHorizontal: 12 },
  sheetMessage: { paddingHorizontal: 12 },
}));
