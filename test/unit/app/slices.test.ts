import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { createTimeSlicer } from '@/utils/slices';

beforeEach(() => void vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout', 'performance'] }));
afterEach(() => void vi.useRealTimers());

function createShell(isForeground: boolean) {
  return {
    isForeground: () => isForeground,
    subscribeToForeground: vi.fn((_listener: (isForeground: boolean) => void) => () => {}),
  };
}

test.each([
  { stepMs: 1, expectedStepCount: 12 },
  { stepMs: 5, expectedStepCount: 2 },
  { stepMs: 7, expectedStepCount: 1 },
])('a slice runs $expectedStepCount steps of $stepMs ms', ({ stepMs, expectedStepCount }) => {
  const yieldIfDue = createTimeSlicer(createShell(true));
  let stepCount = 0;
  while (vi.getTimerCount() === 0) {
    vi.advanceTimersByTime(stepMs);
    stepCount += 1;
    void yieldIfDue();
  }
  expect(stepCount).toBe(expectedStepCount);
});

test('work in the background sets no timer', async () => {
  const yieldIfDue = createTimeSlicer(createShell(false));
  vi.advanceTimersByTime(100);
  await yieldIfDue();
  expect(vi.getTimerCount()).toBe(0);
});

test('work resumes without its timer when the app leaves the foreground', async () => {
  const shell = createShell(true);
  const yieldIfDue = createTimeSlicer(shell);
  vi.advanceTimersByTime(100);
  const resumed = yieldIfDue();

  const [listener] = shell.subscribeToForeground.mock.calls[0];
  listener(false);

  await expect(resumed).resolves.toBeUndefined();
});
