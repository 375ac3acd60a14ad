import { BackgroundTaskResult, registerTaskAsync, unregisterTaskAsync } from 'expo-background-task';
import { defineTask, getTaskOptionsAsync } from 'expo-task-manager';
import pLimit from 'p-limit';
import type { BackgroundPort } from '@/ports';
import { guarded, succeeds } from './errors';

// All of an app's tasks share one worker and one interval, so there is only this one.
const TASK = 'amberkeep.upkeep';

/** Must be called while the entry file loads, since Android can start the app with no screen. */
export function defineBackgroundTask(run: () => Promise<unknown>) {
  defineTask(TASK, async () =>
    (await succeeds(run)) ? BackgroundTaskResult.Success : BackgroundTaskResult.Failed,
  );
}

async function schedule(minimumInterval: number) {
  const current = await getTaskOptionsAsync<{ minimumInterval?: number } | null>(TASK);
  // Starting the wait again at each launch would keep a daily task from ever coming due.
  if (current?.minimumInterval === minimumInterval) return;
  // Registering a name that is registered does nothing.
  await unregisterTaskAsync(TASK);
  await registerTaskAsync(TASK, { minimumInterval });
}

export function createBackground(): BackgroundPort {
  const inTurn = pLimit(1);
  return { schedule: guarded((everyMinutes) => inTurn(schedule, everyMinutes)) };
}
