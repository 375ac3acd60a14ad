import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, View, type TextInputProps } from 'react-native';
import { Icon, type IconName } from '@/components/Icon';
import { IconButton } from '@/components/IconButton';
import { Label } from '@/components/Label';
import { LEFT_TO_RIGHT } from '@/constants/theme';
import { useAnnouncement } from '@/hooks/accessibility';
import { useDirection } from '@/hooks/language';
import { useLook } from '@/hooks/theme';
import { useStyleSheet } from './styles';

interface FieldProps extends Omit<TextInputProps, 'style' | 'onFocus' | 'onBlur'> {
  /** The name for screen readers. */
  label: string;
  value: string;
  onChangeText(text: string): void;
  icon?: IconName;
  error?: string | null;
  erasable?: boolean;
  /** A file extension, shown to the right of the value in every language. */
  suffix?: string;
  trailing?: ReactNode;
}

export function Field({ label, icon, error, erasable, suffix, trailing, ...input }: FieldProps) {
  const { t } = useTranslation();
  const styles = useStyleSheet();
  const { colors } = useLook();
  const direction = useDirection();
  const [focused, setFocused] = useState(false);
  useAnnouncement(error);

  return (
    <View style={styles.field}>
      <View
        style={[
          styles.box,
          focused && styles.focused,
          !!error && styles.invalid,
          !!suffix && LEFT_TO_RIGHT,
        ]}
      >
        {icon && <Icon name={icon} size={20} tone={focused ? 'accentInk' : 'inkSoft'} />}
        <TextInput
          aria-label={label}
          aria-invalid={!!error}
          autoComplete="off"
          placeholderTextColor={colors.inkSoft}
          cursorColor={colors.accentInk}
          selectionColor={colors.textSelection}
          selectionHandleColor={colors.accentInk}
          {...input}
          onFocus={() => setFocused(true)}
          onBlur={() => setFocused(false)}
          style={[styles.input, !input.value && { writingDirection: direction }]}
        />
        {erasable && input.value !== '' && (
          <IconButton
            icon="close"
            color={colors.inkSoft}
            label={t('common.clearText')}
            onPress={() => input.onChangeText('')}
          />
        )}
        {suffix ? (
          <Label tone="inkSoft" style={styles.suffix}>
            {suffix}
          </Label>
        ) : null}
        {trailing}
      </View>
      {error ? (
        <Label role="alert" variant="small" tone="bad">
          {error}
        </Label>
      ) : null}
    </View>
  );
}
