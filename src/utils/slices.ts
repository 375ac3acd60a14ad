import type { ShellPort } from '@/ports';

// Half a frame, which leaves room for the step that is running when the time is up.
const SLICE_MS = 8;

type Foreground = Pick<ShellPort, 'isForeground' | 'subscribeToForeground'>;

/**
 * Gives a function to await between the steps of long work, so that the screen can draw.
 * Android stops timers in the background, so there the work runs on without them.
 */
export function createBreather(shell: Foreground): () => Promise<void> {
  let sliceStart = performance.now();
  return async () => {
    if (performance.now() - sliceStart < SLICE_MS || !shell.isForeground()) return;
    await new Promise<void>((resolve) => {
      const timer = setTimeout(proceed, 0);
      const unsubscribe = shell.subscribeToForeground(proceed);
      function proceed() {
        clearTimeout(timer);
        unsubscribe();
        resolve();
      }
    });
    sliceStart = performance.now();
  };
}
