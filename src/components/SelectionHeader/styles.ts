import { StyleSheet } from 'react-native';
import { SPACE, TEXT_STYLES, TOUCH_TARGET } from '@/constants/theme';

const MAX_TITLE_SCALE = 1.3;

/** The height of the `TopBar` that the header replaces, so that the grid below does not move. */
export function getTopBarHeight(fontScale: number): number {
  const titleHeight = TEXT_STYLES.display.lineHeight * Math.min(fontScale, MAX_TITLE_SCALE);
  return Math.max(TOUCH_TARGET, titleHeight) + 2 * SPACE.sm;
}

export const styles = StyleSheet.create({
  header: {
    minHeight: 64,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: SPACE.xs,
  },
  count: { flex: 1, paddingStart: SPACE.xs },
  selectAll: { maxWidth: '45%' },
});
