import { useWindowDimensions } from 'react-native';

const MEDIUM_MIN_HEIGHT = 480;
const EXPANDED_MIN_HEIGHT = 700;

/** The window's height class after font scaling. Landscape and very large text are `compact`. */
export function useHeightClass(): 'compact' | 'medium' | 'expanded' {
  const { height, fontScale } = useWindowDimensions();
  const scaledHeight = height / fontScale;
  if (scaledHeight >= EXPANDED_MIN_HEIGHT) return 'expanded';
  return scaledHeight >= MEDIUM_MIN_HEIGHT ? 'medium' : 'compact';
}

/** True for a phone in landscape or in split screen, whatever the font scale. */
export function useIsShortWindow(): boolean {
  return useWindowDimensions().height < MEDIUM_MIN_HEIGHT;
}
