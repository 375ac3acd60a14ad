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

  /** After the first load, these are the jobs of any page that could only be read later. */
  async function storedOnly(): Promise<DownloadJob[]> {
    return (await records.load()).filter(({ id }) => !find(id) && !unstored.has(id));
  }

  return {
    store,
    find,
    all,
    persist,
    /** Those of the ids that no job has. None, while a page of the records cannot be read. */
    async unknownAmong(ids: readonly string[]): Promise<string[]> {
      const stored = new Set((await storedOnly()).map((job) => job.id));
      return records.isWhole() ? ids.filter((id) => !find(id) && !stored.has(id)) : [];
    },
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

    /** Drops jobs from view and gives their ids. They leave the records with the next write. */
    async forget(shouldGo: (job: DownloadJob) => boolean): Promise<string[]> {
      const ids = [...(await storedOnly()), ...all()].filter(shouldGo).map((job) => job.id);
      if (ids.length > 0) show(all().filter((job) => !shouldGo(job)));
      for (const id of ids) unstored.add(id);
      return ids;
    },

    /** Erases forgotten jobs and text that was set aside, or rejects. */
    purge: () => write([]).then(records.purgeSetAside),
  };
}
