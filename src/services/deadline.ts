import type { ClockPort } from '@/ports';

/** Creates a signal that aborts with `parent`, after `timeoutMs`, or on `release`. */
export function createDeadline(clock: ClockPort, timeoutMs: number, parent?: AbortSignal) {
  const controller = new AbortController();
  const abort = () => controller.abort();
  // A flag, because React Native's AbortSignal has no `reason`.
  let timedOut = false;
  const cancelTimer = clock.after(timeoutMs, () => {
    timedOut = true;
    abort();
  });
  if (parent?.aborted) abort();
  parent?.addEventListener('abort', abort);

  return {
    signal: controller.signal,
    hasTimedOut: () => timedOut,
    release() {
      cancelTimer();
      parent?.removeEventListener('abort', abort);
      abort();
    },
  };
}
