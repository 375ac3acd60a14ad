import { useWindowDimensions } from 'react-native';

// Material Design's compact height class.
const MAX_SHORT_HEIGHT = 480;

/** True for a phone in landscape or in split screen. */
export function useIsShortWindow(): boolean {
  return useWindowDimensions().height < MAX_SHORT_HEIGHT;
}
