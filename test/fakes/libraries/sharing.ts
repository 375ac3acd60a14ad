// expo-sharing (SharingModule.kt) by name, and react-native-share (cl/json/) as the default export
import { posix } from 'node:path';
import { device } from '../android/device';
import { CACHE, isUnder, onDisk } from '../android/disk';

export const Social = { Whatsapp: 'whatsapp', Whatsappbusiness: 'whatsappbusiness' } as const;
const PACKAGES = { whatsapp: 'com.whatsapp', whatsappbusiness: 'com.whatsapp.w4b' };

const pathIn = (url: string) => decodeURIComponent(new URL(url).pathname);

function deliver(to: string | null, paths: string[], mime: string) {
  const files = paths.map((path) => ({ name: posix.basename(path), path: onDisk(path) }));
  device.seen.shares.push({ to, mime, files });
}

export async function shareAsync(url: string, { mimeType }: { mimeType: string }) {
  if (!url.startsWith('file:')) throw new Error('Only local file URLs are supported');
  deliver(null, [pathIn(url)], mimeType);
}

export function getSharedPayloads() {
  const value = device.sharedText;
  return value === null ? [] : [{ value, shareType: /^https?:\S+$/.test(value) ? 'url' : 'text' }];
}

export const clearSharedPayloads = () => void (device.sharedText = null);

interface Options {
  urls: string[];
  type: string;
}

/** The library's FileProvider covers only the cache. Any other file is dropped in silence. */
const providable = (urls: string[]) => urls.map(pathIn).filter((path) => isUnder(CACHE, path));

export default {
  /** The user looks at the sheet, then closes it. */
  async open({ urls, type, failOnCancel = true }: Options & { failOnCancel?: boolean }) {
    deliver(null, providable(urls), type);
    // RNShareImpl.onActivityResult settles the promise only for RESULT_OK and RESULT_CANCELED.
    if (device.habits.shareResultCode === 'custom') await new Promise(() => {});
    if (failOnCancel) throw new Error('User did not share');
    return { success: false, dismissedAction: true };
  },
  async shareSingle({ social, urls, type }: Options & { social: keyof typeof PACKAGES }) {
    if (device.installed.has(PACKAGES[social])) deliver(PACKAGES[social], providable(urls), type);
    else device.seen.openedApps.push('com.android.vending');
    return { success: true };
  },
  isPackageInstalled: async (name: string) => ({ isInstalled: device.installed.has(name) }),
};
