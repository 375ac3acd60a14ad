import { expect, it } from 'vitest';
import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '@/constants/limits';
import { roundTimeLeft } from '@/models/timeLeft';

it.each([
  [0, SECOND_MS, 0],
  [59.6 * SECOND_MS, MINUTE_MS, 0],
  [119 * SECOND_MS, 2 * MINUTE_MS, 0],
  [59.6 * MINUTE_MS, HOUR_MS, 0],
  [119 * MINUTE_MS, 119 * MINUTE_MS, 59 * MINUTE_MS],
  [DAY_MS + MINUTE_MS, DAY_MS + MINUTE_MS, 0],
])(
  'rounds %i ms to %i ms, of which %i ms are extra minutes',
  (durationMs, totalMs, extraMinutesMs) => {
    expect(roundTimeLeft(durationMs)).toEqual({ totalMs, extraMinutesMs });
  },
);
