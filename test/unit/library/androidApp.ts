import fs from 'node:fs';
import path from 'node:path';
import { MINUTE_MS } from '@/constants/limits';
import type { Settings } from '@/models/settings';
import { createServiceContainer, type ServiceContainer } from '@/services';
import { createAndroidPorts, startAndroidPhone } from '../../contract/androidPhone';
import type { Habits } from '../../fakes';
import { createManualClock } from '../../support/clock';
import { intercept, type Interceptor } from '../../support/faults';
import { BUSINESS_FOLDER, STANDARD_FOLDER } from '../../support/phone';

export const getScannedItems = ({ statuses }: ServiceContainer) =>
  Object.values(statuses.store.getState().listings).flatMap(({ items }) => items);

export async function scanAndAutosave({ statuses }: ServiceContainer) {
  await statuses.scan();
  await statuses.runAutosave();
}

/** All services on the Android adapters over the fakes, with both editions' directories granted. */
export async function installAndroidApp(
  settings: Partial<Settings>,
  deviceBehaviour: Partial<Habits> = {},
) {
  const phone = startAndroidPhone(deviceBehaviour);
  const clock = createManualClock();

  /** Starts a new process on the same phone. */
  async function startProcess(...interceptors: Interceptor[]) {
    const ports = interceptors.reduce(intercept, { ...createAndroidPorts(), clock });
    const app = createServiceContainer(ports);
    await app.settings.load();
    return app;
  }

  function writeStatus(
    name: string,
    text: string,
    { directory = STANDARD_FOLDER, ageMs = MINUTE_MS } = {},
  ) {
    const filePath = path.join(phone.dir, directory, name);
    const modifiedAt = new Date(clock.now() - ageMs);
    fs.writeFileSync(filePath, text);
    fs.utimesSync(filePath, modifiedAt, modifiedAt);
  }

  /** The sorted contents of the files that the Gallery app shows. */
  const readGallery = () =>
    phone.galleryApp
      .paths()
      .map((relativePath) => fs.readFileSync(path.join(phone.dir, relativePath), 'utf8'))
      .sort();

  const folders: Settings['folders'] = [
    { uri: phone.controls.grant(STANDARD_FOLDER), edition: 'standard', label: null },
    { uri: phone.controls.grant(BUSINESS_FOLDER), edition: 'business', label: null },
  ];
  writeStatus('.nomedia', '');
  writeStatus('.nomedia', '', { directory: BUSINESS_FOLDER });
  const app = await startProcess();
  await app.settings.update({ folders, statusFolderUri: folders[0].uri, ...settings });

  return { app, phone, clock, startProcess, writeStatus, readGallery };
}
