const NONE: readonly never[] = [];

/** A map from a key to the few values that share it. */
export function createGroups<T>() {
  const groups = new Map<string, readonly T[]>();
  const get = (key: string): readonly T[] => groups.get(key) ?? NONE;

  return {
    get,
    add(key: string, value: T): void {
      const group = groups.get(key);
      groups.set(key, group ? [...group, value] : [value]);
    },
    remove(key: string, value: T): void {
      const rest = get(key).filter((each) => each !== value);
      if (rest.length > 0) groups.set(key, rest);
      else groups.delete(key);
    },
  };
}
