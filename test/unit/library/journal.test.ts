import { expect, test } from 'vitest';
import { createFault, failing, type Fault } from '../../support/faults';
import { createHarness, save, shown } from './harness';

/** Leaves an open journal entry for a.jpg, whose content is "status". */
async function killAtGalleryAdd(faultKind: Fault) {
  const harness = createHarness();
  const item = harness.status({ name: 'a.jpg', bytes: 'status' });
  const fault = createFault(faultKind, 0);
  fault.arm();
  const library = await harness.start((call, proceed, args) =>
    call === 'gallery.add' ? fault.interceptor(call, proceed, args) : proceed(),
  );
  await Promise.race([save(library, [item]), fault.death]);
  return { ...harness, item };
}

test('replay does not claim a file of the same size with other bytes', async () => {
  const { phone, start, item } = await killAtGalleryAdd('kill before');
  phone.addToGallery({ name: 'a (1).jpg', bytes: 'others' });
  expect((await start()).isSaved(item.originHash)).toBe(false);
});

test('replay finds the added file after Android has emptied the cache', async () => {
  const { phone, start } = await killAtGalleryAdd('kill after');
  await phone.ports.files.remove(['cache', 'staging']);
  expect(shown(await start())).toMatchObject([{ displayName: 'a.jpg', source: 'messaging' }]);
});

test('a failed replay leaves the added file for the next replay, not for adoption', async () => {
  const { start } = await killAtGalleryAdd('kill after');
  await start(failing((call) => call === 'gallery.digest'));
  expect(shown(await start())).toMatchObject([{ displayName: 'a.jpg', source: 'messaging' }]);
});
