export const SPACE = { xs: 4, sm: 8, md: 16, lg: 24, xl: 32, xxl: 48 } as const;

export const RADIUS = { sm: 8, md: 12, lg: 16, xl: 24, pill: 999 } as const;

export const TOUCH_TARGET = 48;

/** Shared by `TopBar` and `SelectionHeader`, so that the grid does not move when they swap. */
export const TOP_BAR_HEIGHT = 64;

/** Forms and text stop growing here on a tablet. */
export const COLUMN_WIDTH = 640;

// Android clips glyphs to the line box, and Devanagari and Arabic need 1.4 times the font size.
export const TEXT_STYLES = {
  display: { fontFamily: 'Montserrat_700Bold', fontSize: 32, lineHeight: 45 },
  title: { fontFamily: 'Montserrat_700Bold', fontSize: 24, lineHeight: 34 },
  heading: { fontFamily: 'Montserrat_600SemiBold', fontSize: 18, lineHeight: 26 },
  body: { fontFamily: 'Inter_400Regular', fontSize: 16, lineHeight: 24 },
  bodyStrong: { fontFamily: 'Inter_600SemiBold', fontSize: 16, lineHeight: 24 },
  small: { fontFamily: 'Inter_400Regular', fontSize: 14, lineHeight: 20 },
  smallStrong: { fontFamily: 'Inter_600SemiBold', fontSize: 14, lineHeight: 20 },
  caption: { fontFamily: 'Inter_400Regular', fontSize: 12, lineHeight: 17 },
  captionStrong: { fontFamily: 'Inter_600SemiBold', fontSize: 12, lineHeight: 17 },
} as const;
