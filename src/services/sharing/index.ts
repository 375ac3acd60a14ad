import { HOUR_MS, MIB } from '@/constants/limits';
import { EDITIONS } from '@/constants/sources';
import type { MediaFile } from '@/models/media';
import { EDITION_IDS, type Edition } from '@/models/settings';
import {
  commonMimeOf,
  MAX_SHARED_FILES,
  type ShareOutcome,
  type ShareProblem,
} from '@/models/sharing';
import { errorCodeOf, type OutgoingFiles, type Ports, type PrivatePath } from '@/ports';
import { newId } from '@/utils/id';

const OUTBOX: PrivatePath = ['cache', 'outgoing'];
// A receiver reads late, perhaps after Android has ended this app and started it again.
const KEEP_COPIES_MS = HOUR_MS;

// Less than this is copied before a progress bar could be read.
const SLOW_COPY_BYTES = 4 * MIB;

const failed = (problem: ShareProblem): ShareOutcome => ({ result: 'failed', problem });

type OnProgress = (copied: number, total: number) => void;

interface Dependencies {
  ports: Pick<Ports, 'apps' | 'clock' | 'files' | 'sharing'>;
}

export type SharingService = ReturnType<typeof createSharingService>;

export function createSharingService({ ports }: Dependencies) {
  // A copy that cannot be removed now goes with a later sweep.
  const discard = (batch: PrivatePath) => ports.files.remove(batch).catch(() => {});

  async function sweep(): Promise<void> {
    for (const name of await ports.files.list(OUTBOX).catch(() => [])) {
      const inUse = Math.abs(ports.clock.now() - parseInt(name, 10)) < KEEP_COPIES_MS;
      if (!inUse) await discard([...OUTBOX, name]);
    }
  }

  /** Leaves out files that are gone. A folder for each lets namesakes keep their names. */
  async function copyOut(files: readonly MediaFile[], batch: PrivatePath, onProgress?: OnProgress) {
    const copies: (MediaFile & { path: PrivatePath })[] = [];
    for (const [index, file] of files.entries()) {
      const path: PrivatePath = [...batch, String(index), file.name];
      onProgress?.(index, files.length);
      try {
        await ports.files.copyIn(file.uri, path);
        copies.push({ ...file, path });
      } catch (error) {
        if (!['not-found', 'grant-lost'].includes(errorCodeOf(error))) throw error;
      }
    }
    onProgress?.(files.length, files.length);
    return copies;
  }

  async function deliver(
    files: readonly MediaFile[],
    onProgress: OnProgress | undefined,
    send: (outgoing: OutgoingFiles) => Promise<void>,
  ): Promise<ShareOutcome> {
    if (files.length > MAX_SHARED_FILES) return failed('too-many');
    await sweep();

    const batch: PrivatePath = [...OUTBOX, `${ports.clock.now()}-${newId()}`];
    try {
      const bytes = files.reduce((sum, file) => sum + file.size, 0);
      if (bytes > (await ports.files.freeBytes())) return failed('no-space');

      const copies = await copyOut(files, batch, bytes > SLOW_COPY_BYTES ? onProgress : undefined);
      if (copies.length === 0) return failed('gone');
      await send({ paths: copies.map(({ path }) => path), mime: commonMimeOf(copies) });
      return { result: 'sent', missing: files.length - copies.length };
    } catch (error) {
      await discard(batch);
      return failed(errorCodeOf(error) === 'no-space' ? 'no-space' : 'unknown');
    }
  }

  const isInstalled = (edition: Edition) =>
    ports.apps.isInstalled(EDITIONS[edition].packageName).catch(() => false);

  return {
    /** Removes the copies of earlier shares, once no receiver can still want them. */
    sweep,

    share: (files: readonly MediaFile[], onProgress?: OnProgress) =>
      deliver(files, onProgress, (outgoing) => ports.sharing.send(outgoing)),

    /** Opens the share sheet instead when the edition is not installed. */
    repost: (files: readonly MediaFile[], edition: Edition, onProgress?: OnProgress) =>
      deliver(files, onProgress, async (outgoing) =>
        (await isInstalled(edition))
          ? ports.sharing.sendTo(EDITIONS[edition].packageName, outgoing)
          : ports.sharing.send(outgoing),
      ),

    async installedEditions(): Promise<Edition[]> {
      const installed = await Promise.all(EDITION_IDS.map(isInstalled));
      return EDITION_IDS.filter((_, index) => installed[index]);
    },

    /** False when the edition is not installed. */
    openEdition: (edition: Edition): Promise<boolean> =>
      ports.apps.open(EDITIONS[edition].packageName).then(
        () => true,
        () => false,
      ),
  };
}
