import { StyleSheet } from 'react-native';
import { OVER_MEDIA, PALETTES, RADIUS, SPACE } from '@/constants/theme';
import { themedStyles } from '@/hooks/theme';

const INSET = 5;
const DISC = {
  width: 24,
  height: 24,
  alignItems: 'center',
  justifyContent: 'center',
  borderRadius: RADIUS.pill,
} as const;

export const useStyleSheet = themedStyles((colors) => ({
  square: { aspectRatio: 1, overflow: 'hidden', borderRadius: RADIUS.md },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    padding: 6,
    paddingEnd: 12,
    borderRadius: RADIUS.md,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.raised,
  },
  rowPicture: { width: 56, borderRadius: RADIUS.sm },
  rowText: { flex: 1, alignItems: 'flex-start', gap: 2 },

  // Separates the amber outline from an amber photo.
  outlineGap: {
    ...StyleSheet.absoluteFill,
    borderRadius: RADIUS.md,
    borderWidth: 6,
    borderColor: colors.page,
  },
  outline: {
    ...StyleSheet.absoluteFill,
    borderRadius: RADIUS.md,
    borderWidth: 3,
    borderColor: colors.accent,
  },
  ring: { ...DISC, borderWidth: 2, borderColor: colors.inkSoft },
  ringOverMedia: {
    position: 'absolute',
    top: INSET,
    start: INSET,
    borderColor: OVER_MEDIA.ink,
    // 30% opacity: a darker fill makes an unselected tile look selected.
    backgroundColor: `${OVER_MEDIA.stage}4D`,
  },
  ringFilled: { borderColor: colors.accent, backgroundColor: colors.accent },

  badge: {
    ...DISC,
    position: 'absolute',
    top: INSET,
    end: INSET,
    backgroundColor: OVER_MEDIA.veil,
  },
  savedBadge: { borderWidth: 1, borderColor: OVER_MEDIA.ink, backgroundColor: PALETTES.light.good },
  stamps: {
    position: 'absolute',
    bottom: INSET,
    start: INSET,
    end: INSET,
    flexDirection: 'row',
    flexWrap: 'wrap-reverse',
    justifyContent: 'space-between',
    gap: 2,
  },
  stamp: {
    minHeight: 20,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.xs,
    paddingHorizontal: 6,
    borderRadius: RADIUS.sm,
    backgroundColor: OVER_MEDIA.veil,
  },
  stampText: { flexShrink: 1, color: OVER_MEDIA.ink },
}));
