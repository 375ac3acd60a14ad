import type { ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import type { FadingControls } from '@/hooks/media';

// Above zero, because Switch Access and Voice Access skip a fully transparent view.
const FADED_OPACITY = 0.004;

interface FadingViewProps {
  controls: FadingControls;
  style: StyleProp<ViewStyle>;
  children: ReactNode;
}

/**
 * Faded `children` stay operable by accessibility services and keyboards. A touch on them only
 * shows the controls, so that an invisible button is never pressed by accident.
 */
export function FadingView({ controls: { visible, show }, style, children }: FadingViewProps) {
  const fadeStyle = useAnimatedStyle(() => ({ opacity: withTiming(visible ? 1 : FADED_OPACITY) }));
  return (
    <Animated.View
      testID="viewer-controls"
      onStartShouldSetResponderCapture={() => {
        show();
        return !visible;
      }}
      // Cancels the click event that would follow the touch.
      onResponderRelease={(event) => event.preventDefault()}
      onFocus={show}
      style={[style, fadeStyle]}
    >
      {children}
    </Animated.View>
  );
}
