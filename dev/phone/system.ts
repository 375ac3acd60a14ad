import { EDITIONS } from '@/constants/sources';
import type { CrashCode, ScreenName } from '@/models/telemetry';
import { PortError, type OutgoingFiles, type Ports } from '@/ports';
import { statOf, type Disk } from './disk';
import { createBackButton, createListeners, createMailbox } from './listeners';

interface Share {
  /** A package, or null for the share sheet. */
  to: string | null;
  mime: string;
  files: { name: string; path: string }[];
}

/** What the app has asked of the system. */
export interface Seen {
  shares: Share[];
  openedApps: string[];
  reports: { errorCode: CrashCode; screen: ScreenName }[];
  vibrations: string[];
  scheduledMinutes: number | null;
  keptAwake: boolean;
  windowColor: string | null;
  splashHidden: boolean;
}

export function createSystem(disk: Disk) {
  const installed = new Set<string>(Object.values(EDITIONS).map((app) => app.packageName));
  const sharedText = createMailbox<string>();
  const foregroundChanges = createListeners<boolean>();
  const crashes = createListeners<CrashCode>();
  const back = createBackButton();
  const state = {
    foreground: true,
    languages: ['en-US'],
    clipboard: '',
    screenReaderEnabled: false,
  };
  const seen: Seen = {
    shares: [],
    openedApps: [],
    reports: [],
    vibrations: [],
    scheduledMinutes: null,
    keptAwake: false,
    windowColor: null,
    splashHidden: false,
  };

  async function share(to: string | null, { paths, mime }: OutgoingFiles) {
    if (to !== null && !installed.has(to)) throw new PortError('not-found');
    const files = paths.map((place) => {
      if (place[0] !== 'cache') throw new PortError('outside-app-folders');
      const path = disk.resolvePrivate(place);
      if (!statOf(path)?.isFile()) throw new PortError('not-found');
      return { name: place.at(-1)!, path };
    });
    seen.shares.push({ to, mime, files });
  }

  const ports: Required<
    Pick<Ports, 'sharing' | 'apps' | 'background' | 'shell' | 'crashReporter'>
  > = {
    sharing: {
      send: (files) => share(null, files),
      sendTo: share,
      subscribeToText: sharedText.subscribe,
    },
    apps: {
      isInstalled: async (packageName) => installed.has(packageName),
      async open(packageName) {
        if (!installed.has(packageName)) throw new PortError('not-found');
        seen.openedApps.push(packageName);
      },
    },
    background: { schedule: async (minutes) => void (seen.scheduledMinutes = minutes) },
    shell: {
      isForeground: () => state.foreground,
      subscribeToForeground: foregroundChanges.subscribe,
      subscribeToBack: back.subscribe,
      subscribeToCrashes: crashes.subscribe,
      languages: () => state.languages,
      isScreenReaderEnabled: async () => state.screenReaderEnabled,
      readClipboard: async () => state.clipboard,
      keepAwake: (awake) => void (seen.keptAwake = awake),
      vibrate: (feel) => void seen.vibrations.push(feel),
      setWindowColor: (color) => void (seen.windowColor = color),
      hideSplash: () => void (seen.splashHidden = true),
    },
    crashReporter: { report: (errorCode, screen) => void seen.reports.push({ errorCode, screen }) },
  };

  const controls = {
    /** Held until the app listens, as on a cold start. */
    shareText: sharedText.post,
    pressBack: back.press,
    crash: crashes.emit,
    setForeground(foreground: boolean) {
      if (foreground === state.foreground) return;
      state.foreground = foreground;
      foregroundChanges.emit(foreground);
    },
    /** Both WhatsApp editions start out installed. */
    setInstalled(packageName: string, isInstalled: boolean) {
      if (isInstalled) installed.add(packageName);
      else installed.delete(packageName);
    },
    setLanguages: (tags: string[]) => void (state.languages = tags),
    setScreenReaderEnabled: (enabled: boolean) => void (state.screenReaderEnabled = enabled),
    setClipboard: (text: string) => void (state.clipboard = text),
  };

  return { ports, controls, seen };
}
