import fs from 'node:fs';
import { describe, expect, it } from 'vitest';
import { createAndroidPorts, startAndroidPhone } from '../androidPhone';
import { expectCode, galleryOnDisk, save } from '../phones';

describe('the gallery adapter', () => {
  it.each([
    'DCIM/Camera/a.jpg',
    'DCIM/Amberkeep/a.jpg',
    'Download/Pictures/Amberkeep/a.jpg',
    'Pictures/Amberkeep/Family/a.jpg',
    'Pictures/Amberkeep 2/a.jpg',
  ])('neither lists nor touches a file that was moved to %s', async (path) => {
    const phone = startAndroidPhone();
    const { uri } = await save(phone, 'a.jpg');
    phone.galleryApp.move(uri, path);

    for (const { gallery } of [phone.ports, createAndroidPorts()]) {
      expect(await gallery.list()).toEqual([]);
      expect(await gallery.size(uri)).toBeNull();
      await expectCode(gallery.remove(uri), 'outside-app-folders');
      await expectCode(gallery.rename(uri, 'b.jpg'), 'outside-app-folders');
    }
    expect(phone.galleryApp.paths()).toEqual([path]);
  });

  it("keeps to its folders where the store shows other apps' files", async () => {
    const phone = startAndroidPhone({ hidesOthersFiles: false });
    phone.galleryApp.put('DCIM/Camera/private.jpg', 'bytes', { owned: false });
    const saved = await save(phone, 'a.mp4');
    expect(await phone.ports.gallery.list()).toEqual([saved]);
  });

  it("overwrites none of an earlier install's files, which it cannot see", async () => {
    const phone = startAndroidPhone();
    phone.galleryApp.put('Pictures/Amberkeep/a.jpg', 'old', { owned: false });
    phone.galleryApp.put('Movies/Amberkeep/b.mp4', 'old', { owned: false });
    const saved = [await save(phone, 'a.jpg', 'new'), await save(phone, 'b.mp4', 'new')];

    expect(await phone.ports.gallery.list()).toEqual(saved);
    expect(galleryOnDisk(phone)).toEqual({
      'Movies/Amberkeep/b.mp4': 'old',
      'Movies/Amberkeep/b (2).mp4': 'new',
      'Pictures/Amberkeep/a.jpg': 'old',
      'Pictures/Amberkeep/a (1).jpg': 'new',
    });
  });

  it("counts a file in the Gallery's bin as gone, and leaves it to be restored", async () => {
    const phone = startAndroidPhone();
    const { gallery } = phone.ports;
    const saved = await save(phone, 'a.jpg');
    phone.galleryApp.trash(saved.uri);

    expect(await gallery.list()).toEqual([]);
    expect(await gallery.size(saved.uri)).toBeNull();
    await expectCode(gallery.remove(saved.uri), 'not-found');
    phone.galleryApp.restore(saved.uri);
    expect(await gallery.list()).toEqual([saved]);
  });

  it('finds both albums again with nothing stored, and moves no second video', async () => {
    const phone = startAndroidPhone();
    const saved = [await save(phone, 'a.jpg'), await save(phone, 'b.mp4')];
    phone.ports = createAndroidPorts();
    saved.push(await save(phone, 'c.mp4'));

    expect(await phone.ports.keyValue.keys()).toEqual([]);
    expect(await phone.ports.gallery.list()).toEqual(saved);
    expect(phone.calls.byName['File.move']).toBe(1);
  });

  it("answers with a video's length", async () => {
    const samples = new URL('../../../dev/samples/', import.meta.url);
    const names = fs.readdirSync(samples, { recursive: true, encoding: 'utf8' });
    const video = fs.readFileSync(
      new URL(
        names.find((name) => name.endsWith('.mp4'))!,
        samples,
      ),
    );
    expect((await save(startAndroidPhone(), 'a.mp4', video)).durationMs).toBeGreaterThan(1000);
  });

  it('saves into a large album with three awaited calls, reading one row', async () => {
    const phone = startAndroidPhone();
    for (let index = 0; index < 200; index++) {
      phone.galleryApp.put(`Movies/Amberkeep/${index}.mp4`, 'bytes');
    }
    await phone.ports.gallery.list();
    phone.resetCalls();
    await save(phone, 'new.mp4');
    expect(phone.calls).toMatchObject({ awaited: 3, rowsRead: 1, largestRead: 0 });
  });
});
