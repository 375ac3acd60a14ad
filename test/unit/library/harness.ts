import fs from 'node:fs';
import { expect, onTestFinished } from 'vitest';
import type { LibraryQuery, SaveOutcome } from '@/models/library';
import { mediaTypeOfName } from '@/models/mediaType';
import { originHashOf, type SavedMedia } from '@/models/savedMedia';
import type { StatusItem } from '@/models/status';
import type { PrivatePath } from '@/ports';
import { createLibraryService, type LibraryService, type SaveOptions } from '@/services/library';
import { newId } from '@/utils/id';
import { createManualClock } from '../../support/clock';
import { intercept, type Interceptor } from '../../support/faults';
import { createTestPhone, STANDARD_FOLDER, type FileOptions } from '../../support/phone';

export const EVERYTHING: LibraryQuery = {
  tab: 'all',
  search: '',
  favouritesOnly: false,
  sort: 'name',
  descending: false,
};

export const shown = (library: LibraryService) => library.query(EVERYTHING);
export const namesIn = (library: LibraryService) => shown(library).map((it) => it.displayName);
export const resultsOf = (outcomes: SaveOutcome[]) =>
  outcomes.map((outcome) => (outcome.result === 'failed' ? outcome.reason : outcome.result));

export async function save(
  library: LibraryService,
  items: StatusItem[],
  mode: SaveOptions['mode'] = 'asked',
) {
  return resultsOf(await library.saveStatuses(items, { mode }));
}

export async function saved(library: LibraryService, item: StatusItem): Promise<SavedMedia> {
  const [outcome] = await library.saveStatuses([item], { mode: 'asked' });
  expect(outcome.result).toBe('saved');
  return outcome.media;
}

export type Harness = ReturnType<typeof createHarness>;

export function createHarness() {
  const clock = createManualClock();
  const phone = createTestPhone({ clock });
  onTestFinished(phone.dispose);
  const calls: string[] = [];

  /** A new process on the same phone. The first interceptor is the one nearest the phone. */
  function launch(...interceptors: Interceptor[]): LibraryService {
    const log: Interceptor = (call, proceed) => (calls.push(call), proceed());
    return createLibraryService({ ports: [...interceptors, log].reduce(intercept, phone.ports) });
  }

  function status({
    folder = STANDARD_FOLDER,
    ...options
  }: FileOptions & { folder?: string } = {}) {
    const folderUri = phone.grant(folder);
    const file = phone.addStatus({ ...options, folder });
    const size = file.bytes.length;
    const { kind } = mediaTypeOfName(file.name)!;
    return { ...file, kind, size, folderUri, originHash: originHashOf(file.name, size) };
  }

  const pathOf = (media: SavedMedia) => phone.controls.fileOf(media.fileUri);

  return {
    phone,
    clock,
    /** The port calls since the last `start`. */
    calls,
    launch,
    status,
    pathOf,
    textOf: (media: SavedMedia) => fs.readFileSync(pathOf(media), 'utf8'),
    /** Each gallery file's text, by name. */
    files: () => Object.fromEntries(phone.gallery().map(({ name, bytes }) => [name, `${bytes}`])),

    async start(...interceptors: Interceptor[]): Promise<LibraryService> {
      const library = launch(...interceptors);
      await library.loadRecent();
      await library.reconcile();
      calls.length = 0;
      return library;
    },

    async download(name: string, bytes: string) {
      const path: PrivatePath = ['documents', 'downloads', newId(), 'file.part'];
      await phone.ports.files.copyIn(status({ bytes }).uri, path);
      return { path, name, source: 'web' as const };
    },

    /** Every file has one record, which has its row, name and size. */
    async expectAgreement(library: LibraryService) {
      const { gallery } = phone.ports;
      const files = await Promise.all(
        (await gallery.list()).map(async ({ uri, name }) => [uri, name, await gallery.size(uri)]),
      );
      const records = shown(library).map((it) => [it.fileUri, it.displayName, it.sizeBytes]);
      expect(records.sort()).toEqual(files.sort());
    },

    async storedRecords(collection: string) {
      const { keyValue } = phone.ports;
      const keys = (await keyValue.keys()).filter((key) => key.startsWith(`${collection}/`));
      const pages = await Promise.all(keys.map((key) => keyValue.get(key)));
      return pages.flatMap((text) => JSON.parse(text!).records);
    },
  };
}
