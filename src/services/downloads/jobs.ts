import pLimit from 'p-limit';
import { createDatabase } from '@/database';
import { downloadJobSchema, type DownloadJob } from '@/models/downloadJob';
import { nextJob, type JobEvent } from '@/models/downloadMachine';
import type { Ports } from '@/ports';
import { createDownloadsState } from '@/stores/downloads';

export type Jobs = ReturnType<typeof createJobs>;

/**
 * The jobs, in the store and in the records. A change shows at once; one that cannot be stored
 * goes out with the next write, so that a full store never stops a Pause or a Cancel.
 */
export function createJobs(
  ports: Pick<Ports, 'keyValue' | 'shell' | 'clock'>,
  onNewState: (job: DownloadJob) => void,
) {
  const store = createDownloadsState();
  const records = createDatabase(ports).collection({
    name: 'jobs',
    schema: downloadJobSchema,
    perPage: 8,
  });
  const inTurn = pLimit(1);
  const unstored = new Set<string>();
  let loading: Promise<void> | undefined;

  const find = (id: string) => store.getState().jobs[id];

  /** Oldest first. */
  function all(): DownloadJob[] {
    return store
      .getState()
      .order.flatMap((id) => find(id) ?? [])
      .reverse();
  }

  function show(jobs: DownloadJob[]): void {
    store.setState({
      jobs: Object.fromEntries(jobs.map((job) => [job.id, job])),
      order: jobs.map((job) => job.id).reverse(),
    });
  }

  function write(ids: readonly string[]): Promise<void> {
    for (const id of ids) unstored.add(id);
    return inTurn(async () => {
      const due = [...unstored];
      unstored.clear();
      try {
        const put = due.flatMap((id) => find(id) ?? []);
        await records.write({ put, remove: due.filter((id) => !find(id)) });
      } catch (error) {
        for (const id of due) unstored.add(id);
        throw error;
      }
    });
  }

  /** Writes these jobs and any change still waiting, and tells whether it could. */
  const persist = (ids: readonly string[] = []) =>
    write(ids).then(
      () => true,
      () => false,
    );

  const storedOnly = async () => (await records.load()).filter((job) => !find(job.id));

  return {
    store,
    find,
    all,
    persist,
    load: () => (loading ??= storedOnly().then((earlier) => show([...earlier, ...all()]))),

    add(job: DownloadJob): void {
      show([...all(), job]);
      void persist([job.id]);
      onNewState(job);
    },

    dispatch(id: string, event: JobEvent): void {
      const before = find(id);
      const job = before && nextJob(before, event, ports.clock.now());
      if (!job || job === before) return;
      store.setState(({ jobs }) => ({ jobs: { ...jobs, [id]: job } }));
      if (event.type !== 'progress') void persist([id]);
      if (job.state !== before.state) onNewState(job);
    },

    /** Takes in any job whose page could not be read at the start, and text that was set aside. */
    async erase(shouldGo: (job: DownloadJob) => boolean): Promise<void> {
      const going = [...(await storedOnly()), ...all()].filter(shouldGo);
      if (going.length > 0) show(all().filter((job) => !shouldGo(job)));
      await write(going.map((job) => job.id));
      await records.purgeSetAside();
    },
  };
}
