const zero = () => ({
  /** File and gallery calls that return a promise. */
  awaited: 0,
  /** File and gallery calls that block JavaScript on the disk or on a provider. */
  synchronous: 0,
  /** Both of those, by the call's name. */
  byName: {} as Record<string, number>,
  /** Queries to a content provider made while JavaScript is blocked. */
  providerQueries: 0,
  /** Media store rows handed to JavaScript. */
  rowsRead: 0,
  /** The most bytes of a file or a response that entered JavaScript at once. */
  largestRead: 0,
  /** AsyncStorage calls, and the bytes that they wrote. */
  storeCalls: 0,
  storeBytesWritten: 0,
});

export const calls = zero();
export const resetCalls = () => void Object.assign(calls, zero());

/** How long each counted provider query keeps JavaScript busy. */
export const costs = { providerQueryMs: 0 };

let blocked = false;

/** Native code runs on another thread, so nothing it does is seen within the caller's tick. */
export const nativeTurn = () => new Promise((resolve) => setImmediate(resolve));

const rejection = (name: string, error: unknown) =>
  new Error(`Call to function '${name}' has been rejected.\n→ Caused by: ${javaText(error)}`);

function javaText(error: unknown): string {
  const { code, path, message } = error as NodeJS.ErrnoException;
  return code === 'ENOENT'
    ? `java.io.FileNotFoundException: ${path}: open failed: ENOENT (No such file or directory)`
    : message;
}

function count(kind: 'awaited' | 'synchronous', name: string) {
  calls[kind] += 1;
  calls.byName[name] = (calls.byName[name] ?? 0) + 1;
}

export async function awaited<Result>(name: string, run: () => Result | Promise<Result>) {
  count('awaited', name);
  await nativeTurn();
  try {
    return await run();
  } catch (error) {
    throw rejection(name, error);
  }
}

export function synchronous<Result>(name: string, run: () => Result): Result {
  count('synchronous', name);
  blocked = true;
  try {
    return run();
  } catch (error) {
    throw rejection(name, error);
  } finally {
    blocked = false;
  }
}

export function queryProvider() {
  if (!blocked) return;
  calls.providerQueries += 1;
  const until = performance.now() + costs.providerQueryMs;
  while (performance.now() < until);
}

export function handToJavaScript(bytes: Uint8Array): Uint8Array {
  calls.largestRead = Math.max(calls.largestRead, bytes.length);
  return new Uint8Array(bytes);
}
