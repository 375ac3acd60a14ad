import { View } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';
import { useStyleSheet } from './styles';

const SWEEP = {
  animationName: {
    from: { transform: [{ translateX: '-180%' }] },
    to: { transform: [{ translateX: '180%' }] },
  },
  animationDuration: 1300,
  animationIterationCount: 'infinite',
  animationTimingFunction: 'ease-in-out',
} as const;

interface ProgressBarProps {
  label: string;
  /** From 0 to 1, or null when the total is unknown. */
  value: number | null;
  /** Greys the bar and stills it. */
  idle?: boolean;
}

export function ProgressBar({ label, value, idle }: ProgressBarProps) {
  const styles = useStyleSheet();
  const still = useReducedMotion() || idle;
  const percent = value === null ? undefined : Math.min(1, Math.max(0, value)) * 100;

  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent && Math.floor(percent)}
      style={styles.track}
    >
      {percent === undefined ? (
        <Animated.View style={[styles.fill, styles.sweep, idle && styles.idle, !still && SWEEP]} />
      ) : (
        <View style={[styles.fill, idle && styles.idle, { width: `${percent}%` }]} />
      )}
    </View>
  );
}
