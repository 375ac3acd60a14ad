import { clearSharedPayloads, getSharedPayloads, shareAsync } from 'expo-sharing';
import { AppState, Linking, type NativeEventSubscription } from 'react-native';
import Share, { Social } from 'react-native-share';
import { EDITIONS } from '@/constants/sources';
import { PortError, type PrivatePath, type SharingPort } from '@/ports';
import { apps } from './apps';
import { guarded } from './errors';
import { existingFileAt } from './privatePaths';

const TARGETS = new Map<string, Social.Whatsapp | Social.Whatsappbusiness>([
  [EDITIONS.standard.packageName, Social.Whatsapp],
  [EDITIONS.business.packageName, Social.Whatsappbusiness],
]);

/** react-native-share reports success for a file that the receiver will not be able to open. */
function shareableUri(path: PrivatePath): string {
  if (path[0] !== 'cache') throw new PortError('outside-app-folders');
  return existingFileAt(path).uri;
}

/**
 * `Share.open` never settles when the receiving app sets a custom activity result code, so the
 * app's return to the foreground also counts as the end of the share.
 */
async function shareMultipleFiles(urls: string[], mime: string): Promise<void> {
  let subscription: NativeEventSubscription | undefined;
  const returnedToApp = new Promise<void>((resolve) => {
    subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') resolve();
    });
  });
  try {
    await Promise.race([Share.open({ urls, type: mime, failOnCancel: false }), returnedToApp]);
  } finally {
    subscription?.remove();
  }
}

export const sharing: SharingPort = {
  send: guarded(async ({ paths, mime }) => {
    const urls = paths.map(shareableUri);
    // A list goes out as SEND_MULTIPLE even when it holds one file, and fewer apps take that.
    if (urls.length > 1) await shareMultipleFiles(urls, mime);
    else if (urls[0]) await shareAsync(urls[0], { mimeType: mime });
  }),
  sendTo: guarded(async (packageName, { paths, mime }) => {
    const social = TARGETS.get(packageName);
    // For a missing app, the library would open the store and report success.
    if (!social || !(await apps.isInstalled(packageName))) throw new PortError('not-found');
    await Share.shareSingle({ social, urls: paths.map(shareableUri), type: mime });
  }),
  subscribeToText(listener) {
    // The library's hook and its "resolved" payloads would send a request to the shared link.
    function take() {
      const payloads = getSharedPayloads();
      if (payloads.length > 0) clearSharedPayloads();
      for (const { shareType, value } of payloads) {
        if (shareType === 'text' || shareType === 'url') listener(value);
      }
    }
    const subscriptions = [
      Linking.addEventListener('url', take),
      AppState.addEventListener('change', take),
    ];
    take();
    return () => subscriptions.forEach((subscription) => subscription.remove());
  },
};
