import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon, type IconName } from '@/components/Icon';
import { IconTile } from '@/components/IconTile';
import { Label } from '@/components/Label';
import { Tappable } from '@/components/Tappable';
import { useStyleSheet } from './styles';

interface RowText {
  title: string;
  detail?: string;
  icon?: IconName;
  destructive?: boolean;
}

function RowBody({ title, detail, icon, destructive }: RowText) {
  const styles = useStyleSheet();
  return (
    <>
      {icon && <IconTile icon={icon} tone={destructive ? 'bad' : 'accentInk'} />}
      <View style={styles.text}>
        <Label variant="bodyStrong" tone={destructive ? 'bad' : 'ink'}>
          {title}
        </Label>
        {detail ? (
          <Label variant="small" tone="inkSoft">
            {detail}
          </Label>
        ) : null}
      </View>
    </>
  );
}

/** A row that only informs. */
export function Row({ trailing, ...text }: RowText & { trailing?: ReactNode }) {
  const styles = useStyleSheet();
  return (
    <View style={styles.row}>
      <RowBody {...text} />
      {trailing}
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
      <RowBody {...text} />
      <View style={[styles.track, value && styles.trackOn]}>
        <View style={[styles.thumb, value && styles.thumbOn]} />
      </View>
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
