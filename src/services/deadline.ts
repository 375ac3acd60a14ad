import type { ClockPort } from '@/ports';

/** A signal that aborts along with `parent`, or once the time is up. `release` it afterwards. */
export function createDeadline(clock: ClockPort, ms: number, parent?: AbortSignal) {
  const controller = new AbortController();
  const abort = () => controller.abort();
  // A flag, because the phone's fetch drops an abort's reason.
  let passed = false;
  const cancelTimer = clock.after(ms, () => {
    passed = true;
    abort();
  });
  if (parent?.aborted) abort();
  parent?.addEventListener('abort', abort);

  return {
    signal: controller.signal,
    hasPassed: () => passed,
    release() {
      cancelTimer();
      parent?.removeEventListener('abort', abort);
    },
  };
}
