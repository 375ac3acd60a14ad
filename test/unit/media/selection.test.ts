import { expect, it } from 'vitest';
import { createSelection } from '@/stores/selection';

const [a, b, c] = [...'abc'].map((id) => ({ id, name: id }));
const selecting = (...items) => {
  const selection = createSelection((item) => item.id);
  selection.add(items);
  return selection;
};

it('ends when its last item is deselected', () => {
  const selection = selecting();
  selection.toggle(a);
  expect(selection.store.getState()).toEqual({ active: true, count: 1 });
  selection.toggle({ ...a });
  expect(selection.store.getState()).toEqual({ active: false, count: 0 });
});

it('started with nothing chosen, outlasts a change to the list', () => {
  const selection = selecting();
  selection.start();
  selection.keepWithin([a, b]);
  expect(selection.store.getState()).toEqual({ active: true, count: 0 });
});

it('counts an item once however it was added', () => {
  const selection = selecting(b);
  selection.add([a, b, c]);
  expect(selection.store.getState().count).toBe(3);
});

it('drops items that have gone and refreshes those that changed', () => {
  const selection = selecting(a, b);
  const renamed = { ...b, name: 'trip' };
  selection.keepWithin([renamed, c]);
  expect(selection.items()).toEqual([renamed]);
  expect(selection.every((item) => item.name === 'trip')).toBe(true);

  selection.keepWithin([c]);
  expect(selection.store.getState()).toEqual({ active: false, count: 0 });
});
