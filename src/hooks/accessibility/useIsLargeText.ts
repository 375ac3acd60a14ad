import { useWindowDimensions } from 'react-native';

const MIN_SCALED_WIDTH = 300;

/** True when the system font scale leaves too little width for decoration beside text. */
export function useIsLargeText(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_SCALED_WIDTH;
}
