// expo-background-task and expo-task-manager
import { nativeTurn } from '../android/calls';
import { device } from '../android/device';

export const BackgroundTaskResult = { Success: 1, Failed: 2 };

export const defineTask = (name: string, run: () => Promise<unknown>) =>
  void device.definedTasks.set(name, run);

export const getTaskOptionsAsync = async (name: string) => device.registeredTasks.get(name) ?? null;

export async function registerTaskAsync(name: string, options: { minimumInterval: number }) {
  if (!device.definedTasks.has(name)) throw new Error(`Task '${name}' is not defined.`);
  await nativeTurn();
  if (device.registeredTasks.has(name)) return;
  device.registeredTasks.set(name, options);
  device.seen.taskRegistrations += 1;
  device.seen.scheduledMinutes = options.minimumInterval;
}

export async function unregisterTaskAsync(name: string) {
  await nativeTurn();
  if (device.registeredTasks.delete(name)) device.seen.scheduledMinutes = null;
}
