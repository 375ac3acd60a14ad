import { useEffect } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { Icon } from '@/components/Icon';
import { Label } from '@/components/Label';
import { ProgressBar } from '@/components/ProgressBar';
import { LOOKS, SPACE } from '@/constants/theme';
import { useIsLargeText } from '@/hooks/accessibility';
import { useApp } from '@/hooks/app';
import { useDockClearance, useKeyboardHeight, useToast } from '@/hooks/overlay';
import { useLook } from '@/hooks/theme';
import type { ToastMessage } from '@/models/overlay';
import { LookContext } from '@/providers/LookContext';
import { useStyleSheet } from './styles';

const ICONS = {
  good: { name: 'checkmark-circle', tone: 'good' },
  bad: { name: 'alert-circle', tone: 'bad' },
  plain: { name: 'information-circle', tone: 'accentInk' },
} as const;

// Clears the tallest bar at the bottom of any screen.
const MIN_BOTTOM_OFFSET = 128;

const getDurationMs = (text: string) => 3000 + text.length * 60;

function Message({ text, tone = 'plain', progress }: ToastMessage) {
  const styles = useStyleSheet();
  const isLargeText = useIsLargeText();
  return (
    <View
      aria-hidden={progress !== undefined}
      style={[styles.toast, progress !== undefined && styles.wide]}
    >
      <View style={styles.line}>
        {progress === undefined && !isLargeText && <Icon {...ICONS[tone]} size={20} />}
        <Label variant="smallStrong" style={styles.text}>
          {text}
        </Label>
      </View>
      {progress !== undefined && <ProgressBar label={text} value={progress} />}
    </View>
  );
}

export function Toast() {
  const styles = useStyleSheet();
  const message = useStore(useApp().chrome, (state) => state.toast);
  const { hide } = useToast();
  const inverseLook = useLook().scheme === 'dark' ? LOOKS.light : LOOKS.dark;
  const dockClearance = useDockClearance();
  const insets = useSafeAreaInsets();
  const keyboardHeight = useKeyboardHeight();
  const bottom = Math.max(
    dockClearance,
    insets.bottom + MIN_BOTTOM_OFFSET,
    keyboardHeight + SPACE.md,
  );

  useEffect(() => {
    if (!message || message.progress !== undefined) return;
    // Unlike useAnnouncement, this also speaks a new message that repeats the last one's text.
    AccessibilityInfo.announceForAccessibility(message.text);
    const timer = setTimeout(hide, getDurationMs(message.text));
    return () => clearTimeout(timer);
  }, [message, hide]);

  return (
    <View role="status" style={[styles.region, { bottom }]}>
      <LookContext value={inverseLook}>{message && <Message {...message} />}</LookContext>
    </View>
  );
}
