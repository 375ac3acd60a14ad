import { createStore } from 'zustand/vanilla';

export type Selection<T> = ReturnType<typeof createSelection<T>>;

/** The chosen items stay outside the store, so that a tap copies none of them. */
export function createSelection<T>(keyOf: (item: T) => string) {
  const store = createStore(() => ({ active: false, count: 0 }));
  let chosen = new Map<string, T>();
  const publish = () => store.setState({ active: chosen.size > 0, count: chosen.size });

  return {
    store,
    has: (item: T) => chosen.has(keyOf(item)),
    items: () => [...chosen.values()],

    every(test: (item: T) => boolean): boolean {
      for (const item of chosen.values()) if (!test(item)) return false;
      return true;
    },

    /** Begins selecting with nothing chosen yet. */
    start: () => store.setState({ active: true }),

    toggle(item: T): void {
      if (!chosen.delete(keyOf(item))) chosen.set(keyOf(item), item);
      publish();
    },

    add(items: readonly T[]): void {
      for (const item of items) chosen.set(keyOf(item), item);
      publish();
    },

    clear(): void {
      chosen.clear();
      publish();
    },

    /** Drops what is no longer among `items`, and takes the newest version of the rest. */
    keepWithin(items: readonly T[]): void {
      if (chosen.size === 0) return;
      const kept = new Map<string, T>();
      for (const item of items) if (chosen.has(keyOf(item))) kept.set(keyOf(item), item);
      chosen = kept;
      publish();
    },
  };
}
