import { setImmediate as nextTurn } from 'node:timers/promises';
import type { ClockPort } from '@/ports';

export interface ManualClock extends ClockPort {
  /** Fires the timers that fall due, in order, letting promises settle after each. */
  advance(ms: number): Promise<void>;
  /** Moves the time without firing anything, as when Android stops timers in the background. */
  jump(ms: number): void;
  /** How long each waiting timer has left, soonest first. */
  pending(): number[];
}

export function createManualClock(start = Date.now()): ManualClock {
  const timers = new Set<{ at: number; run: () => void }>();
  const inOrder = () => [...timers].sort((a, b) => a.at - b.at);
  let now = start;

  return {
    now: () => now,
    after(ms, run) {
      const timer = { at: now + ms, run };
      timers.add(timer);
      return () => void timers.delete(timer);
    },
    async advance(ms) {
      const end = now + ms;
      for (let [next] = inOrder(); next && next.at <= end; [next] = inOrder()) {
        timers.delete(next);
        now = Math.max(now, next.at);
        next.run();
        await nextTurn();
      }
      now = Math.max(now, end);
    },
    jump: (ms) => void (now += ms),
    pending: () => inOrder().map(({ at }) => at - now),
  };
}
