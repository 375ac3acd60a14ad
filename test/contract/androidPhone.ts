import { onTestFinished, vi } from 'vitest';
import { startFakeAndroid, type Habits } from '../fakes';
import { FAKE_LIBRARIES } from '../fakes/table';

for (const [library, fake] of Object.entries(FAKE_LIBRARIES)) {
  vi.doMock(library, () => import(/* @vite-ignore */ fake));
}
export const { createAndroidPorts, defineBackgroundTask } = await import('@/device');

export type AndroidPhone = ReturnType<typeof startAndroidPhone>;

/** The real adapters over the fake libraries, until the test ends. */
export function startAndroidPhone(habits: Partial<Habits> = {}, extraCa: string[] = []) {
  const android = startFakeAndroid({ extraCa });
  onTestFinished(android.dispose);
  Object.assign(android.habits, habits);
  defineBackgroundTask(async () => {});
  return { ...android, ports: createAndroidPorts() };
}
