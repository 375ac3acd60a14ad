import fs from 'node:fs';
import { describe, expect, it, vi } from 'vitest';
import { DAY_MS, MINUTE_MS } from '@/constants/limits';
import { BUSINESS_FOLDER, STANDARD_FOLDER } from '../../support/phone';
import { createRig, type Rig } from './rig';

async function autosaveOneStatus() {
  const rig = await createRig({ autosave: true });
  const status = rig.phone.addStatus({ name: 'a.mp4' });
  await rig.grant();
  expect(rig.phone.galleryNames()).toEqual(['a.mp4']);
  return { rig, status };
}

async function deleteInLibrary(rig: Rig) {
  await rig.library.remove([rig.records()[0].id]);
}

async function deleteInGallery(rig: Rig) {
  fs.rmSync(rig.phone.gallery()[0].path);
  await rig.library.reconcile();
}

describe.each([
  ['the Library', deleteInLibrary],
  ['the Gallery', deleteInGallery],
])('a status deleted in %s', (_location, deleteSavedFile) => {
  async function autosaveAndDeleteStatus() {
    const { rig, status } = await autosaveOneStatus();
    await deleteSavedFile(rig);
    return { rig, status };
  }

  it('no longer counts as saved', async () => {
    const { rig } = await autosaveAndDeleteStatus();
    expect(rig.library.isSaved(rig.shown()[0].originHash)).toBe(false);
  });

  it('can be saved manually', async () => {
    const { rig, status } = await autosaveAndDeleteStatus();
    await rig.statuses.save(rig.shown());
    expect(rig.galleryBytes()).toEqual([status.bytes]);
  });

  it('is completed if it is saved manually and then grows', async () => {
    const { rig, status } = await autosaveAndDeleteStatus();
    await rig.statuses.save(rig.shown());
    const completeBytes = rig.grow(status);
    rig.clock.jump(MINUTE_MS);
    await rig.settle();
    expect(rig.galleryBytes()).toEqual([completeBytes]);
  });

  it('stays deleted after a restart', async () => {
    const { rig } = await autosaveAndDeleteStatus();
    await rig.settle();
    await rig.restart();
    await rig.statuses.runAutosave();
    await rig.settle();
    expect(rig.phone.gallery()).toEqual([]);
  });

  it('stays deleted when a scan finds its source still growing', async () => {
    const { rig, status } = await autosaveAndDeleteStatus();
    rig.grow(status);
    await rig.settle();
    rig.grow(status);
    rig.clock.jump(MINUTE_MS);
    await rig.settle();
    expect(rig.phone.gallery()).toEqual([]);
  });

  it('stays deleted when another account holds a truncated copy', async () => {
    const { rig, status } = await autosaveAndDeleteStatus();
    const bytes = status.bytes.subarray(0, 100);
    rig.phone.addStatus({ name: status.name, bytes, folder: BUSINESS_FOLDER });
    await rig.grant(BUSINESS_FOLDER, 'business');
    expect(rig.phone.gallery()).toEqual([]);
  });

  it('stays deleted when the directory still lists it a year later', async () => {
    const { rig } = await autosaveAndDeleteStatus();
    rig.clock.jump(365 * DAY_MS);
    await rig.restart();
    await rig.library.reconcile();
    await rig.settle();
    expect(rig.phone.gallery()).toEqual([]);
  });

  it('stays deleted through a lost grant, while another directory is readable', async () => {
    const { rig } = await autosaveAndDeleteStatus();
    await rig.grant(BUSINESS_FOLDER, 'business');
    rig.phone.controls.revoke(STANDARD_FOLDER);
    await rig.settle();
    await rig.grant();
    expect(rig.shownNames()).toEqual(['a.mp4']);
    expect(rig.phone.gallery()).toEqual([]);
  });

  it('stays deleted through a scan that cannot read its size', async () => {
    const { rig } = await autosaveAndDeleteStatus();
    vi.spyOn(rig.phone.ports.statusFolders, 'size').mockResolvedValueOnce(0);
    await rig.settle();
    expect(rig.shownNames()).toEqual([]);
    rig.clock.jump(MINUTE_MS);
    await rig.settle();
    expect(rig.phone.gallery()).toEqual([]);
  });

  it('stays deleted through a failed provider query, which lists no children', async () => {
    const { rig } = await autosaveAndDeleteStatus();
    vi.spyOn(rig.phone.ports.statusFolders, 'list').mockResolvedValueOnce([]);
    await rig.settle();
    await rig.settle();
    expect(rig.phone.gallery()).toEqual([]);
  });
});

it('does not restore a truncated copy deleted in the Gallery since the last reconcile', async () => {
  const { rig, status } = await autosaveOneStatus();
  fs.rmSync(rig.phone.gallery()[0].path);
  rig.grow(status);
  rig.clock.jump(MINUTE_MS);
  await rig.settle();
  expect(rig.phone.gallery()).toEqual([]);
});

it('autosaves a deleted status that reappears after the directory stopped listing it', async () => {
  const { rig, status } = await autosaveOneStatus();
  await deleteInLibrary(rig);
  fs.rmSync(status.path);
  await rig.settle();
  rig.phone.addStatus({ name: status.name, bytes: status.bytes });
  await rig.settle();
  expect(rig.phone.galleryNames()).toEqual(['a.mp4']);
});
