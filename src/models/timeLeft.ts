import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '@/constants/limits';

/**
 * Rounds `durationMs` for display. `extraMinutesMs` is the part past the last whole hour, without
 * which 119 minutes would read "1 h". It is 0 under an hour and from a day up.
 */
export function roundTimeLeft(durationMs: number) {
  const unitMs = durationMs < MINUTE_MS ? SECOND_MS : MINUTE_MS;
  const totalMs = Math.max(1, Math.round(durationMs / unitMs)) * unitMs;
  const isShownInHours = totalMs >= HOUR_MS && totalMs < DAY_MS;
  return { totalMs, extraMinutesMs: isShownInHours ? totalMs % HOUR_MS : 0 };
}
