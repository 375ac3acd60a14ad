import { EventEmitter } from 'node:events';
import type { ClientRequest } from 'node:http';

/** What no library's source settles. Each starts as Android is expected to behave. */
const expectedHabits = () => ({
  /** What becomes of a row when its file is renamed or moved by path. */
  rowOnMove: 'follows' as 'follows' | 'gets-new-id' | 'stays-behind',
  rowOnDelete: 'follows' as 'follows' | 'stays-behind',
  ownFilesWritable: true,
  moviesWritable: true,
  hidesOthersFiles: true,
  firstClashNumber: 1,
  /** The volume named in the URI that an insert answers with. */
  insertVolume: 'external',
  /** How far a new row's time is from the app's clock. */
  rowTimeSkewMs: 0,
  /** While false, the media store answers every query with a null cursor. */
  mediaStoreAnswers: true,
  userConfirmsDelete: true,
  /** JavaScript is busy, and starts to read a response only after its connection has closed. */
  readsBodyLate: false,
  /** The activity result of the share sheet. The receiving app can set any code. */
  shareResultCode: 'canceled' as 'canceled' | 'custom',
});
export type Habits = ReturnType<typeof expectedHabits>;

export interface Row {
  id: number;
  /** As Android spells it. */
  path: string;
  bucket: string;
  mediaType: 'image' | 'video' | 'unknown';
  modifiedSeconds: number;
  /** False for another app's file, or an earlier install's. */
  owned: boolean;
  state: 'pending' | 'published' | 'trashed';
}

const newDevice = (dir: string) => ({
  dir,
  habits: expectedHabits(),
  events: new EventEmitter().setMaxListeners(0),
  freeBytes: 48 * 1024 ** 3,
  store: new Map<string, string>(),
  storeBytes: 0,
  storeCapBytes: 256 * 1024 ** 2,
  rows: new Map<number, Row>(),
  /** Keyed in lower case, because shared storage ignores case. */
  rowsByPath: new Map<string, Row>(),
  lastRowId: 1000,
  grants: new Set<string>(),
  pickerAnswers: [] as (string | null)[],
  connection: 'wifi' as 'offline' | 'mobile' | 'wifi',
  trusted: [] as string[],
  sockets: new Set<ClientRequest>(),
  cookie: null as string | null,
  installed: new Set(['com.whatsapp', 'com.whatsapp.w4b']),
  sharedText: null as string | null,
  foreground: true,
  hasWindow: true,
  screenReaderEnabled: false,
  clipboard: '',
  languages: ['en-US'],
  definedTasks: new Map<string, () => Promise<unknown>>(),
  registeredTasks: new Map<string, { minimumInterval: number }>(),
  seen: {
    shares: [] as { to: string | null; mime: string; files: { name: string; path: string }[] }[],
    openedApps: [] as string[],
    pickerHints: [] as string[],
    vibrations: [] as string[],
    deleteDialogs: 0,
    unreleasedDownloads: 0,
    taskRegistrations: 0,
    scheduledMinutes: null as number | null,
    keptAwake: false,
    windowColor: null as string | null,
    splashHidden: false,
    swapsLeftAndRight: true,
    reachabilityTests: 0,
  },
});

/** The libraries are modules, so a process has one fake phone at a time. */
export const device = newDevice('');
export const resetDevice = (dir: string) => void Object.assign(device, newDevice(dir));
