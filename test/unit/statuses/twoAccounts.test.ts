import { expect, it, vi } from 'vitest';
import { MINUTE_MS } from '@/constants/limits';
import { BUSINESS_FOLDER, STANDARD_FOLDER } from '../../support/phone';
import { createRig, type Rig } from './rig';

async function grantTwoAccounts(): Promise<Rig> {
  const rig = await createRig({ autosave: true });
  await rig.grant();
  await rig.grant(BUSINESS_FOLDER, 'business');
  return rig;
}

async function addAndAutosaveStatus(rig: Rig, directory: string, bytes: string) {
  rig.phone.addStatus({ name: 'a.mp4', folder: directory, bytes });
  rig.clock.jump(MINUTE_MS);
  await rig.settle();
}

const readGallery = (rig: Rig) => rig.galleryBytes().map(String).sort();

it.each([
  ['identical files', 'complete', 'complete', ['complete']],
  ['a truncated file, then the complete one', 'comp', 'complete', ['complete']],
  ['the complete file, then a truncated one', 'complete', 'comp', ['complete']],
  ['a file, then a longer unrelated one', 'other', 'complete', ['complete', 'other']],
  ['a file, then a shorter unrelated one', 'complete', 'other', ['complete', 'other']],
])(
  'keeps each status once when two accounts hold %s',
  async (_case, standardText, businessText, expected) => {
    const rig = await grantTwoAccounts();
    await addAndAutosaveStatus(rig, STANDARD_FOLDER, standardText);
    await addAndAutosaveStatus(rig, BUSINESS_FOLDER, businessText);
    await rig.restart();
    await rig.settle();
    expect(readGallery(rig)).toEqual(expected);
  },
);

it('ignores a truncated file that grows after the complete one replaced its copy', async () => {
  const rig = await grantTwoAccounts();
  await addAndAutosaveStatus(rig, BUSINESS_FOLDER, 'co');
  await addAndAutosaveStatus(rig, STANDARD_FOLDER, 'complete');
  await addAndAutosaveStatus(rig, BUSINESS_FOLDER, 'comp');
  expect(readGallery(rig)).toEqual(['complete']);
});

it('reports a manual save of the truncated file as a duplicate', async () => {
  const rig = await grantTwoAccounts();
  await addAndAutosaveStatus(rig, STANDARD_FOLDER, 'complete');
  rig.phone.addStatus({ name: 'a.mp4', folder: BUSINESS_FOLDER, bytes: 'comp' });
  await rig.statuses.scan();
  expect(await rig.statuses.save(rig.shown())).toEqual({ saved: 0, duplicates: 1, failures: [] });
});

it('does not compare the truncated file again on a rescan', async () => {
  const rig = await grantTwoAccounts();
  await addAndAutosaveStatus(rig, STANDARD_FOLDER, 'complete');
  await addAndAutosaveStatus(rig, BUSINESS_FOLDER, 'comp');
  const copyIn = vi.spyOn(rig.phone.ports.files, 'copyIn');
  await rig.settle();
  expect(copyIn).not.toHaveBeenCalled();
});
