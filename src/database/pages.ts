import { decodePage, encodePage, newSetAsideKey, pageKey } from './format';
import type { Change, CollectionOptions, Identified, PreparedWrite } from './types';

/**
 * The pages of a collection that have been read and understood. No other stored page is ever
 * written, which is what protects an unreadable page and one of a newer format.
 */
export function createPages<T extends Identified>(options: CollectionOptions<T>) {
  const { name, schema, perPage } = options;
  const pages = new Map<number, T[]>();
  const homes = new Map<string, number>();
  const malformed = new Map<number, string>();
  /** Pages whose stored text holds a record that a later page has replaced. */
  const outdated = new Set<number>();

  /** An id is on two pages after it was written while the first was unreadable. The later wins. */
  function claim(id: string, page: number): boolean {
    const rival = homes.get(id);
    if (rival !== undefined) {
      outdated.add(Math.min(rival, page));
      if (rival >= page) return false;
      pages.set(rival, pages.get(rival)?.filter((record) => record.id !== id) ?? []);
    }
    homes.set(id, page);
    return true;
  }

  /** False for a page of a newer format. */
  function accept(page: number, text: string | null): boolean {
    const content = decodePage(text, schema);
    if (content === 'newer') return false;
    if (content.malformed !== null) malformed.set(page, content.malformed);
    const records = content.records.filter((record) => claim(record.id, page));
    pages.set(page, records);
    options.onRead?.(records);
    return true;
  }

  function withUnknownFields(record: T, stored: T): T {
    const unknown = Object.entries(stored).filter(([field]) => !(field in schema.entries));
    return unknown.length > 0 ? { ...Object.fromEntries(unknown), ...record } : record;
  }

  /** Works on copies, so that a failed write changes nothing. */
  function edit({ put = [], remove = [] }: Change<T>, lastPage: number) {
    const edited = new Map<number, Map<string, T>>();
    function open(page: number): Map<string, T> {
      const records = edited.get(page) ?? new Map(pages.get(page)?.map((each) => [each.id, each]));
      edited.set(page, records);
      return records;
    }
    const sizeOf = (page: number) => edited.get(page)?.size ?? pages.get(page)?.length ?? 0;

    for (const id of remove) {
      const home = homes.get(id);
      if (home !== undefined) open(home).delete(id);
    }
    let tail = pages.has(lastPage) ? lastPage : lastPage + 1;
    for (const [id, record] of new Map(put.map((each) => [each.id, each]))) {
      if (!homes.has(id) && sizeOf(tail) >= perPage) tail += 1;
      const records = open(homes.get(id) ?? tail);
      const stored = records.get(id);
      records.set(id, stored ? withUnknownFields(record, stored) : record);
    }
    if (edited.size > 0) outdated.forEach(open);
    return new Map([...edited].map(([page, records]) => [page, [...records.values()]]));
  }

  function prepare(edited: Map<number, T[]>, lastPage: number): PreparedWrite {
    const entries: PreparedWrite['entries'] = [];
    for (const [page, records] of edited) {
      const text = malformed.get(page);
      if (text !== undefined) entries.push([newSetAsideKey(name, page), text]);
      entries.push([pageKey(name, page), encodePage(records)]);
    }
    function confirm(): string[] {
      const emptied: string[] = [];
      for (const [page, records] of edited) {
        const ids = new Set(records.map((record) => record.id));
        for (const { id } of pages.get(page) ?? []) if (!ids.delete(id)) homes.delete(id);
        for (const id of ids) homes.set(id, page);
        pages.set(page, records);
        malformed.delete(page);
        outdated.delete(page);
        if (records.length === 0 && page < lastPage) emptied.push(pageKey(name, page));
      }
      return emptied;
    }
    return { entries, confirm };
  }

  /** Rewrites the damaged pages with their good records, and sets nothing aside. */
  function preparePurge(lastPage: number): PreparedWrite {
    const damaged = [...malformed.keys()];
    const keys = new Set(damaged.map((page) => pageKey(name, page)));
    const write = prepare(new Map(damaged.map((page) => [page, pages.get(page) ?? []])), lastPage);
    return { ...write, entries: write.entries.filter(([key]) => keys.has(key)) };
  }

  const all = () => [...pages].sort(([a], [b]) => a - b).flatMap(([, records]) => records);

  return { accept, edit, prepare, preparePurge, all };
}
