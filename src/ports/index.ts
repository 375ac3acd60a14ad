import type { ConnectionPort, HttpPort, TransferPort } from './network';
import type { GalleryPort, KeyValuePort, PrivateFilesPort, StatusFolderPort } from './storage';
import type {
  AppsPort,
  BackgroundPort,
  ClockPort,
  DisplayPort,
  SharingPort,
  ShellPort,
} from './system';
import type { AdSlot, CrashReporter, LinkProvider } from './vendors';

export * from './errors';
export type * from './network';
export type * from './storage';
export type * from './system';
export type * from './vendors';

/** Everything outside the app. An entry point builds one set and hands it in. */
export interface Ports {
  keyValue: KeyValuePort;
  statusFolders: StatusFolderPort;
  files: PrivateFilesPort;
  gallery: GalleryPort;
  http: HttpPort;
  transfer: TransferPort;
  connection: ConnectionPort;
  sharing: SharingPort;
  apps: AppsPort;
  background: BackgroundPort;
  display: DisplayPort;
  shell: ShellPort;
  clock: ClockPort;
  adSlot: AdSlot;
  linkProvider: LinkProvider;
  crashReporter?: CrashReporter;
}
