import { createHash } from 'node:crypto';
import fs from 'node:fs';
import path from 'node:path';
import { describe, expect, it } from 'vitest';
import { MIB } from '@/constants/limits';
import type { PrivatePath } from '@/ports';
import { BUSINESS_FOLDER, STANDARD_FOLDER, documentUriOf, treeUriOf } from '../support/phone';
import { PHONES, expectCode, putPrivate, putStatus, readPrivate } from './phones';

describe.each(PHONES)('keyValue on $name', ({ start }) => {
  it('stores, lists and removes values', async () => {
    const { keyValue } = start().ports;
    await keyValue.setMany([
      ['a/1', 'one'],
      ['b', '海'],
      ['c', 'three'],
    ]);
    await keyValue.removeMany(['c', 'never stored']);

    expect((await keyValue.keys()).sort()).toEqual(['a/1', 'b']);
    expect([await keyValue.get('b'), await keyValue.get('c')]).toEqual(['海', null]);
  });

  it('takes an empty change', async () => {
    const { keyValue } = start().ports;
    await keyValue.setMany([]);
    await keyValue.removeMany([]);
    expect(await keyValue.keys()).toEqual([]);
  });

  it('fails only the read of a value over 2 MB', async () => {
    const { keyValue } = start().ports;
    await keyValue.setMany([
      ['large', 'x'.repeat(2 * MIB + 1)],
      ['small', 'fine'],
    ]);
    const [large, small] = [keyValue.get('large'), keyValue.get('small')];
    await expectCode(large, 'unreadable');
    expect(await small).toBe('fine');
  });

  it('writes nothing of a change that does not fit', async () => {
    const { ports, controls } = start();
    controls.setStoreCap(10);
    const change = ports.keyValue.setMany([
      ['fits', 'x'],
      ['does not', 'x'.repeat(20)],
    ]);
    await expectCode(change, 'no-space');
    expect(await ports.keyValue.keys()).toEqual([]);
  });
});

describe.each(PHONES)('statusFolders on $name', ({ start }) => {
  it('grants the folder picked, and nothing on cancel', async () => {
    const { ports, controls } = start();
    controls.answerPicker(null);
    controls.answerPicker(BUSINESS_FOLDER);

    expect(await ports.statusFolders.pick('hint')).toBeNull();
    expect(await ports.statusFolders.pick('hint')).toBe(treeUriOf(BUSINESS_FOLDER));
    expect(await ports.statusFolders.list(treeUriOf(BUSINESS_FOLDER))).toEqual([]);
    expect(controls.seen.pickerHints).toEqual(['hint', 'hint']);
  });

  it('lists a file and tells its size and time', async () => {
    const phone = start();
    const { statusFolders } = phone.ports;
    const { file, folderUri, uri } = putStatus(phone, 'a b.jpg', '12345');
    fs.utimesSync(file, 1_700_000_000.5, 1_700_000_000.5);

    expect(await statusFolders.list(folderUri)).toEqual([uri]);
    expect(await statusFolders.size(uri)).toBe(5);
    expect(await statusFolders.modifiedAt(uri)).toBe(1_700_000_000_500);
  });

  it('gives an expired file no size and no time', async () => {
    const phone = start();
    const { file, uri } = putStatus(phone, 'a.jpg', '12345');
    fs.rmSync(file);
    expect(await phone.ports.statusFolders.size(uri)).toBe(0);
    expect(await phone.ports.statusFolders.modifiedAt(uri)).toBeNull();
  });

  it('lists a subfolder, but gives it no time', async () => {
    const { dir, ports, controls } = start();
    fs.mkdirSync(path.join(dir, STANDARD_FOLDER, 'folder.jpg'), { recursive: true });
    const uri = documentUriOf(STANDARD_FOLDER, 'folder.jpg');

    expect(await ports.statusFolders.list(controls.grant(STANDARD_FOLDER))).toEqual([uri]);
    expect(await ports.statusFolders.modifiedAt(uri)).toBeNull();
  });

  it.each(['revoked', 'moved'])('rejects once the folder is %s', async (event) => {
    const phone = start();
    const { file, folderUri } = putStatus(phone, 'a.jpg', '12345');
    if (event === 'revoked') phone.controls.revoke();
    else fs.renameSync(path.dirname(file), path.join(phone.dir, 'elsewhere'));
    await expectCode(phone.ports.statusFolders.list(folderUri), 'grant-lost');
  });
});

describe.each(PHONES)('files on $name', ({ start }) => {
  const place: PrivatePath = ['documents', 'jobs [1]', "it's #1 100%.part"];

  it('copies in over an older file, then measures, reads and digests it', async () => {
    const phone = start();
    const { files } = phone.ports;
    await putPrivate(phone, place, 'an older, longer file');
    await putPrivate(phone, place, '0123456789');

    expect(await files.size(place)).toBe(10);
    expect(Buffer.from(await files.read(place, 2, 3)).toString()).toBe('234');
    expect(Buffer.from(await files.read(place, 8, 64)).toString()).toBe('89');
    expect(await files.read(place, 20, 4)).toHaveLength(0);
    expect(await files.digest(place)).toBe(createHash('md5').update('0123456789').digest('hex'));
  });

  it('renames over another file, and to its own name', async () => {
    const phone = start();
    const { files } = phone.ports;
    await putPrivate(phone, ['cache', 'x', 'a[1].jpg'], 'old');
    await files.rename(await putPrivate(phone, ['cache', 'x', 'part'], 'new'), 'a[1].jpg');
    await files.rename(['cache', 'x', 'a[1].jpg'], 'a[1].jpg');

    expect(await files.list(['cache', 'x'])).toEqual(['a[1].jpg']);
    expect(readPrivate(phone, ['cache', 'x', 'a[1].jpg']).toString()).toBe('new');
  });

  it('removes a file, and a folder with all it holds', async () => {
    const phone = start();
    const { files } = phone.ports;
    await putPrivate(phone, place, 'bytes');
    await files.remove(await putPrivate(phone, ['documents', 'loose'], 'bytes'));
    expect(await files.list(['documents'])).toEqual(['jobs [1]']);

    await files.remove(['documents', 'jobs [1]']);
    expect(await files.list(['documents'])).toEqual([]);
  });

  it('answers for a missing file without making it', async () => {
    const phone = start();
    const { files } = phone.ports;
    await files.remove(await putPrivate(phone, place, 'bytes'));

    await files.remove(place);
    await expectCode(files.read(place, 0, 1), 'not-found');
    await expectCode(files.digest(place), 'not-found');
    await expectCode(files.rename(place, 'other'), 'not-found');
    expect(await files.size(place)).toBeNull();
    expect(await files.list(['cache', 'nowhere'])).toEqual([]);
  });

  it.each(['expired', 'revoked'])('cannot copy a status that has been %s', async (event) => {
    const phone = start();
    const { file, uri } = putStatus(phone, 'a.jpg', 'bytes');
    if (event === 'expired') fs.rmSync(file);
    else phone.controls.revoke();
    await expectCode(phone.ports.files.copyIn(uri, place), 'not-found');
  });

  it('leaves nothing of a copy that does not fit', async () => {
    const phone = start();
    const { uri } = putStatus(phone, 'a.jpg', 'x'.repeat(100));
    phone.controls.setFreeBytes(99);

    expect(await phone.ports.files.freeBytes()).toBe(99);
    await expectCode(phone.ports.files.copyIn(uri, place), 'no-space');
    expect(await phone.ports.files.size(place)).toBeNull();
  });

  it.each(['..', '../files', 'a/b', ''])('refuses %j as a name', async (name) => {
    const phone = start();
    await putPrivate(phone, place, 'bytes');
    await expectCode(phone.ports.files.remove(['cache', name]), 'outside-app-folders');
    await expectCode(phone.ports.files.rename(place, name), 'outside-app-folders');
  });
});
