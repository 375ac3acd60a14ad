import { useEffect } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { Icon } from '@/components/Icon';
import { Label } from '@/components/Label';
import { ProgressBar } from '@/components/ProgressBar';
import { LOOKS } from '@/constants/theme';
import { useApp } from '@/hooks/app';
import { useDockClearance, useToast } from '@/hooks/overlay';
import { useLook } from '@/hooks/theme';
import type { ToastMessage } from '@/models/overlay';
import { LookContext } from '@/providers/LookContext';
import { useStyleSheet } from './styles';

const MARKS = {
  good: { name: 'checkmark-circle', tone: 'good' },
  bad: { name: 'alert-circle', tone: 'bad' },
  plain: { name: 'information-circle', tone: 'accentInk' },
} as const;

// Clears the tallest bar that a screen can have at its foot.
const LOWEST = 104;

const readingTimeMs = (text: string) => 3000 + text.length * 60;

function Message({ text, tone = 'plain', progress }: ToastMessage) {
  const styles = useStyleSheet();
  return (
    <View
      aria-hidden={progress !== undefined}
      style={[styles.toast, progress !== undefined && styles.wide]}
    >
      <View style={styles.line}>
        {progress === undefined && <Icon {...MARKS[tone]} size={20} />}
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
  const opposite = useLook().scheme === 'dark' ? LOOKS.light : LOOKS.dark;
  const bottom = Math.max(useDockClearance(), useSafeAreaInsets().bottom + LOWEST);

  useEffect(() => {
    if (!message || message.progress !== undefined) return;
    const timer = setTimeout(hide, readingTimeMs(message.text));
    return () => clearTimeout(timer);
  }, [message, hide]);

  // The region stays mounted, since only a change inside one is announced.
  return (
    <View role="status" aria-live="polite" collapsable={false} style={[styles.region, { bottom }]}>
      <LookContext value={opposite}>{message && <Message {...message} />}</LookContext>
    </View>
  );
}
