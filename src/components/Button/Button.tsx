import { ActivityIndicator, type StyleProp, type ViewStyle } from 'react-native';
import { Icon, type IconName } from '@/components/Icon';
import { Label } from '@/components/Label';
import { Tappable } from '@/components/Tappable';
import { useLook } from '@/hooks/theme';
import { useStyleSheet } from './styles';

const INK = {
  primary: 'onAccent',
  tonal: 'accentInk',
  neutral: 'ink',
  quiet: 'accentInk',
  danger: 'bad',
} as const;

export interface ButtonProps {
  label: string;
  onPress(): void;
  variant?: keyof typeof INK;
  icon?: IconName;
  /** Smaller text and padding, for rows of actions. */
  compact?: boolean;
  disabled?: boolean;
  busy?: boolean;
  /** A fuller name for screen readers, starting with the label. */
  'aria-label'?: string;
  accessibilityHint?: string;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  variant = 'primary',
  icon,
  compact,
  busy,
  style,
  onPress,
  ...rest
}: ButtonProps) {
  const styles = useStyleSheet();
  const { colors } = useLook();
  const tone = INK[variant];

  return (
    <Tappable
      aria-label={label}
      {...rest}
      aria-busy={busy}
      onPress={() => !busy && onPress()}
      style={[styles.button, styles[variant], compact && styles.compact, style]}
    >
      {busy && <ActivityIndicator aria-hidden color={colors[tone]} />}
      {icon && !busy && <Icon name={icon} size={compact ? 18 : 20} tone={tone} />}
      <Label
        variant={compact ? 'smallStrong' : 'bodyStrong'}
        tone={tone}
        centered
        style={styles.label}
      >
        {label}
      </Label>
    </Tappable>
  );
}
