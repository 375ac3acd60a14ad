import { NETWORK_FAILURES } from '@/models/downloadMachine';
import { PortError } from '@/ports';
import type { DownloadContext } from '../context';
import { toDownloadError } from '../failure';
import { createRemote } from '../remote';
import { measure, tidy } from '../upkeep';
import { fetchFile } from './fetchFile';
import { saveFile } from './saveFile';
import type { Run } from './types';

/** Runs job `id` until it is saved, an attempt fails or `signal` aborts. Never rejects. */
export async function runJob(context: DownloadContext, id: string, signal: AbortSignal) {
  const { ports, jobs, connection, space } = context;
  const run = createRun(context, id, signal);
  // A failure in the background may be reported only after the app returns to the foreground.
  let wasInBackground = !ports.shell.isForeground();
  const unsubscribe = ports.shell.subscribeToForeground((foreground) => {
    wasInBackground ||= !foreground;
  });

  try {
    await measure(context, id);
    if (!run.job().fetched) {
      run.report({ type: 'fetched', size: await fetchFile(run) });
      await jobs.persist();
    }
    await saveFile(run);
  } catch (thrown) {
    const { failure: error, retryAfterMs } = toDownloadError(thrown);
    await measure(context, id);
    // A socket can fail before the offline event. Refreshing first pauses the job instead.
    if (NETWORK_FAILURES.includes(error)) await connection.refresh();
    run.report({ type: 'setback', error, retryAfterMs, excused: wasInBackground });
  }
  unsubscribe();
  await tidy(context, id);
  space.release(id);
}

function createRun(context: DownloadContext, id: string, signal: AbortSignal): Run {
  return {
    ...context,
    id,
    signal,
    remote: createRemote(context, signal),
    report: (event) => context.jobs.dispatch(id, event),
    job() {
      const job = context.jobs.find(id);
      if (job?.state !== 'running') throw new PortError('aborted');
      return job;
    },
  };
}
