import type { Ports } from '@/ports';
import { emptyAdSlot, refusingProvider } from '@/ports/shipped';
import { systemClock } from '@/utils/clock';
import { apps } from './apps';
import { createBackground } from './background';
import { createConnection } from './connection';
import { files } from './files';
import { createGallery } from './gallery';
import { http } from './http';
import { keyValue } from './keyValue';
import { sharing } from './sharing';
import { createShell } from './shell';
import { statusFolders } from './statusFolders';
import { transfer } from './transfer';

export { defineBackgroundTask } from './background';

export function createAndroidPorts(): Ports {
  return {
    keyValue,
    statusFolders,
    files,
    gallery: createGallery(),
    http,
    transfer,
    connection: createConnection(),
    sharing,
    apps,
    background: createBackground(),
    // expo-image and expo-video load content URIs as they are.
    display: { imageSource: (uri) => uri, videoSource: (uri) => uri },
    shell: createShell(),
    clock: systemClock,
    adSlot: emptyAdSlot,
    linkProvider: refusingProvider,
  };
}
