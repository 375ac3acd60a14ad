import { ScrollView, View } from 'react-native';
import { Label } from '@/components/Label';
import { Tappable } from '@/components/Tappable';
import { useStyleSheet } from './styles';

interface ChipsProps<T> {
  /** The group's name for screen readers. */
  label: string;
  role: 'tab' | 'radio';
  options: readonly { value: T; label: string }[];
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
      {options.map((option) => {
        const isActive = option.value === value;
        return (
          <Tappable
            key={option.value}
            role={role}
            aria-label={option.label}
            aria-selected={role === 'tab' ? isActive : undefined}
            aria-checked={role === 'radio' ? isActive : undefined}
            onPress={() => onChange(option.value)}
            style={[styles.target, !scrolls && styles.stretchedTarget]}
          >
            <View
              style={[styles.chip, !scrolls && styles.stretchedChip, isActive && styles.active]}
            >
              <Label variant="smallStrong" tone={isActive ? 'accentInk' : 'inkSoft'} centered>
                {option.label}
              </Label>
            </View>
          </Tappable>
        );
      })}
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
