const light = {
  page: '#FBF9F4',
  raised: '#FFFFFF',
  sunken: '#F3EFE6',
  line: '#E8E2D4',
  ink: '#29251E',
  inkSoft: '#665F52',
  accent: '#F4B63F',
  onAccent: '#29251E',
  accentInk: '#8A5600',
  accentWash: '#FDF0D2',
  textSelection: 'rgba(244, 182, 63, 0.45)',
  good: '#1F7443',
  bad: '#B3322B',
  badWash: '#FDEEEA',
  shade: 'rgba(41, 37, 30, 0.14)',
  scrim: 'rgba(23, 20, 15, 0.55)',
};

export type Palette = typeof light;

const dark: Palette = {
  page: '#17140F',
  raised: '#252119',
  sunken: '#2F2A20',
  line: '#3A3428',
  ink: '#F6F2E9',
  inkSoft: '#BDB5A4',
  accent: '#F4B63F',
  onAccent: '#29251E',
  accentInk: '#F7C35C',
  accentWash: '#3B2F14',
  textSelection: 'rgba(244, 182, 63, 0.35)',
  good: '#7BD5A0',
  bad: '#FF9188',
  badWash: '#3D211C',
  shade: 'rgba(0, 0, 0, 0.5)',
  scrim: 'rgba(0, 0, 0, 0.66)',
};

export const PALETTES = { light, dark };

/** For what lies over a photo or a video, the same in light and dark. */
export const OVER_MEDIA = {
  stage: '#0C0A07',
  veil: 'rgba(12, 10, 7, 0.66)',
  ink: '#FFFFFF',
};
