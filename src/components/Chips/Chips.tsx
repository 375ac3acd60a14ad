import { ScrollView, View } from 'react-native';
import { Icon, type IconName } from '@/components/Icon';
import { Label } from '@/components/Label';
import { Tappable } from '@/components/Tappable';
import { useFormats } from '@/hooks/language';
import { useStyleSheet } from './styles';

interface ChipText {
  label: string;
  icon?: IconName;
  count?: number;
}

interface ChipProps extends ChipText {
  onPress(): void;
  role?: 'button' | 'tab' | 'radio' | 'switch';
  active?: boolean;
  trailingIcon?: IconName;
  grow?: boolean;
}

export function Chip({
  label,
  icon,
  count,
  trailingIcon,
  role = 'button',
  active = false,
  grow,
  onPress,
}: ChipProps) {
  const styles = useStyleSheet();
  const formats = useFormats();
  const tone = active ? 'accentInk' : 'inkSoft';
  const tally = count === undefined ? null : formats.number(count);

  return (
    <Tappable
      role={role}
      aria-label={tally === null ? label : `${label} ${tally}`}
      aria-selected={role === 'tab' ? active : undefined}
      aria-checked={role === 'radio' || role === 'switch' ? active : undefined}
      onPress={() => onPress()}
      style={[styles.target, grow && styles.grow]}
    >
      <View style={[styles.chip, active && styles.active]}>
        {icon && <Icon name={icon} size={18} tone={tone} />}
        <Label variant="smallStrong" tone={tone} style={styles.label}>
          {label}
        </Label>
        {tally !== null && (
          <Label variant="small" tone={tone}>
            {tally}
          </Label>
        )}
        {trailingIcon && <Icon name={trailingIcon} size={16} tone={tone} />}
      </View>
    </Tappable>
  );
}

interface ChipsProps<T> {
  /** The group's name for screen readers. */
  label: string;
  role: 'tab' | 'radio';
  options: readonly (ChipText & { value: T })[];
  value: T;
  onChange(value: T): void;
  /** One line that scrolls from edge to edge. Otherwise the chips fill the width and wrap. */
  scrolls?: boolean;
}

export function Chips<T extends string | number>({
  label,
  role,
  options,
  value,
  onChange,
  scrolls,
}: ChipsProps<T>) {
  const styles = useStyleSheet();
  const group = (
    <View
      role={role === 'tab' ? 'tablist' : 'radiogroup'}
      aria-label={label}
      style={[styles.group, scrolls ? styles.line : styles.wrapped]}
    >
      {options.map(({ value: own, ...text }) => (
        <Chip
          key={own}
          {...text}
          role={role}
          active={own === value}
          grow={!scrolls}
          onPress={() => onChange(own)}
        />
      ))}
    </View>
  );

  if (!scrolls) return group;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
    >
      {group}
    </ScrollView>
  );
}
