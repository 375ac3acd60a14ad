import type { ReactNode } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);
const PRESS = { duration: 90 };

export interface TappableProps extends Omit<
  PressableProps,
  'style' | 'children' | 'onPressIn' | 'onPressOut'
> {
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** Every control's base: it shrinks under the finger, or dims when motion is reduced. */
export function Tappable({ role = 'button', style, disabled, ...pressable }: TappableProps) {
  const pressed = useSharedValue(0);
  const still = useReducedMotion();
  const feedback = useAnimatedStyle(() => ({
    opacity: disabled ? 0.45 : 1 - (still ? 0.3 : 0) * pressed.get(),
    transform: [{ scale: 1 - (still ? 0 : 0.04) * pressed.get() }],
  }));

  return (
    <AnimatedPressable
      {...pressable}
      role={role}
      disabled={disabled}
      onPressIn={() => pressed.set(withTiming(1, PRESS))}
      onPressOut={() => pressed.set(withTiming(0, PRESS))}
      style={[style, feedback]}
    />
  );
}
