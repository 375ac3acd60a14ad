import { isActive } from '@/models/downloadJob';
import { holdOf, planQueue } from '@/models/downloadQueue';
import type { Unsubscribe } from '@/ports';
import type { DownloadContext } from './context';
import { meter } from './meter';
import { runJob } from './run';

/** Makes what is really running match the jobs' states. */
export function createRunner(context: DownloadContext) {
  const { ports, jobs, settings, connection } = context;
  const runs = new Map<string, AbortController>();
  let started = false;
  let cancelWake: Unsubscribe | undefined;

  async function launch(id: string): Promise<void> {
    const controller = new AbortController();
    if (runs.size === 0) ports.shell.keepAwake(true);
    runs.set(id, controller);
    jobs.dispatch(id, { type: 'start' });
    const stopMeter = meter(ports.clock, jobs, id);

    await runJob(context, id, controller.signal);

    stopMeter();
    runs.delete(id);
    if (runs.size === 0) ports.shell.keepAwake(false);
    advance();
  }

  function advance(): void {
    if (!started) return;
    for (const [id, run] of runs) if (jobs.find(id)?.state !== 'running') run.abort();

    const { start, wakeInMs } = planQueue(jobs.all(), {
      busy: [...runs.keys()],
      hold: jobs.store.getState().hold,
      foreground: ports.shell.isForeground(),
      now: ports.clock.now(),
    });
    for (const id of start) void launch(id);
    cancelWake?.();
    cancelWake = wakeInMs === null ? undefined : ports.clock.after(wakeInMs, advance);
  }

  /** Not at once, so that a Download and a Cancel in one tick start nothing. */
  const advanceSoon = () => void Promise.resolve().then(advance);

  function applyHold(): void {
    const hold = holdOf(connection.store.getState(), settings.store.getState().wifiOnly);
    jobs.store.setState({ hold });
    for (const job of jobs.all().filter(isActive)) jobs.dispatch(job.id, { type: 'hold', hold });
    advanceSoon();
  }

  return {
    advanceSoon,
    isBusyWith: (id: string) => runs.has(id),
    start(): void {
      started = true;
      connection.store.subscribe(applyHold);
      settings.store.subscribe(applyHold);
      ports.shell.subscribeToForeground(advanceSoon);
      applyHold();
    },
  };
}
