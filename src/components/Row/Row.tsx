import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon, type IconName } from '@/components/Icon';
import { IconTile } from '@/components/IconTile';
import { Label } from '@/components/Label';
import { Tappable } from '@/components/Tappable';
import { useIsLargeText } from '@/hooks/accessibility';
import { useStyleSheet } from './styles';

interface RowText {
  title: string;
  detail?: string;
  icon?: IconName;
  destructive?: boolean;
}

function RowBody({ title, detail, icon, destructive, control }: RowText & { control?: ReactNode }) {
  const styles = useStyleSheet();
  const isLargeText = useIsLargeText();
  return (
    <>
      {icon && !isLargeText && (
        <View style={styles.icon}>
          <IconTile icon={icon} tone={destructive ? 'bad' : 'accentInk'} />
        </View>
      )}
      <View style={styles.text}>
        {/* `control` shares only the title's line, which leaves `detail` the full width. */}
        <View style={styles.titleLine}>
          <Label variant="bodyStrong" tone={destructive ? 'bad' : 'ink'} style={styles.title}>
            {title}
          </Label>
          {control}
        </View>
        {detail ? (
          <Label variant="small" tone="inkSoft">
            {detail}
          </Label>
        ) : null}
      </View>
    </>
  );
}

/** A read-only row, which screen readers treat as one element. */
export function Row(text: RowText) {
  const styles = useStyleSheet();
  return (
    <View accessible style={styles.row}>
      <RowBody {...text} />
    </View>
  );
}

export function ActionRow({
  onPress,
  chevron = true,
  ...text
}: RowText & { onPress(): void; chevron?: boolean }) {
  const styles = useStyleSheet();
  return (
    <Tappable
      aria-label={text.title}
      accessibilityHint={text.detail}
      onPress={() => onPress()}
      style={styles.row}
    >
      <RowBody {...text} />
      {chevron && <Icon name="chevron-forward" size={18} tone="inkSoft" />}
    </Tappable>
  );
}

interface SwitchRowProps extends RowText {
  value: boolean;
  onChange(value: boolean): void;
}

export function SwitchRow({ value, onChange, ...text }: SwitchRowProps) {
  const styles = useStyleSheet();
  return (
    <Tappable
      role="switch"
      aria-label={text.title}
      accessibilityHint={text.detail}
      aria-checked={value}
      onPress={() => onChange(!value)}
      style={styles.row}
    >
      <RowBody
        {...text}
        control={
          <View style={[styles.track, value && styles.trackOn]}>
            <View style={[styles.thumb, value && styles.thumbOn]} />
          </View>
        }
      />
    </Tappable>
  );
}

export function RadioRow({
  checked,
  onPress,
  ...text
}: RowText & { checked: boolean; onPress(): void }) {
  const styles = useStyleSheet();
  return (
    <Tappable
      role="radio"
      aria-label={text.title}
      accessibilityHint={text.detail}
      aria-checked={checked}
      onPress={() => onPress()}
      style={[styles.row, checked && styles.chosen]}
    >
      <RowBody {...text} />
      <Icon
        name={checked ? 'radio-button-on' : 'radio-button-off'}
        tone={checked ? 'accentInk' : 'inkSoft'}
      />
    </Tappable>
  );
}
