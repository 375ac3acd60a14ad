import { useEffect } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import { clamp, Easing, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

const SLIDE = { duration: 240, easing: Easing.out(Easing.cubic) };
const DRAG_SLOP = 12;
// In pages: how far the first and last can be pulled, and how far a drag must carry to turn one.
const END_GIVE = 0.08;
const TURNING_POINT = 0.35;
const COASTING_SECONDS = 0.2;

interface PagingOptions {
  turns: number;
  /** From one page to the next; negative from right to left. */
  stride: number;
  hasPrevious: boolean;
  hasNext: boolean;
  enabled: boolean;
  onTurn(by: number): void;
}

/** The swipe between pages, and the position in pages that it leads to. */
export function usePaging({ turns, stride, hasPrevious, hasNext, enabled, onTurn }: PagingOptions) {
  const position = useSharedValue(turns);
  useEffect(() => position.set(withTiming(turns, SLIDE)), [position, turns]);

  const lowest = turns - (hasPrevious ? 1 : END_GIVE);
  const highest = turns + (hasNext ? 1 : END_GIVE);

  const swipe = Gesture.Pan()
    .enabled(enabled)
    .maxPointers(1)
    .activeOffsetX([-DRAG_SLOP, DRAG_SLOP])
    .onChange(({ changeX }) => {
      'worklet';
      position.set(clamp(position.get() - changeX / stride, lowest, highest));
    })
    .onEnd(({ translationX, velocityX }, completed) => {
      'worklet';
      const carried = completed ? -(translationX + velocityX * COASTING_SECONDS) / stride : 0;
      if (carried > TURNING_POINT && hasNext) scheduleOnRN(onTurn, 1);
      else if (carried < -TURNING_POINT && hasPrevious) scheduleOnRN(onTurn, -1);
      else position.set(withTiming(turns, SLIDE));
    });

  return { position, swipe };
}
