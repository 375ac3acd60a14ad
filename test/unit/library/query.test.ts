import fc from 'fast-check';
import { expect, test } from 'vitest';
import { LIBRARY_TABS, type LibraryQuery } from '@/models/library';
import { splitName } from '@/models/mediaType';
import type { SavedMedia } from '@/models/savedMedia';
import { SORT_FIELDS } from '@/models/settings';
import { createLibraryService } from '@/services/library';
import { createMemoryPhone } from '../../support/memoryPhone';
import { createSeededPhone, seededStatuses } from '../../support/seededLibrary';
import { EVERYTHING, namesIn, save, saved } from './harness';

async function libraryOf(names: string[]) {
  const phone = createMemoryPhone();
  const library = createLibraryService(phone);
  await save(
    library,
    names.map((name) => phone.addStatus(name, 10)),
  );
  return library;
}

test('names sort as people expect', async () => {
  const stems = ['2', '010', '11', '99999999999999999998', '99999999999999999999', 'a', 'Ärger'];
  stems.push('b', 'éclair', 'Ende', 'Øl', 'trip', 'trip (2)', 'Trip (10)', 'zoo', 'بحر', '海');
  const names = stems.map((stem) => `${stem}.jpg`);
  expect(namesIn(await libraryOf([...names].reverse()))).toEqual(names);
});

test.each([
  ['CAFÉ', 'cafe\u0301.jpg'],
  ['  e\u0301cl ', 'Éclair.jpg'],
  ['STRASSE', 'Straße.jpg'],
  ['istanbul', 'İstanbul.jpg'],
  ['ΟΔΟΣ', 'οδοσήμανση.jpg'],
  ['ｔｒｉｐ', 'trip.jpg'],
  ['(1).', 'a (1).jpg'],
])('a search for "%s" finds %s alone', async (search, name) => {
  const library = await libraryOf([name, 'other 1.jpg']);
  expect(library.query({ ...EVERYTHING, search })).toMatchObject([{ displayName: name }]);
});

test.each(['jpgb', 'jpgXb', '.*'])('a search for "%s" finds nothing', async (search) => {
  expect((await libraryOf(['a.jpg', 'b.jpg'])).query({ ...EVERYTHING, search })).toEqual([]);
});

test('answers keep their identity until the library changes', async () => {
  const library = await libraryOf(['a.jpg', 'b.jpg']);
  const before = library.query(EVERYTHING);
  library.query({ ...EVERYTHING, sort: 'size' });
  expect(library.query({ ...EVERYTHING })).toBe(before);
  await library.setFavourite([before[0].id], true);
  expect(library.query(EVERYTHING)).not.toBe(before);
  expect(library.query(EVERYTHING)[1]).toBe(before[1]);
});

const { compare } = new Intl.Collator('en', { numeric: true, sensitivity: 'base' });
const stemOf = (media: SavedMedia) => splitName(media.displayName).stem;
const NAIVE_ORDERS = {
  name: (a: SavedMedia, b: SavedMedia) => compare(stemOf(a), stemOf(b)),
  date: (a: SavedMedia, b: SavedMedia) => a.createdAt - b.createdAt,
  size: (a: SavedMedia, b: SavedMedia) => a.sizeBytes - b.sizeBytes,
};

const naivelyMatches = (media: SavedMedia, { tab, search, favouritesOnly }: LibraryQuery) =>
  ['all', media.kind, media.source].includes(tab) &&
  (!favouritesOnly || media.favourite) &&
  media.displayName.toLowerCase().includes(search.trim().toLowerCase());

const letters = fc.constantFrom(...'aAbéEzÜ 0129');
const queries = fc.record({
  tab: fc.constantFrom(...LIBRARY_TABS),
  search: fc.string({ unit: letters, maxLength: 2 }),
  favouritesOnly: fc.boolean(),
  sort: fc.constantFrom(...SORT_FIELDS),
  descending: fc.boolean(),
});
const steps = fc.record({
  action: fc.constantFrom('save', 'rename', 'remove', 'favourite'),
  pick: fc.nat(),
  count: fc.integer({ min: 1, max: 150 }),
  name: fc.string({ unit: letters, minLength: 1, maxLength: 9 }),
  queries: fc.array(queries, { minLength: 3, maxLength: 3 }),
});

test('queries and totals agree with a plain filter and sort through any changes', async () => {
  const property = fc.asyncProperty(
    fc.nat(),
    fc.nat(500),
    fc.array(steps),
    async (seed, count, plan) => {
      const phone = await createSeededPhone({ count, seed });
      const library = createLibraryService(phone);
      await library.load();
      const model = new Map(phone.records.map((media) => [media.id, media]));
      const learn = (media?: SavedMedia) => media && model.set(media.id, media);

      for (const [turn, step] of plan.entries()) {
        const ids = [...model.keys()].slice(step.pick % (model.size + 1)).slice(0, step.count);
        if (step.action === 'save') {
          for (const item of seededStatuses(phone, step.count % 20, 7919 * (turn + 1))) {
            learn(await saved(library, item));
          }
        } else if (step.action === 'rename') {
          for (const id of ids.slice(0, 3)) learn((await library.rename(id, step.name)).media);
        } else if (step.action === 'remove') {
          await library.remove(ids);
          ids.forEach((id) => model.delete(id));
        } else {
          await library.setFavourite(ids, true);
          ids.forEach((id) => learn({ ...model.get(id)!, favourite: true }));
        }

        const records = [...model.values()];
        for (const query of step.queries) {
          const found = library.query(query);
          const wanted = records.filter((media) => naivelyMatches(media, query));
          expect(found.map(({ id }) => id).sort()).toEqual(wanted.map(({ id }) => id).sort());
          const rising = query.descending ? [...found].reverse() : found;
          const order = NAIVE_ORDERS[query.sort];
          expect(rising.filter((it, at) => at > 0 && order(rising[at - 1], it) > 0)).toEqual([]);
        }
        const videos = records.filter((media) => media.kind === 'video');
        expect(library.totals().byKind.video).toEqual({
          count: videos.length,
          bytes: videos.reduce((bytes, media) => bytes + media.sizeBytes, 0),
        });
      }
    },
  );
  await fc.assert(property, { seed: 20_270_107, numRuns: 40 });
});
