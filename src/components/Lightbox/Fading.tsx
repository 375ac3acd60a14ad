import type { ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import type { FadingControls } from '@/hooks/media';

// Not quite zero: TalkBack passes over a view that is fully transparent.
const FADED = 0.004;

interface FadingProps {
  controls: FadingControls;
  style: StyleProp<ViewStyle>;
  children: ReactNode;
}

/**
 * Faded controls stay in place, and work for a screen reader, a keyboard and a mouse.
 * A finger cannot know what it is about to hit, so its touch only brings them back.
 */
export function Fading({ controls: { shown, wake }, style, children }: FadingProps) {
  const fade = useAnimatedStyle(() => ({ opacity: withTiming(shown ? 1 : FADED) }));
  return (
    <Animated.View
      testID="viewer-controls"
      onStartShouldSetResponderCapture={() => {
        wake();
        return !shown;
      }}
      // Stops the click that would follow the touch.
      onResponderRelease={(event) => event.preventDefault()}
      onTouchMove={wake}
      onFocus={wake}
      style={[style, fade]}
    >
      {children}
    </Animated.View>
  );
}
