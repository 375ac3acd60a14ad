import { foldName, freeName } from '@/models/fileName';
import { isPresent, mayBeStatus, originNameOf, type SavedMedia } from '@/models/savedMedia';
import { createEntry, type Entry } from './entry';
import { createGroups } from './groups';
import { createQueryIndex } from './queryIndex';

export type Catalog = ReturnType<typeof createCatalog>;

/**
 * Every record in memory, indexed so that no change or look-up has to walk them all. Only `find`,
 * `isSaved`, `select` and `totals` leave out the hidden ones.
 */
export function createCatalog() {
  const entries = new Map<string, Entry>();
  const byHash = createGroups<SavedMedia>();
  const byName = createGroups<SavedMedia>();
  const byOriginName = createGroups<SavedMedia>();
  const hidden = new Set<SavedMedia>();
  const queryIndex = createQueryIndex();

  function remove(id: string): void {
    const entry = entries.get(id);
    if (!entry) return;
    const { media } = entry;
    entries.delete(id);
    byHash.remove(media.originHash, media);
    byName.remove(entry.searchKey, media);
    if (media.originName) byOriginName.remove(media.originName, media);
    if (!hidden.delete(media)) queryIndex.removeEntry(entry);
  }

  function set(id: string, media: SavedMedia): void {
    remove(id);
    const entry = createEntry(media);
    entries.set(id, entry);
    byHash.add(media.originHash, media);
    byName.add(entry.searchKey, media);
    if (media.originName) byOriginName.add(media.originName, media);
    if (isPresent(media)) queryIndex.addEntry(entry);
    else hidden.add(media);
  }

  const get = (id: string) => entries.get(id)?.media;
  const named = (name: string) => byName.get(foldName(name));

  return {
    set,
    delete: remove,
    get,
    named,
    all: () => Array.from(entries.values(), (entry) => entry.media),
    withHash: byHash.get,
    hidden: () => [...hidden],
    presentCount: () => entries.size - hidden.size,
    select: queryIndex.selectRecords,
    prepare: queryIndex.indexChangedBlocks,
    totals: queryIndex.getTotals,
    isSaved: (originHash: string) => byHash.get(originHash).some(isPresent),

    find(id: string): SavedMedia | undefined {
      const media = get(id);
      return media && isPresent(media) ? media : undefined;
    },

    /** Returns the records whose source status was named `name`, including renamed ones. */
    getStatusCopies: (name: string) =>
      [...named(name), ...byOriginName.get(name)].filter(
        (media) => mayBeStatus(media) && originNameOf(media) === name,
      ),

    /** A file does not clash with itself, so `ownerId` can change the case of its name. */
    freeName: (name: string, ownerId?: string) =>
      freeName(name, (folded) =>
        byName.get(folded).some((media) => isPresent(media) && media.id !== ownerId),
      ),
  };
}
