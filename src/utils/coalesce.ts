import pLimit from 'p-limit';

type Task = () => Promise<void>;

/**
 * Merges all calls made while `task` is queued into one run, so each caller awaits a run that
 * started after its call. `enqueue` defaults to a private serial queue.
 */
export function coalesceCalls(
  task: Task,
  enqueue: (task: Task) => Promise<void> = pLimit(1),
): Task {
  let queuedRun: Promise<void> | undefined;
  return () =>
    (queuedRun ??= enqueue(() => {
      queuedRun = undefined;
      return task();
    }));
}
