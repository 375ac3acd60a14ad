import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import type { Habits } from '../../fakes';
import { createAndroidPorts, startAndroidPhone, type AndroidPhone } from '../androidPhone';
import { expectCode, galleryOnDisk, save } from '../phones';

function failQueriesWhileFileExists(phone: AndroidPhone, path: string) {
  Object.defineProperty(phone.habits, 'mediaStoreAnswers', {
    get: () => !(path in galleryOnDisk(phone)),
  });
}

describe('on a phone that behaves otherwise than expected', () => {
  it.each<[Partial<Habits>, string, number]>([
    [{}, 'Movies', 0],
    [{ rowOnMove: 'gets-new-id' }, 'Movies', 0],
    [{ insertVolume: 'external_primary' }, 'Movies', 0],
    [{ rowTimeSkewMs: -3_600_000 }, 'Movies', 0],
    [{ rowOnDelete: 'stays-behind' }, 'Movies', 1],
    [{ moviesWritable: false }, 'Pictures', 0],
    [{ rowOnMove: 'stays-behind' }, 'Pictures', 0],
    [{ ownFilesWritable: false }, 'Pictures', 2],
  ])(
    'with %j, videos go to %s and can be renamed and deleted',
    async (deviceBehaviour, expectedRoot, expectedDialogCount) => {
      const phone = startAndroidPhone(deviceBehaviour);
      const { gallery, files } = phone.ports;
      const [first, second] = [await save(phone, 'a.mp4'), await save(phone, 'b.mp4')];
      expect(await gallery.list()).toEqual([first, second]);

      const renamed = await gallery.rename(first.uri, 'trip.mp4');
      await gallery.remove(second.uri);

      expect(renamed).toMatchObject({ name: 'trip.mp4', kind: 'video' });
      expect(await createAndroidPorts().gallery.list()).toEqual([renamed]);
      expect(galleryOnDisk(phone)).toEqual({ [`${expectedRoot}/Amberkeep/trip.mp4`]: 'a.mp4' });
      expect(await files.list(['cache', 'staging'])).toEqual([]);
      expect(phone.controls.seen.deleteDialogs).toBe(expectedDialogCount);
    },
  );

  it('tries the move again with the next video', async () => {
    const phone = startAndroidPhone({ moviesWritable: false });
    await save(phone, 'a.mp4');
    phone.habits.moviesWritable = true;
    await save(phone, 'b.mp4');

    expect(phone.galleryApp.paths()).toEqual([
      'Movies/Amberkeep/b.mp4',
      'Pictures/Amberkeep/a.mp4',
    ]);
    expect(await phone.ports.gallery.list()).toHaveLength(2);
  });

  it('answers with whatever number Android gives a clash', async () => {
    const phone = startAndroidPhone({ firstClashNumber: 7 });
    await save(phone, 'a.jpg');
    expect((await save(phone, 'A.jpg')).name).toBe('A (7).jpg');
  });

  it('keeps the file when the user declines the dialog', async () => {
    const phone = startAndroidPhone({ ownFilesWritable: false, userConfirmsDelete: false });
    const saved = await save(phone, 'a.jpg');
    await expectCode(phone.ports.gallery.remove(saved.uri), 'unknown');
    await expectCode(phone.ports.gallery.rename(saved.uri, 'b.jpg'), 'unknown');
    expect(await phone.ports.gallery.list()).toContainEqual(saved);
  });

  it('never takes a failed query for an empty gallery or a missing file', async () => {
    const phone = startAndroidPhone();
    const { uri } = await save(phone, 'a.jpg');
    phone.habits.mediaStoreAnswers = false;

    for (const { gallery } of [phone.ports, createAndroidPorts()]) {
      await expectCode(gallery.list(), 'unknown');
      await expectCode(gallery.size(uri), 'unknown');
      await expectCode(gallery.remove(uri), 'unknown');
    }
  });

  it('restores the name when the query that confirms a rename fails', async () => {
    const phone = startAndroidPhone({ rowOnMove: 'stays-behind' });
    const { uri } = await save(phone, 'a.jpg');
    failQueriesWhileFileExists(phone, 'Pictures/Amberkeep/b.jpg');

    await expectCode(phone.ports.gallery.rename(uri, 'b.jpg'), 'unknown');
    expect(galleryOnDisk(phone)).toEqual({ 'Pictures/Amberkeep/a.jpg': 'a.jpg' });
  });

  it('moves a video back when the query that confirms its move fails', async () => {
    const phone = startAndroidPhone({ rowOnMove: 'stays-behind' });
    failQueriesWhileFileExists(phone, 'Movies/Amberkeep/a.mp4');

    await save(phone, 'a.mp4');
    expect(galleryOnDisk(phone)).toEqual({ 'Pictures/Amberkeep/a.mp4': 'a.mp4' });
  });

  it('keeps files, rows and answers in step under any mix of habits', async () => {
    const habits = fc.record<Partial<Habits>>({
      rowOnMove: fc.constantFrom('follows', 'gets-new-id', 'stays-behind'),
      rowOnDelete: fc.constantFrom('follows', 'stays-behind'),
      ownFilesWritable: fc.boolean(),
      moviesWritable: fc.boolean(),
      rowTimeSkewMs: fc.constantFrom(0, 60_000),
    });
    const action = fc.constantFrom('jpg', 'mp4', 'mp4', 'rename', 'remove', 'restart');
    const steps = fc.array(fc.tuple(action, fc.nat()), { minLength: 6, maxLength: 12 });

    const property = fc.asyncProperty(habits, steps, async (chosen, script) => {
      const phone = startAndroidPhone(chosen);
      const kept = [];
      for (const [turn, [step, pick]] of script.entries()) {
        if (step === 'restart') phone.ports = createAndroidPorts();
        else if (step === 'jpg' || step === 'mp4') {
          const name = `${turn}.${step}`;
          kept.push({ ...(await save(phone, name)), wanted: name, text: name });
        } else if (kept.length > 0) {
          const [file] = kept.splice(pick % kept.length, 1);
          const wanted = `r${file.name}`;
          if (step === 'remove') await phone.ports.gallery.remove(file.uri);
          else
            kept.push({ ...file, ...(await phone.ports.gallery.rename(file.uri, wanted)), wanted });
        }
      }

      const listed = (await phone.ports.gallery.list()).map(({ uri, name }) => [uri, name]);
      const stored = Object.entries(galleryOnDisk(phone)).map(([at, text]) => [
        at.split('/')[2],
        text,
      ]);
      expect(listed.sort()).toEqual(kept.map(({ uri, wanted }) => [uri, wanted]).sort());
      expect(stored.sort()).toEqual(kept.map(({ wanted, text }) => [wanted, text]).sort());
    });
    await fc.assert(property, { seed: 11, numRuns: 80 });
  });
});
