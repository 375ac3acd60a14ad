import { getStringAsync } from 'expo-clipboard';
import { AndroidHaptics, performAndroidHapticsAsync } from 'expo-haptics';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { getLocales } from 'expo-localization';
import { hide, preventAutoHideAsync } from 'expo-splash-screen';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { AccessibilityInfo, AppState, BackHandler, I18nManager } from 'react-native';
import type { ShellPort } from '@/ports';
import { watchForCrashes } from './crashes';
import { guarded, succeeds } from './errors';

const AWAKE_TAG = 'downloads';

// These follow the system's touch feedback setting and need no permission.
const HAPTICS = {
  select: AndroidHaptics.Context_Click,
  success: AndroidHaptics.Confirm,
  failure: AndroidHaptics.Reject,
};

/** Calls on the window reject when there is none, as during the background task. */
const onWindow = (call: () => unknown) => void succeeds(call);

const remover = (subscription: { remove(): void }) => () => subscription.remove();

export function createShell(): ShellPort {
  onWindow(preventAutoHideAsync);
  // Safe-area insets are physical. Swapped, they pad the side opposite the cutout in landscape.
  I18nManager.swapLeftAndRightInRTL(false);

  return {
    isForeground: () => AppState.currentState === 'active',
    subscribeToForeground: (listener) =>
      remover(AppState.addEventListener('change', (state) => listener(state === 'active'))),
    subscribeToBack: (listener) =>
      remover(BackHandler.addEventListener('hardwareBackPress', listener)),
    subscribeToCrashes: watchForCrashes(),
    languages: () => getLocales().map((locale) => locale.languageTag),
    isScreenReaderEnabled: () => AccessibilityInfo.isScreenReaderEnabled().catch(() => false),
    readClipboard: guarded(() => getStringAsync()),
    keepAwake: (awake) =>
      onWindow(() => (awake ? activateKeepAwakeAsync : deactivateKeepAwake)(AWAKE_TAG)),
    vibrate: (feel) => onWindow(() => performAndroidHapticsAsync(HAPTICS[feel])),
    setWindowColor: (color) => onWindow(() => setBackgroundColorAsync(color)),
    hideSplash: hide,
  };
}
