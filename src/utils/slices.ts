import type { ShellPort } from '@/ports';

// Leaves a quarter of a 16 ms frame for rendering.
const SLICE_BUDGET_MS = 12;

type ForegroundPort = Pick<ShellPort, 'isForeground' | 'subscribeToForeground'>;

/** Also resolves when the app leaves the foreground, where the timer would not fire. */
function yieldToEventLoop(shell: ForegroundPort): Promise<void> {
  return new Promise((resolve) => {
    const timer = setTimeout(resumeWork, 0);
    const unsubscribe = shell.subscribeToForeground(resumeWork);
    function resumeWork() {
      clearTimeout(timer);
      unsubscribe();
      resolve();
    }
  });
}

/**
 * Returns a function to await after each step of long work. It yields when another step of the same
 * duration would exceed the budget. Android stops timers in the background, so it never yields there.
 */
export function createTimeSlicer(shell: ForegroundPort): () => Promise<void> {
  let sliceStart = performance.now();
  let stepStart = sliceStart;
  return async function yieldIfDue() {
    const now = performance.now();
    const stepMs = now - stepStart;
    stepStart = now;
    if (now - sliceStart + stepMs <= SLICE_BUDGET_MS || !shell.isForeground()) return;
    await yieldToEventLoop(shell);
    sliceStart = performance.now();
    stepStart = sliceStart;
  };
}
