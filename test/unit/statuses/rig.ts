import fs from 'node:fs';
import { onTestFinished, vi } from 'vitest';
import { shownFolders } from '@/models/accounts';
import type { Edition, Settings } from '@/models/settings';
import { mergeStatuses } from '@/models/statusList';
import { createLibraryService } from '@/services/library';
import { createSettingsService } from '@/services/settings';
import { createStatusService } from '@/services/statuses';
import { createManualClock } from '../../support/clock';
import { createTestPhone, STANDARD_FOLDER, treeUriOf } from '../../support/phone';

export type Rig = Awaited<ReturnType<typeof createRig>>;

/** The status service on real files, with the real library and settings under it. */
export async function createRig(initial: Partial<Settings> = {}) {
  const clock = createManualClock();
  const phone = createTestPhone({ clock });
  const { ports } = phone;

  async function boot() {
    const settings = createSettingsService({ ports });
    const library = createLibraryService({ ports });
    const statuses = createStatusService({ ports, settings, library });
    await settings.load();
    return { settings, library, statuses };
  }

  const rig = {
    phone,
    clock,
    ...(await boot()),
    restart: async () => void Object.assign(rig, await boot()),

    /** A refresh, and the saving that follows it. */
    async settle() {
      await rig.statuses.scan();
      await rig.statuses.runAutosave();
    },

    async grant(folder: string | null = STANDARD_FOLDER, edition: Edition = 'standard') {
      if (folder) phone.addFile(folder, { name: '.nomedia', bytes: '' });
      phone.controls.answerPicker(folder);
      const outcome = await rig.statuses.grant(edition);
      await rig.settle();
      return outcome;
    },

    /** Adds bytes to a status as WhatsApp would, and gives all that it now holds. */
    grow({ path }: { path: string }) {
      fs.appendFileSync(path, 'the rest of it');
      fs.utimesSync(path, new Date(clock.now()), new Date(clock.now()));
      return fs.readFileSync(path);
    },

    growDuringNextCopy(status: { path: string }) {
      const { copyIn } = ports.files;
      vi.spyOn(ports.files, 'copyIn').mockImplementationOnce(async (...copy) => {
        await copyIn(...copy);
        rig.grow(status);
      });
    },

    state: () => rig.statuses.store.getState(),
    chosen: () => rig.settings.store.getState(),
    listing: (folder = STANDARD_FOLDER) => rig.state().listings[treeUriOf(folder)],
    shown: () =>
      mergeStatuses(shownFolders(rig.chosen()).map(({ uri }) => rig.state().listings[uri].items)),
    shownNames: () => rig.shown().map(({ name }) => name),
    galleryBytes: () => phone.gallery().map(({ bytes }) => bytes),
    records: () =>
      rig.library.query({
        tab: 'all',
        search: '',
        favouritesOnly: false,
        sort: 'date',
        descending: true,
      }),
  };

  await rig.settings.update(initial);
  onTestFinished(async () => {
    await rig.settle();
    phone.dispose();
  });
  return rig;
}
