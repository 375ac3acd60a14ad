import { Gesture } from 'react-native-gesture-handler';

const TAP_SLOP = 32;

/** A tap counts only once it is clear that no second one follows. */
export function useTaps(onTap: () => void, onDoubleTap?: (at: { x: number; y: number }) => void) {
  const taps = (count: number) =>
    Gesture.Tap().runOnJS(true).numberOfTaps(count).maxDistance(TAP_SLOP);
  return Gesture.Exclusive(
    taps(2).onStart((at) => onDoubleTap?.(at)),
    taps(1).onStart(() => onTap()),
  );
}
