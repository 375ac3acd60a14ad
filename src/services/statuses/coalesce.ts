import pLimit from 'p-limit';

/**
 * Runs a task one at a time. Calls made during a run share the next one, so that each caller
 * gets a run that began after its call.
 */
export function coalesce(task: () => Promise<void>): () => Promise<void> {
  const inTurn = pLimit(1);
  let waiting: Promise<void> | null = null;
  return () =>
    (waiting ??= inTurn(() => {
      waiting = null;
      return task();
    }));
}
