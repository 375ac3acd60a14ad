import type { LimitFunction } from 'p-limit';
import type { Ports } from '@/ports';
import { createTimeSlicer } from '@/utils/slices';
import { pageKey, pageNumbersIn, setAsidePrefix } from './format';
import { createPages } from './pages';
import type { Change, Collection, CollectionOptions, Database, Draft, Identified } from './types';

const PAGES_READ_AT_ONCE = 8;

export interface CollectionContext {
  ports: Pick<Ports, 'keyValue' | 'shell'>;
  inTurn: LimitFunction;
  commit: Database['commit'];
}

export function createCollection<T extends Identified>(
  { ports, inTurn, commit }: CollectionContext,
  options: CollectionOptions<T>,
): Collection<T> {
  const { keyValue } = ports;
  const pages = createPages(options);
  const untried = new Set<number>();
  const unreadable = new Set<number>();
  let listed = false;
  let hasNewerPage = false;
  let lastPage = -1;

  async function listPages(): Promise<void> {
    if (listed) return;
    for (const page of pageNumbersIn(await keyValue.keys(), options.name)) {
      untried.add(page);
      lastPage = page;
    }
    listed = true;
  }

  async function readPages(numbers: readonly number[]): Promise<void> {
    const yieldIfDue = createTimeSlicer(ports.shell);
    for (let start = 0; start < numbers.length; start += PAGES_READ_AT_ONCE) {
      const reads = numbers.slice(start, start + PAGES_READ_AT_ONCE).map((page) => ({
        page,
        answer: keyValue.get(pageKey(options.name, page)).catch(() => undefined),
      }));
      for (const { page, answer } of reads) {
        const text = await answer;
        untried.delete(page);
        unreadable.delete(page);
        if (text === undefined) unreadable.add(page);
        else if (!pages.accept(page, text)) hasNewerPage = true;
        await yieldIfDue();
      }
    }
  }

  const read = (lastPages = Infinity) =>
    inTurn(async () => {
      // Without the list of keys the collection opens empty. The next read or write asks again.
      await listPages().catch(() => undefined);
      await readPages([...unreadable, ...untried].slice(-lastPages));
    });

  /** A write must know where every id lives, and tries once more for the page it would add to. */
  async function readBeforeWriting(): Promise<void> {
    await listPages();
    await readPages(unreadable.has(lastPage) ? [...untried, lastPage] : [...untried]);
  }

  function draft(change: Change<T>): Draft {
    return async () => {
      if (change.put?.length || change.remove?.length) await readBeforeWriting();
      const edited = pages.edit(change, lastPage);
      const newLastPage = Math.max(lastPage, ...edited.keys());
      const { entries, confirm } = pages.prepare(edited, newLastPage);
      return {
        entries,
        confirm() {
          lastPage = newLastPage;
          return confirm();
        },
      };
    };
  }

  return {
    read,
    draft,
    load: () => read().then(pages.all),
    isWhole: () => listed && untried.size + unreadable.size === 0 && !hasNewerPage,
    write: (change) => commit(draft(change)),
    async purgeSetAside() {
      await read();
      await commit(async () => pages.preparePurge(lastPage));
      const prefix = setAsidePrefix(options.name);
      const setAside = (await keyValue.keys()).filter((key) => key.startsWith(prefix));
      if (setAside.length > 0) await keyValue.removeMany(setAside);
    },
  };
}
