import { StyleSheet } from 'react-native';
import { COLUMN_WIDTH, OVER_MEDIA, RADIUS, SPACE, TOUCH_TARGET } from '@/constants/theme';

// Denser than the veil, so that coloured labels keep their contrast over a white photo.
const BAR_GROUND = `${OVER_MEDIA.stage}D4`;

export const styles = StyleSheet.create({
  viewer: { flex: 1, backgroundColor: OVER_MEDIA.stage },
  pager: { flex: 1, overflow: 'hidden' },
  fill: { ...StyleSheet.absoluteFill },
  // The native video view ignores its own pointerEvents, and would dispatch each touch twice.
  media: { pointerEvents: 'box-only' },
  video: { position: 'absolute', width: '100%', height: '100%' },
  failure: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.sm,
    // Clears the Previous and Next buttons.
    paddingHorizontal: TOUCH_TARGET + SPACE.sm,
  },

  bar: { position: 'absolute', zIndex: 1, width: '100%', backgroundColor: BAR_GROUND },
  topBar: { top: 0 },
  bottomBar: { bottom: 0 },
  titleRow: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: SPACE.xs,
    paddingVertical: SPACE.sm,
  },
  title: { flex: 1, alignItems: 'flex-start', paddingHorizontal: SPACE.xs },
  column: {
    width: '100%',
    maxWidth: COLUMN_WIDTH,
    alignSelf: 'center',
    paddingHorizontal: SPACE.xs,
  },
  actions: { flexDirection: 'row', paddingVertical: SPACE.xs },

  step: {
    position: 'absolute',
    top: '50%',
    marginTop: -TOUCH_TARGET / 2,
    borderRadius: RADIUS.pill,
    backgroundColor: OVER_MEDIA.veil,
  },
  previous: { start: SPACE.sm },
  next: { end: SPACE.sm },

  transport: { flexDirection: 'row', alignItems: 'center', gap: SPACE.xs, paddingTop: SPACE.xs },
  // As a row, the wrapper stretches the native slider to the full touch target height.
  slider: {
    flex: 1,
    flexDirection: 'row',
    minWidth: 0,
    height: TOUCH_TARGET,
    marginHorizontal: SPACE.xs,
  },
  touchDisabled: { pointerEvents: 'none' },
  time: { fontVariant: ['tabular-nums'] },
});
