import type { ClockPort, Ports } from '@/ports';
import { emptyAdSlot, refusingProvider } from '@/ports/shipped';
import { systemClock } from '@/utils/clock';
import { createDisk } from './disk';
import { createFiles } from './files';
import { createGallery } from './gallery';
import { createHttp } from './http';
import { createKeyValue } from './keyValue';
import { createRadio } from './radio';
import { createStatusFolders } from './statusFolders';
import { createSystem } from './system';
import { createTransfer } from './transfer';
import { MEDIA_STORE } from './uris';

export { statusFolderOf } from './layout';
export type { ConnectionMode } from './radio';
export { documentUriOf, treeUriOf } from './uris';

export interface NodePhoneOptions {
  /** The phone's storage, laid out as on Android. */
  dir: string;
  /** PEM certificates to trust beside Node's own. */
  extraCa?: string[];
  clock?: ClockPort;
}

export type NodePhone = ReturnType<typeof createNodePhone>;

/** Every port, on real files and real HTTPS, and controls for what happens outside the app. */
export function createNodePhone({ dir, extraCa = [], clock = systemClock }: NodePhoneOptions) {
  const disk = createDisk(dir);
  const radio = createRadio(extraCa);
  const keyValue = createKeyValue(disk);
  const statusFolders = createStatusFolders(disk);
  const gallery = createGallery(disk);
  const system = createSystem(disk);
  const fileOf = (uri: string) =>
    uri.startsWith(MEDIA_STORE) ? gallery.fileOf(uri) : statusFolders.fileOf(uri);

  const ports: Ports = {
    ...system.ports,
    keyValue: keyValue.port,
    statusFolders: statusFolders.port,
    files: createFiles(disk, fileOf),
    gallery: gallery.port,
    http: createHttp(radio),
    transfer: createTransfer(disk, radio),
    connection: radio.port,
    display: { imageSource: (uri) => uri, videoSource: (uri) => uri },
    clock,
    adSlot: emptyAdSlot,
    linkProvider: refusingProvider,
  };

  const controls = {
    ...system.controls,
    ...statusFolders.controls,
    ...radio.controls,
    seen: Object.assign(system.seen, { pickerHints: statusFolders.hints }),
    /** Files written from now on use it up. Records fail only at 0. Null is a roomy disk. */
    setFreeBytes: disk.setFreeBytes,
    /** The most that all records may take. Null restores the app's own cap. */
    setStoreCap: keyValue.setCap,
    /** Where a status or gallery URI lies on disk. Throws `not-found`. */
    fileOf,
    /** Where a path in the phone's shared storage lies on disk. */
    pathOf: disk.resolveShared,
  };

  return { ports, controls };
}
