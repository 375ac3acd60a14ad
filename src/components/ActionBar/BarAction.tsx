import { Icon, type IconName } from '@/components/Icon';
import { BarLabel } from '@/components/Label';
import { Tappable } from '@/components/Tappable';
import { useStyleSheet } from './styles';

const TEXT_TONES = { plain: 'ink', accent: 'accentInk', good: 'good', danger: 'bad' } as const;

interface BarActionProps {
  icon: IconName;
  label: string;
  onPress(): void;
  tone?: keyof typeof TEXT_TONES;
  disabled?: boolean;
  /** Makes it a toggle button. */
  pressed?: boolean;
  accessibilityHint?: string;
}

export function BarAction({
  icon,
  label,
  onPress,
  tone = 'plain',
  disabled,
  pressed,
  accessibilityHint,
}: BarActionProps) {
  const styles = useStyleSheet();
  return (
    <Tappable
      aria-label={label}
      accessibilityHint={accessibilityHint}
      aria-pressed={pressed}
      accessibilityState={{ selected: pressed }}
      disabled={disabled}
      onPress={() => onPress()}
      style={styles.action}
    >
      <Icon name={icon} tone={TEXT_TONES[tone]} />
      <BarLabel tone={TEXT_TONES[tone]}>{label}</BarLabel>
    </Tappable>
  );
}
