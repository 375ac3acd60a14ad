import * as v from 'valibot';
import { expect, test } from 'vitest';
import { createDatabase } from '@/database';
import { failing, intercept } from '../../support/faults';
import { createMemoryPhone } from '../../support/memoryPhone';

const schema = v.object({ id: v.string(), text: v.optional(v.string()) });
const notes = (...ids: string[]) => ids.map((id) => ({ id }));
const page = (records: unknown[], version = 1) => JSON.stringify({ version, records });

function createStorage(stored: Record<string, string> = {}) {
  const { ports, values } = createMemoryPhone();
  for (const [key, text] of Object.entries(stored)) values.set(key, text);
  /** The calls and keys that fail. */
  const broken = new Set<string>();
  const faulty = intercept(
    ports,
    failing((call, [key]) => broken.has(call) || broken.has(key)),
  );
  const open = (name = 'notes', database = createDatabase(faulty)) =>
    database.collection({ name, schema, perPage: 2 });
  return { broken, faulty, open, stored: () => Object.fromEntries(values) };
}

test('records fill pages in turn, and load in that order', async () => {
  const { open, stored } = createStorage();
  const put = notes(...'zyxwvutsrqponmlkjihgfedcb');
  await open().write({ put });
  expect(stored()['notes/12']).toBe(page(notes('b')));
  expect(await open().load()).toEqual(put);
});

test('a record is replaced where it lies, and an emptied page goes', async () => {
  const { open, stored } = createStorage();
  await open().write({ put: notes(...'abcde') });
  await open().write({ put: [{ id: 'c', text: 'new' }], remove: ['a', 'b', 'unknown'] });
  expect(stored()).toEqual({
    'notes/1': page([{ id: 'c', text: 'new' }, { id: 'd' }]),
    'notes/2': page(notes('e')),
  });
});

test('unknown fields outlive a rewrite, while a known one can be dropped', async () => {
  const { open, stored } = createStorage({ 'notes/0': page([{ id: 'a', text: 'old', tag: 1 }]) });
  await open().write({ put: notes('a') });
  expect(JSON.parse(stored()['notes/0']).records).toEqual([{ id: 'a', tag: 1 }]);
});

test('a failed transaction changes neither collection', async () => {
  const { open, faulty, broken, stored } = createStorage();
  const database = createDatabase(faulty);
  const [first, second] = [open('first', database), open('second', database)];
  const commit = (id: string) =>
    database.commit(first.draft({ put: notes(id) }), second.draft({ put: notes(id) }));

  broken.add('keyValue.setMany');
  await expect(commit('lost')).rejects.toThrow();
  broken.clear();
  await commit('kept');
  expect(stored()).toEqual({ 'first/0': page(notes('kept')), 'second/0': page(notes('kept')) });
});

test('an unreadable page is read again before it is written', async () => {
  const { open, broken, stored } = createStorage({ 'notes/0': page(notes('a')) });
  const collection = open();
  broken.add('notes/0');
  expect(await collection.load()).toEqual([]);
  broken.clear();
  await collection.write({ put: notes('b') });
  expect(stored()).toEqual({ 'notes/0': page(notes('a', 'b')) });
});

test('a record written past an unreadable page wins, and its old self never returns', async () => {
  const { open, broken, stored } = createStorage({ 'notes/0': page(notes('a', 'b')) });
  broken.add('notes/0');
  await open().write({ put: [{ id: 'a', text: 'new' }] });
  expect(stored()['notes/0']).toBe(page(notes('a', 'b')));

  broken.clear();
  expect(await open().load()).toEqual([{ id: 'b' }, { id: 'a', text: 'new' }]);
  await open().write({ remove: ['a'] });
  expect(await open().load()).toEqual(notes('b'));
});

test.each([
  ['a good page', page(notes('a')), '', true],
  ['a malformed page', '{', '', true],
  ['a newer page', page([], 2), '', false],
  ['an unreadable page', page([]), 'notes/0', false],
  ['no list of keys', page([]), 'keyValue.keys', false],
])('with %s, isWhole says whether records may be missing', async (_case, text, fault, whole) => {
  const { open, broken } = createStorage({ 'notes/0': text });
  broken.add(fault);
  const collection = open();
  await collection.load();
  expect(collection.isWhole()).toBe(whole);
});

test('nothing is written while the keys cannot be listed', async () => {
  const before = { 'notes/0': page(notes('a')) };
  const { open, broken, stored } = createStorage(before);
  broken.add('keyValue.keys');
  const collection = open();
  expect(await collection.load()).toEqual([]);
  await expect(collection.write({ put: notes('b') })).rejects.toThrow();
  expect(stored()).toEqual(before);
});

test("a purge erases this collection's malformed text and nothing else", async () => {
  const kept = { 'notes/2': page([{ new: 'shape' }], 2), 'set-aside/other/0-x': 'theirs' };
  const { open, stored } = createStorage({
    ...kept,
    'notes/0': '{"secret',
    'notes/1': page([{ id: 'a' }, { text: 'secret' }]),
    'set-aside/notes/7-x': 'secret',
  });
  await open().purgeSetAside();
  expect(stored()).toEqual({ ...kept, 'notes/1': page(notes('a')) });
});
