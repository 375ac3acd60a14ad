// expo-clipboard, -haptics, -intent-launcher, -keep-awake, -localization, -splash-screen, -system-ui
import { device } from '../android/device';

function window() {
  if (!device.hasWindow) throw new Error('The current activity is no longer available');
  return device.seen;
}

export const getStringAsync = async () => device.clipboard;

export const AndroidHaptics = {
  Context_Click: 'context-click',
  Confirm: 'confirm',
  Reject: 'reject',
};
export const performAndroidHapticsAsync = async (type: string) =>
  void device.seen.vibrations.push(type);

export function openApplication(name: string) {
  if (!device.installed.has(name)) throw new Error(`Package not found: ${name}`);
  window().openedApps.push(name);
}

export const activateKeepAwakeAsync = async () => void (window().keptAwake = true);
export const deactivateKeepAwake = async () => void (window().keptAwake = false);

export const getLocales = () => device.languages.map((languageTag) => ({ languageTag }));

export const preventAutoHideAsync = async () => true;
export const hide = () => void (device.seen.splashHidden = true);

export const setBackgroundColorAsync = async (color: string) => void (window().windowColor = color);
