import { Icon, type IconName } from '@/components/Icon';
import { Tappable, type TappableProps } from '@/components/Tappable';
import { useStyleSheet } from './styles';

interface IconButtonProps extends Pick<TappableProps, 'accessibilityHint' | 'disabled' | 'style'> {
  icon: IconName;
  label: string;
  onPress(): void;
  /** Makes it a switch. */
  checked?: boolean;
  /** For a button over media. */
  color?: string;
}

export function IconButton({
  icon,
  label,
  checked,
  color,
  style,
  onPress,
  ...tappableProps
}: IconButtonProps) {
  const styles = useStyleSheet();
  return (
    <Tappable
      {...tappableProps}
      role={checked === undefined ? 'button' : 'switch'}
      aria-label={label}
      aria-checked={checked}
      onPress={() => onPress()}
      style={[styles.button, checked && styles.checked, style]}
    >
      <Icon name={icon} size={24} tone={checked ? 'accentInk' : 'ink'} color={color} />
    </Tappable>
  );
}
