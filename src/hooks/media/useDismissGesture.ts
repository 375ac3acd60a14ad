import { Gesture } from 'react-native-gesture-handler';
import { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

const ACTIVATION_DISTANCE = 24;
const DISMISS_DISTANCE = 120;

/** A downward swipe that drags the view with `style` and then calls `onDismiss`. */
export function useDismissGesture(enabled: boolean, onDismiss: () => void) {
  const translateY = useSharedValue(0);
  const style = useAnimatedStyle(() => ({ transform: [{ translateY: translateY.get() }] }));

  const gesture = Gesture.Pan()
    .enabled(enabled)
    .maxPointers(1)
    .activeOffsetY(ACTIVATION_DISTANCE)
    .onChange(({ translationY }) => {
      'worklet';
      translateY.set(Math.max(0, translationY));
    })
    .onEnd(({ translationY }, completed) => {
      'worklet';
      if (completed && translationY > DISMISS_DISTANCE) scheduleOnRN(onDismiss);
      else translateY.set(withTiming(0));
    });

  return { style, gesture };
}
