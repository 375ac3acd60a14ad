import type { ViewStyle } from 'react-native';
import type { Palette } from './palettes';
import { RADIUS } from './scales';

/** The tab bar, and the action bar that takes its place. */
export const floatingPill = (colors: Palette): ViewStyle => ({
  width: '100%',
  maxWidth: 440,
  minHeight: 64,
  alignSelf: 'center',
  flexDirection: 'row',
  paddingHorizontal: 12,
  borderRadius: RADIUS.pill,
  borderWidth: 1,
  borderColor: colors.line,
  backgroundColor: colors.raised,
  boxShadow: `0 6px 20px ${colors.shade}`,
});

/** For content that is never mirrored. react-native-web rejects `direction` in a StyleSheet. */
export const LEFT_TO_RIGHT: ViewStyle = { direction: 'ltr' };
