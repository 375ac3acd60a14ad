import { PALETTES, type Palette } from './palettes';

export * from './palettes';
export * from './scales';
export * from './shapes';

export interface Look {
  scheme: 'light' | 'dark';
  colors: Palette;
}

export const LOOKS: Record<Look['scheme'], Look> = {
  light: { scheme: 'light', colors: PALETTES.light },
  dark: { scheme: 'dark', colors: PALETTES.dark },
};
