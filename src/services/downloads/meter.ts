import { SECOND_MS } from '@/constants/limits';
import type { ClockPort, Unsubscribe } from '@/ports';
import type { Jobs } from './jobs';

const SAMPLE_EVERY_MS = SECOND_MS;
const STORE_EVERY_MS = 2 * SECOND_MS;
/** A speed is the average over this many samples, so that the time left does not jump about. */
const EARLIER_SAMPLES = 5;

interface Sample {
  at: number;
  bytes: number;
}

/** Samples a running job, to publish its speed and store its progress. Gives a way to stop. */
export function meter(clock: ClockPort, jobs: Jobs, id: string): Unsubscribe {
  const take = (): Sample => ({ at: clock.now(), bytes: jobs.find(id)?.doneBytes ?? 0 });
  let stored = take();
  let earlier = [stored];
  let cancelTimer = clock.after(SAMPLE_EVERY_MS, sample);

  function publish(speed: number | null): void {
    const speeds = { ...jobs.store.getState().speeds };
    if (speed === null) delete speeds[id];
    else speeds[id] = speed;
    jobs.store.setState({ speeds });
  }

  function sample(): void {
    const latest = take();
    // Starting over makes the earlier samples meaningless.
    if (earlier.some(({ at, bytes }) => bytes > latest.bytes || at >= latest.at)) earlier = [];
    publish(earlier[0] ? speedBetween(earlier[0], latest) : null);
    earlier = [...earlier, latest].slice(-EARLIER_SAMPLES);

    if (latest.at - stored.at >= STORE_EVERY_MS && latest.bytes !== stored.bytes) {
      stored = latest;
      void jobs.persist([id]);
    }
    cancelTimer = clock.after(SAMPLE_EVERY_MS, sample);
  }

  return () => {
    cancelTimer();
    publish(null);
  };
}

function speedBetween(from: Sample, to: Sample): number {
  return Math.round(((to.bytes - from.bytes) * SECOND_MS) / (to.at - from.at));
}
