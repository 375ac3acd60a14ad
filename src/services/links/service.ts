import { SOURCES } from '@/constants/sources';
import { actionsOf } from '@/models/downloadJob';
import type { DownloadOffer } from '@/models/link';
import { findLink, MAX_TEXT_LENGTH } from '@/models/linkText';
import type { Ports, Unsubscribe } from '@/ports';
import { createLinkState } from '@/stores/link';
import { newId } from '@/utils/id';
import type { ConnectionService } from '../connection';
import type { DownloadService } from '../downloads/types';
import type { HistoryService } from '../history/types';
import { createChecker } from './checker';
import type { ProbeLink } from './probe';

interface Deps {
  ports: Pick<Ports, 'clock' | 'linkProvider' | 'sharing' | 'shell'>;
  connection: Pick<ConnectionService, 'store'>;
  history: Pick<HistoryService, 'record'>;
  downloads: Pick<DownloadService, 'store' | 'enqueue' | 'replaceLink'>;
  probe: ProbeLink;
}

export type LinkService = ReturnType<typeof createLinkService>;

export function createLinkService({ ports, connection, history, downloads, probe }: Deps) {
  const store = createLinkState();
  const checkText = createChecker({ ports, probe });
  let pending: AbortController | undefined;

  function edit(text: string) {
    pending?.abort();
    // One character over the limit is enough to be refused, and more would stall the field.
    store.setState({ text: text.slice(0, MAX_TEXT_LENGTH + 1), checking: false, result: null });
  }

  /** The field has room for a link, but not for the message around it. */
  const fill = (text: string) => edit(findLink(text) ?? text);

  /** Checks `text` without changing `store`, and records a provider's refusal in the history. */
  async function checkLinkText(text: string, signal?: AbortSignal) {
    const result = await checkText(text, signal);
    if (!result.available && result.kind !== 'invalid' && !signal?.aborted) {
      const source = result.kind;
      const displayName = SOURCES[source].name;
      await history.record({
        jobId: newId(),
        displayName,
        source,
        result: 'unavailable',
        reason: result.reason,
      });
    }
    return result;
  }

  function findExpiredJob({ file }: DownloadOffer) {
    // A name alone, such as `video.mp4`, does not identify a file.
    if (file.size === null) return undefined;
    return Object.values(downloads.store.getState().jobs).find(
      (job) =>
        job.fileName === file.fileName &&
        job.totalBytes === file.size &&
        actionsOf(job).includes('replace-link'),
    );
  }

  return {
    store,
    edit,
    checkLinkText,

    start: (): Unsubscribe =>
      ports.sharing.subscribeToText((text) => {
        fill(text);
        store.setState(({ sharedInCount }) => ({ sharedInCount: sharedInCount + 1 }));
      }),

    /** False when the clipboard holds no text. */
    async paste(): Promise<boolean> {
      const text = (await ports.shell.readClipboard().catch(() => '')).trim();
      if (text) fill(text);
      return text !== '';
    },

    async check(): Promise<void> {
      const { text, checking } = store.getState();
      if (checking || !connection.store.getState().online) return;

      pending = new AbortController();
      const { signal } = pending;
      store.setState({ checking: true, result: null });
      const result = await checkLinkText(text, signal);
      if (!signal.aborted) store.setState({ checking: false, result });
    },

    /** Enqueues the checked link, or resumes the job of the same file if that job's link expired. */
    async download(): Promise<void> {
      const { result } = store.getState();
      if (!result?.available || !connection.store.getState().online) return;

      edit('');
      const expiredJob = findExpiredJob(result.offer);
      if (expiredJob && (await downloads.replaceLink(expiredJob.id, result.offer)) === 'replaced')
        return;
      downloads.enqueue(result.offer);
    },
  };
}
