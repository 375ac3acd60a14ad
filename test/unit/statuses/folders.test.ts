import fs from 'node:fs';
import path from 'node:path';
import { describe, expect, it, vi } from 'vitest';
import { pathOf } from '@/models/statusFolder';
import { PortError } from '@/ports';
import { BUSINESS_FOLDER, STANDARD_FOLDER, statusFolderOf, treeUriOf } from '../../support/phone';
import { createRig } from './rig';

const SECOND_FOLDER = statusFolderOf('standard', '1002');

describe('granting', () => {
  it("aims the picker at the edition's folder, then at its accounts", async () => {
    const rig = await createRig();
    await rig.grant(BUSINESS_FOLDER, 'business');
    await rig.grant(null, 'business');

    const [first, second] = rig.phone.controls.seen.pickerHints;
    expect(first).toBe(
      'content://com.android.externalstorage.documents/document/' +
        'primary%3AAndroid%2Fmedia%2Fcom.whatsapp.w4b%2FWhatsApp%20Business%2FMedia%2F.Statuses',
    );
    expect(pathOf(second)).toBe('Android/media/com.whatsapp.w4b/WhatsApp Business/accounts');
  });

  it('accepts a folder with .nomedia alone, and remembers it', async () => {
    const rig = await createRig();
    expect(await rig.grant()).toMatchObject({ result: 'granted', remembered: true });

    await rig.restart();
    await rig.statuses.scan();
    expect(rig.chosen().statusFolderUri).toBe(treeUriOf(STANDARD_FOLDER));
    expect(rig.listing()).toEqual({ access: 'open', items: [] });
  });

  it('refuses a Statuses folder with neither media nor .nomedia', async () => {
    const rig = await createRig();
    rig.phone.addStatus({ name: 'notes.txt' });

    expect(await rig.statuses.grant('standard')).toMatchObject({ problem: 'no-media' });
    expect(rig.chosen().folders).toEqual([]);
  });

  it('refuses the camera folder without reading it', async () => {
    const rig = await createRig();
    rig.phone.addFile('DCIM/Camera');
    const list = vi.spyOn(rig.phone.ports.statusFolders, 'list');

    const outcome = await rig.grant('DCIM/Camera');
    expect(outcome).toEqual({ result: 'refused', problem: 'wrong-name', folderName: 'Camera' });
    expect(list).not.toHaveBeenCalled();
  });

  it('changes nothing on cancel, an unreadable folder or a missing picker', async () => {
    const rig = await createRig();
    const { statusFolders } = rig.phone.ports;
    expect(await rig.grant(null)).toEqual({ result: 'cancelled' });

    vi.spyOn(statusFolders, 'list').mockRejectedValueOnce(new PortError('grant-lost'));
    expect(await rig.grant()).toMatchObject({ problem: 'unreadable' });

    vi.spyOn(statusFolders, 'pick').mockRejectedValueOnce(new PortError('unknown'));
    expect(await rig.grant()).toEqual({ result: 'no-picker' });
    expect(rig.chosen()).toMatchObject({ folders: [], statusFolderUri: null });
  });

  it.each([
    [STANDARD_FOLDER, 'business', 'standard'],
    [BUSINESS_FOLDER, 'standard', 'business'],
    ['Elsewhere/Statuses', 'business', 'business'],
  ] as const)('files %s, picked for %s, under %s', async (folder, chosen, edition) => {
    const rig = await createRig({ edition: chosen });
    await rig.grant(folder, chosen);
    expect(rig.chosen()).toMatchObject({ edition, folders: [{ edition }] });
  });

  it('works until the app closes when the grant cannot be stored, and says so', async () => {
    const rig = await createRig();
    rig.phone.addStatus({ name: 'a.jpg' });
    rig.phone.controls.setFreeBytes(0);

    expect(await rig.grant()).toMatchObject({ result: 'granted', remembered: false });
    expect(rig.shownNames()).toEqual(['a.jpg']);
  });
});

it("switches edition without asking again or showing the other's files", async () => {
  const rig = await createRig();
  rig.phone.addStatus({ name: 'friend.jpg' });
  rig.phone.addStatus({ name: 'shop.jpg', folder: BUSINESS_FOLDER });
  await rig.grant();

  await rig.statuses.switchEdition('business');
  expect(rig.chosen().statusFolderUri).toBeNull();
  expect(rig.shownNames()).toEqual([]);

  await rig.grant(BUSINESS_FOLDER, 'business');
  expect(rig.shownNames()).toEqual(['shop.jpg']);

  await rig.statuses.switchEdition('standard');
  await rig.statuses.showAllAccounts();
  expect(rig.chosen().statusFolderUri).toBe(treeUriOf(STANDARD_FOLDER));
  expect(rig.shownNames()).toEqual(['friend.jpg']);
  expect(rig.phone.controls.seen.pickerHints).toHaveLength(2);
});

describe('several accounts', () => {
  async function withTwoAccounts() {
    const rig = await createRig();
    rig.phone.addStatus({ name: 'home.jpg', ageMs: 2e6 });
    rig.phone.addStatus({ name: 'work.jpg', ageMs: 1e6, folder: SECOND_FOLDER });
    await rig.grant();
    await rig.grant(SECOND_FOLDER);
    const [home, work] = rig.chosen().folders;
    return { rig, home, work };
  }

  it('shows one, or all in time order with a shared status once', async () => {
    const { rig, home } = await withTwoAccounts();
    expect(rig.shownNames()).toEqual(['work.jpg']);
    await rig.statuses.showAccount(home);
    expect(rig.shownNames()).toEqual(['home.jpg']);

    const { name, bytes } = rig.phone.addStatus({ name: 'both.jpg' });
    rig.phone.addStatus({ name, bytes, folder: SECOND_FOLDER });
    await rig.statuses.showAllAccounts();
    await rig.settle();
    expect(rig.shownNames()).toEqual(['work.jpg', 'home.jpg', 'both.jpg']);
  });

  it('keeps one entry and its name when a folder is granted twice', async () => {
    const { rig, home } = await withTwoAccounts();
    await rig.statuses.nameAccount(home, ' Home ');
    await rig.grant();
    await rig.restart();
    expect(rig.chosen().folders.map(({ label }) => label)).toEqual(['Home', null]);
  });

  it('leaves the others working when one grant is lost, until it is granted again', async () => {
    const { rig, work } = await withTwoAccounts();
    await rig.statuses.showAllAccounts();
    rig.phone.controls.revoke(SECOND_FOLDER);
    await rig.settle();
    expect(rig.listing(SECOND_FOLDER).access).toBe('lost');
    expect(rig.shownNames()).toEqual(['home.jpg']);

    await rig.statuses.regrant(work);
    await rig.settle();
    expect(pathOf(rig.phone.controls.seen.pickerHints.at(-1))).toBe(SECOND_FOLDER);
    expect(rig.shownNames()).toEqual(['work.jpg', 'home.jpg']);
  });

  it('gives a folder that has moved the place and name of the old one', async () => {
    const { rig, home, work } = await withTwoAccounts();
    const moved = statusFolderOf('standard', '1001');
    await rig.statuses.nameAccount(home, 'Home');
    rig.phone.makeFolder(path.dirname(moved));
    fs.renameSync(path.join(rig.phone.dir, STANDARD_FOLDER), path.join(rig.phone.dir, moved));
    await rig.settle();
    expect(rig.listing().access).toBe('lost');

    rig.phone.controls.answerPicker(moved);
    await rig.statuses.regrant(home);
    await rig.settle();
    expect(rig.chosen().folders).toEqual([{ ...home, uri: treeUriOf(moved), label: 'Home' }, work]);
    expect(rig.shownNames()).toEqual(['home.jpg']);
  });

  it('stops reading a forgotten folder and shows another', async () => {
    const { rig, home, work } = await withTwoAccounts();
    const list = vi.spyOn(rig.phone.ports.statusFolders, 'list');
    await rig.statuses.forget(work);
    await rig.settle();

    expect(list).not.toHaveBeenCalledWith(work.uri);
    expect(Object.keys(rig.state().listings)).toEqual([home.uri]);
    expect(rig.chosen().statusFolderUri).toBe(home.uri);
  });
});

it('keeps the stored accounts when a grant follows a failed read of the settings', async () => {
  const rig = await createRig();
  await rig.grant(BUSINESS_FOLDER, 'business');
  vi.spyOn(rig.phone.ports.keyValue, 'get').mockRejectedValueOnce(new PortError('unreadable'));
  await rig.restart();
  expect(rig.chosen().folders).toEqual([]);

  await rig.grant();
  await rig.restart();
  expect(rig.chosen().folders.map(({ edition }) => edition)).toEqual(['business', 'standard']);
});
