import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { SafeAreaView } from 'react-native-safe-area-context';
import { Button } from '@/components/Button';
import { Label } from '@/components/Label';
import { useAnnouncement } from '@/hooks/accessibility';
import { useBack } from '@/hooks/app';
import type { ConfirmRequest } from '@/models/overlay';
import { Scrim } from './Scrim';
import { useStyleSheet } from './styles';

interface DialogProps extends ConfirmRequest {
  onAccept(): void;
  onDismiss(): void;
  busy?: boolean;
  /** A form. With one, a stray tap outside does not close the dialog. */
  children?: ReactNode;
}

export function Dialog({
  title,
  message,
  action,
  destructive,
  busy,
  onAccept,
  onDismiss,
  children,
}: DialogProps) {
  const { t } = useTranslation();
  const styles = useStyleSheet();
  useBack(true, onDismiss);
  useAnnouncement(title);

  return (
    <View style={styles.cover}>
      <Scrim onPress={children ? undefined : onDismiss} />
      <KeyboardAvoidingView behavior="padding" style={styles.aboveKeyboard}>
        <SafeAreaView style={styles.centre}>
          <View role="dialog" aria-modal aria-label={title} style={styles.dialog}>
            <ScrollView
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={styles.dialogBody}
            >
              <Label role="heading" variant="heading">
                {title}
              </Label>
              {message ? (
                <Label variant="small" tone="inkSoft">
                  {message}
                </Label>
              ) : null}
              {children}
              <View style={styles.buttons}>
                <Button
                  compact
                  variant="neutral"
                  label={t('common.cancel')}
                  onPress={onDismiss}
                  style={styles.button}
                />
                <Button
                  compact
                  variant={destructive ? 'danger' : 'primary'}
                  label={action}
                  busy={busy}
                  onPress={onAccept}
                  style={styles.button}
                />
              </View>
            </ScrollView>
          </View>
        </SafeAreaView>
      </KeyboardAvoidingView>
    </View>
  );
}
