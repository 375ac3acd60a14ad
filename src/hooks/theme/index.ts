import { use } from 'react';
import { StyleSheet } from 'react-native';
import { PALETTES, type Look, type Palette } from '@/constants/theme';
import { LookContext } from '@/providers/LookContext';

export function useLook(): Look {
  return use(LookContext);
}

/** Makes a hook for a style sheet that is built once for each colour scheme. */
export function themedStyles<T extends StyleSheet.NamedStyles<T>>(build: (colors: Palette) => T) {
  const sheets: Partial<Record<Look['scheme'], T>> = {};
  const sheetFor = (scheme: Look['scheme']): T =>
    (sheets[scheme] ??= StyleSheet.create(build(PALETTES[scheme])));

  return function useThemedStyles(): T {
    return sheetFor(useLook().scheme);
  };
}
