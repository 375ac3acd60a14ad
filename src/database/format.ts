import * as v from 'valibot';
import { newId } from '@/utils/id';

export const FORMAT_VERSION = 1;

const newerPageSchema = v.object({ version: v.pipe(v.number(), v.gtValue(FORMAT_VERSION)) });
const pageSchema = v.object({
  version: v.literal(FORMAT_VERSION),
  records: v.custom<object[]>(Array.isArray),
});

export const pageKey = (name: string, page: number) => `${name}/${page}`;
export const setAsidePrefix = (name: string) => `set-aside/${name}/`;
export const newSetAsideKey = (name: string, page: number) =>
  `${setAsidePrefix(name)}${page}-${newId()}`;

/** Rising. */
export function pageNumbersIn(keys: readonly string[], name: string): number[] {
  const pattern = new RegExp(`^${name}/(0|[1-9]\\d{0,8})$`);
  return keys
    .filter((key) => pattern.test(key))
    .map((key) => Number(key.slice(name.length + 1)))
    .sort((a, b) => a - b);
}

export interface PageContent<T> {
  records: T[];
  /** What could not be understood: the whole text, or only its bad records. */
  malformed: string | null;
}

export function encodePage(records: readonly unknown[]): string {
  return JSON.stringify({ version: FORMAT_VERSION, records });
}

export function decodePage<T>(
  text: string | null,
  schema: v.GenericSchema<unknown, T>,
): PageContent<T> | 'newer' {
  const page = parseJson(text ?? '');
  if (!v.is(pageSchema, page)) {
    return v.is(newerPageSchema, page) ? 'newer' : { records: [], malformed: text };
  }
  const records: T[] = [];
  const bad: unknown[] = [];
  for (const stored of page.records) {
    const parsed = v.safeParse(schema, stored);
    if (parsed.success) records.push(Object.assign(stored, parsed.output));
    else bad.push(stored);
  }
  return { records, malformed: bad.length > 0 ? JSON.stringify(bad) : null };
}

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return null;
  }
}
