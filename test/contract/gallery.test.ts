import { createHash } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import {
  PHONES,
  expectCode,
  galleryOnDisk,
  putPrivate,
  putStatus,
  readPrivate,
  save,
} from './phones';

const byName = (a: { name: string }, b: { name: string }) => a.name.localeCompare(b.name);

describe.each(PHONES)('gallery on $name', ({ start }) => {
  it('puts photos under Pictures and videos under Movies, and lists what it answered', async () => {
    const phone = start();
    expect(await phone.ports.gallery.list()).toEqual([]);
    const added = [];
    for (const name of ['a.mp4', 'b.jpg', 'c.MOV', 'd.PNG']) added.push(await save(phone, name));

    expect(galleryOnDisk(phone)).toEqual({
      'Movies/Amberkeep/a.mp4': 'a.mp4',
      'Movies/Amberkeep/c.MOV': 'c.MOV',
      'Pictures/Amberkeep/b.jpg': 'b.jpg',
      'Pictures/Amberkeep/d.PNG': 'd.PNG',
    });
    expect(added.map(({ kind }) => kind)).toEqual(['video', 'image', 'video', 'image']);
    expect((await phone.ports.gallery.list()).sort(byName)).toEqual(added);
  });

  it.each(['a[1]', "it's (2)!~", '100% #1 & more+', '海 🌊', 'a%20b'])(
    'keeps the name %s through a save and a rename',
    async (stem) => {
      const phone = start();
      const { uri, name } = await save(phone, `${stem}.mp4`, 'bytes');
      const renamed = await phone.ports.gallery.rename(uri, `new ${stem}.mp4`);

      expect([name, renamed.name]).toEqual([`${stem}.mp4`, `new ${stem}.mp4`]);
      expect(galleryOnDisk(phone)).toEqual({ [`Movies/Amberkeep/new ${stem}.mp4`]: 'bytes' });
      expect(await phone.ports.gallery.list()).toEqual([renamed]);
    },
  );

  it('never overwrites on a clash, and answers with the name it got', async () => {
    const phone = start();
    await save(phone, 'a.jpg', 'first');
    const second = await save(phone, 'A.jpg', 'second');
    const third = await phone.ports.gallery.rename((await save(phone, 'b.jpg')).uri, 'a.jpg');

    expect([second.name, third.name]).toEqual(['A (1).jpg', 'a (2).jpg']);
    expect(galleryOnDisk(phone)).toEqual({
      'Pictures/Amberkeep/a.jpg': 'first',
      'Pictures/Amberkeep/A (1).jpg': 'second',
      'Pictures/Amberkeep/a (2).jpg': 'b.jpg',
    });
  });

  it.each(['Trip.jpg', 'trip.jpg'])('renames trip.jpg to %s in place', async (name) => {
    const phone = start();
    const { uri } = await save(phone, 'trip.jpg', 'bytes');
    expect(await phone.ports.gallery.rename(uri, name)).toMatchObject({ uri, name });
    expect(galleryOnDisk(phone)).toEqual({ [`Pictures/Amberkeep/${name}`]: 'bytes' });
  });

  it('measures, digests and copies out a saved file', async () => {
    const phone = start();
    const { gallery, files } = phone.ports;
    const { uri } = await save(phone, 'a.jpg', '12345');
    await files.copyIn(uri, ['cache', 'out', 'a.jpg']);

    expect(await gallery.size(uri)).toBe(5);
    expect(await gallery.digest(uri)).toBe(createHash('md5').update('12345').digest('hex'));
    expect(readPrivate(phone, ['cache', 'out', 'a.jpg']).toString()).toBe('12345');
  });

  it('saves to the right folders again after both were emptied', async () => {
    const phone = start();
    const [photo, video] = [await save(phone, 'a.jpg'), await save(phone, 'b.mp4')];
    await phone.ports.gallery.remove(photo.uri);
    phone.galleryApp.delete(video.uri);
    expect(await phone.ports.gallery.list()).toEqual([]);

    await save(phone, 'c.mp4');
    await save(phone, 'd.jpg');
    expect(galleryOnDisk(phone)).toEqual({
      'Movies/Amberkeep/c.mp4': 'c.mp4',
      'Pictures/Amberkeep/d.jpg': 'd.jpg',
    });
  });

  it('knows a file that is already gone', async () => {
    const phone = start();
    const { gallery, files } = phone.ports;
    const { uri } = await save(phone, 'a.jpg');
    phone.galleryApp.delete(uri);

    expect(await gallery.size(uri)).toBeNull();
    await expectCode(gallery.remove(uri), 'not-found');
    await expectCode(gallery.rename(uri, 'b.jpg'), 'not-found');
    await expectCode(gallery.digest(uri), 'not-found');
    await expectCode(files.copyIn(uri, ['cache', 'a.jpg']), 'not-found');
  });

  it('will not touch a status', async () => {
    const phone = start();
    const { uri } = putStatus(phone, 'a.jpg', '12345');
    await expectCode(phone.ports.gallery.remove(uri), 'outside-app-folders');
    await expectCode(phone.ports.gallery.rename(uri, 'b.jpg'), 'outside-app-folders');
    expect(await phone.ports.statusFolders.size(uri)).toBe(5);
  });

  it('lists nothing of a save that failed', async () => {
    const phone = start();
    const { gallery } = phone.ports;
    const staged = await putPrivate(phone, ['cache', 'a.jpg'], 'x'.repeat(100));
    phone.controls.setFreeBytes(99);

    await expectCode(gallery.add(staged, 'image'), 'no-space');
    await expectCode(gallery.add(['cache', 'missing.jpg'], 'image'), 'not-found');
    expect(await gallery.list()).toEqual([]);
  });
});
