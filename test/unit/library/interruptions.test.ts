import { describe, expect, test } from 'vitest';
import type { SavedMedia } from '@/models/savedMedia';
import type { LibraryService } from '@/services/library';
import { createFault, FAULTS, type Fault, type Interceptor } from '../../support/faults';
import { createHarness, save, saved, shown, type Harness } from './harness';
import { numbersEveryName, renamesByCopying } from './quirks';

interface Scenario {
  act(library: LibraryService): Promise<unknown>;
  /** Runs after the restart. `outcome` is what the user was told, or `killed`. */
  check(library: LibraryService, outcome: any): Promise<void>;
}
type Arrange = (harness: Harness, library: LibraryService) => Promise<Scenario>;
type Quirks = (harness: Harness, fault: Interceptor) => Interceptor[];

const copying: Quirks = ({ phone }, fault) => [
  renamesByCopying(phone, () => fault('gallery.rename, halfway', async () => {}, [])),
];
const GALLERIES: Record<string, Quirks> = {
  'does as asked': () => [],
  'renames by copying': copying,
  'gives other names': ({ phone }) => [numbersEveryName(phone)],
  'does both': (harness, fault) => [...copying(harness, fault), numbersEveryName(harness.phone)],
};

// As long as the files under test, so that size alone cannot tell them apart.
const BYSTANDER = 'bystanding';

/** The text of every gallery file but the bystander. */
const texts = ({ files }: Harness) => Object.values(files()).filter((text) => text !== BYSTANDER);

async function savedFavourite(harness: Harness, library: LibraryService, bytes: string) {
  const item = harness.status({ name: 'a.jpg', bytes });
  const media = await saved(library, item);
  await library.setFavourite([media.id], true);
  return { item, id: media.id, name: media.displayName };
}

const savingAStatus: Arrange = async (harness) => {
  const item = harness.status({ name: 'a.jpg', bytes: 'status one' });
  return {
    act: async (library) => (await save(library, [item]))[0],
    async check(library, outcome) {
      const kept = texts(harness).length === 1;
      if (outcome !== 'killed') expect(kept).toBe(outcome === 'saved');
      expect(library.isSaved(item.originHash)).toBe(kept);
      expect(await save(library, [item])).toEqual([kept ? 'duplicate' : 'saved']);
      expect(texts(harness)).toEqual(['status one']);
      expect(library.totals().bySource.messaging.count).toBe(2);
    },
  };
};

const savingADownload: Arrange = async (harness) => {
  const download = { ...(await harness.download('a.jpg', 'downloaded')), source: 'networkA' };
  return {
    act: async (library) => (await library.saveDownload(download)).result,
    async check(library, outcome) {
      const kept = texts(harness).length === 1;
      if (outcome !== 'killed') expect(kept).toBe(outcome === 'saved');
      const folder = download.path.slice(0, -1);
      const left = await harness.phone.ports.files.list(folder);
      expect(left).toEqual([outcome === 'failed' ? 'file.part' : expect.any(String)]);
      const again = await library.saveDownload({ ...download, path: [...folder, left[0]] });
      expect(again).toMatchObject({
        result: kept ? 'duplicate' : 'saved',
        media: { source: 'networkA' },
      });
      expect(texts(harness)).toEqual(['downloaded']);
    },
  };
};

const renaming: Arrange = async (harness, before) => {
  const { id, item } = await savedFavourite(harness, before, 'status one');
  return {
    act: async (library) => (await library.rename(id, 'trip')).result,
    async check(library, outcome) {
      const media = library.find(id)!;
      if (outcome !== 'killed') {
        expect(outcome).toBe(media.displayName.startsWith('trip') ? 'renamed' : 'failed');
      }
      expect(texts(harness)).toEqual(['status one']);
      expect(harness.textOf(media)).toBe('status one');
      expect(media).toMatchObject({ favourite: true, originHash: item.originHash });
    },
  };
};

const deleting: Arrange = async (harness, before) => {
  const { id, item } = await savedFavourite(harness, before, 'status one');
  return {
    act: (library) => library.remove([id]),
    async check(library, outcome) {
      const left = texts(harness).length;
      if (outcome !== 'killed') {
        expect(outcome).toEqual({ removed: 1 - left, alreadyGone: 0, failed: left });
      }
      expect(library.isSaved(item.originHash)).toBe(left === 1);
      expect(await save(library, [item], 'automatic')).toEqual([]);
    },
  };
};

const replacing: Arrange = async (harness, before) => {
  const { id, name } = await savedFavourite(harness, before, 'status');
  const grown = harness.status({ name: 'a.jpg', bytes: 'status one' });
  return {
    act: async (library) => (await save(library, [grown], 'repair'))[0],
    async check(library, outcome) {
      expect(texts(harness)).toHaveLength(1);
      if (outcome !== 'killed') {
        expect(texts(harness)).toEqual([outcome === 'saved' ? 'status one' : 'status']);
      }
      await save(library, [grown], 'repair');
      expect(texts(harness)).toEqual(['status one']);
      expect(library.find(id)).toMatchObject({ favourite: true, originHash: grown.originHash });
      if (name === 'a.jpg') expect(library.find(id)!.displayName).toBe(name);
    },
  };
};

/** Gives the call that was struck, or nothing once `position` is past the last one. */
async function strike(arrange: Arrange, quirks: Quirks, kind: Fault, position: number) {
  const harness = createHarness();
  const fault = createFault(kind, position);
  const library = await harness.start(...quirks(harness, fault.interceptor), fault.interceptor);
  const bystander: SavedMedia = await saved(library, harness.status({ bytes: BYSTANDER }));
  const scenario = await arrange(harness, library);

  fault.arm();
  const outcome = await Promise.race([scenario.act(library), fault.death]);
  try {
    if (outcome !== 'killed') await harness.expectAgreement(library);
    const restarted = await harness.start(...quirks(harness, (_call, proceed) => proceed()));
    await harness.expectAgreement(restarted);
    expect(await harness.storedRecords('journal')).toEqual([]);
    expect(await harness.phone.ports.files.list(['cache', 'staging'])).toEqual([]);
    await scenario.check(restarted, outcome);
    expect(shown(restarted)).toContainEqual(bystander);
    expect(harness.textOf(bystander)).toBe(BYSTANDER);
  } catch (cause) {
    throw new Error(`At call ${position}, ${fault.struck()}`, { cause });
  }
  return fault.struck();
}

describe.each([
  ['saving a status', savingAStatus, 'gallery.add', ['does as asked', 'gives other names']],
  ['saving a download', savingADownload, 'gallery.add', ['does as asked', 'gives other names']],
  ['renaming', renaming, 'gallery.rename', Object.keys(GALLERIES)],
  ['deleting', deleting, 'gallery.remove', ['does as asked']],
  ['replacing a short copy', replacing, 'gallery.remove', Object.keys(GALLERIES)],
])('%s', (_title, arrange, mainCall, galleries) => {
  describe.each(galleries)('with a gallery that %s', (gallery) => {
    test.each(FAULTS)('loses and doubles nothing: %s each port call', async (kind) => {
      const struck: string[] = [];
      for (;;) {
        const call = await strike(arrange, GALLERIES[gallery], kind, struck.length);
        if (!call) break;
        struck.push(call);
      }
      expect(struck).toEqual(expect.arrayContaining([mainCall, 'keyValue.setMany']));
    });
  });
});
