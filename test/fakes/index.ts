import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { treeUriOf } from '../../dev/phone/uris';
import { calls, costs, resetCalls } from './android/calls';
import { device, resetDevice } from './android/device';
import { CACHE, DOCUMENTS, SHARED, makeFolders } from './android/disk';
import { galleryApp } from './android/galleryApp';
import { cutSockets } from './android/okHttp';
import { installRuntime } from './android/runtime';

export type { Habits } from './android/device';

/**
 * Gives the fake libraries a new phone, on a temporary folder. Call it before
 * `createAndroidPorts`, and `dispose` afterwards. The controls have the dev phone's names.
 */
export function startFakeAndroid({ extraCa = [] as string[], providerQueryMs = 0 } = {}) {
  const dir = fs.mkdtempSync(path.join(os.tmpdir(), 'amberkeep-android-'));
  resetDevice(dir);
  resetCalls();
  costs.providerQueryMs = providerQueryMs;
  device.trusted.push(...extraCa);
  [CACHE, DOCUMENTS, `${SHARED}/Pictures`, `${SHARED}/Movies`].forEach(makeFolders);
  const { events, freeBytes: roomy } = device;

  const controls = {
    ...installRuntime(),
    seen: device.seen,
    cutSockets,
    grant(folder: string) {
      makeFolders(`${SHARED}/${folder}`);
      device.grants.add(folder);
      return treeUriOf(folder);
    },
    revoke: () => device.grants.clear(),
    answerPicker(folder: string | null) {
      if (folder !== null) makeFolders(`${SHARED}/${folder}`);
      device.pickerAnswers.push(folder);
    },
    setFreeBytes: (bytes: number | null) => void (device.freeBytes = bytes ?? roomy),
    setStoreCap: (bytes: number) => void (device.storeCapBytes = bytes),
    loseRecords: () => void Object.assign(device, { store: new Map(), storeBytes: 0 }),
    setConnection(connection: typeof device.connection) {
      device.connection = connection;
      if (connection === 'offline') cutSockets();
      events.emit('connection');
    },
    setForeground(foreground: boolean) {
      device.foreground = foreground;
      events.emit('change', foreground ? 'active' : 'background');
    },
    closeWindow: () => void (device.hasWindow = false),
    pressBack: () =>
      events
        .listeners('hardwareBackPress')
        .reverse()
        .some((listener) => listener()),
    shareText(text: string) {
      device.sharedText = text;
      events.emit('url');
    },
    setInstalled: (name: string, installed: boolean) =>
      void (installed ? device.installed.add(name) : device.installed.delete(name)),
    setScreenReaderEnabled: (enabled: boolean) => void (device.screenReaderEnabled = enabled),
    setClipboard: (text: string) => void (device.clipboard = text),
    setLanguages: (tags: string[]) => void (device.languages = tags),
    runBackgroundTasks: () =>
      Promise.all(
        [...device.registeredTasks.keys()].map((name) => device.definedTasks.get(name)!()),
      ),
  };

  return {
    dir,
    controls,
    galleryApp,
    /** Change one to see the app on a phone that behaves otherwise than expected. */
    habits: device.habits,
    calls,
    resetCalls,
    dispose() {
      cutSockets();
      fs.rmSync(dir, { recursive: true, force: true, maxRetries: 3 });
    },
  };
}
