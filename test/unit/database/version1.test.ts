import { expect, onTestFinished, test } from 'vitest';
import { createServiceContainer } from '@/services';
import sample from '../../fixtures/store-v1.json';
import { createManualClock } from '../../support/clock';
import { createMemoryPhone } from '../../support/memoryPhone';
import { createTestPhone } from '../../support/phone';

// Phones hold data like this sample. If a change breaks these tests, the code must give way.

const [renamed, video, download, binned] = sample['media/0'].records;
const [addition] = sample['journal/0'].records;

function openSample() {
  const phone = createMemoryPhone();
  for (const [key, page] of Object.entries(sample)) phone.values.set(key, JSON.stringify(page));
  const { ports, dispose } = createTestPhone({ clock: createManualClock(binned.missingSince) });
  onTestFinished(dispose);
  const { keyValue, gallery, statusFolders, files } = phone.ports;
  return {
    phone,
    ...createServiceContainer({ ...ports, keyValue, gallery, statusFolders, files }),
  };
}

test('settings, history and jobs open with nothing lost', async () => {
  const { settings, history, downloads } = openSample();
  await Promise.all([settings.load(), history.load(), downloads.load()]);
  expect(settings.store.getState()).toMatchObject(
    Object.fromEntries(sample['settings/0'].records.map(({ id, value }) => [id, value])),
  );
  expect(history.store.getState().entries).toEqual(sample['history/0'].records);
  expect(Object.values(downloads.store.getState().jobs)).toMatchObject(sample['jobs/0'].records);
});

test('the library opens, replays the journal, and still knows each status by its hash', async () => {
  const { phone, library } = openSample();
  const afterRename = { ...renamed, fileUri: 'content://media/105', displayName: 'trip.jpg' };
  const { originName: _unchanged, ...planned } = addition.step.media;
  const added = { ...planned, id: addition.id, fileUri: 'content://media/106' };
  const present = [afterRename, video, download, added];
  present.forEach(phone.addToGallery);
  await library.load();

  const byDate = { tab: 'all', search: '', favouritesOnly: false, sort: 'date', descending: false };
  expect(library.query(byDate)).toMatchObject(present);

  const known = [
    phone.addStatus(video.originName, video.sizeBytes),
    phone.addStatus(binned.displayName, binned.sizeBytes),
    phone.addStatus(sample['deletes/0'].records[0].name, 65_536),
  ];
  expect(known.map((item) => library.isSaved(item.originHash))).toEqual([true, false, false]);
  expect(await library.saveStatuses(known, { mode: 'automatic' })).toEqual([]);
});
