import { randomInt } from 'node:crypto';
import fs from 'node:fs';
import { SECOND_MS } from '@/constants/limits';
import { EDITIONS } from '@/constants/sources';
import type { MediaKind } from '@/models/media';
import type { Edition } from '@/models/settings';
import { statusFolderOf, type NodePhone } from '../phone';
import { parseDocumentUri } from '../phone/uris';
import type { SampleLink } from '../sampleServer';
import { fillStatuses, postStatus, samplesOf } from '../seed';

// Old enough that autosave does not take it for a file still being written.
const JUST_POSTED_MS = 10 * SECOND_MS;
// No photo fits, but settings can still be stored.
const FULL_DISK_BYTES = 1024;
const FIRST_ACCOUNT_ID = 1002;

export type PanelCalls = ReturnType<typeof createPanelCalls>;
export type PanelState = Awaited<ReturnType<PanelCalls['state']>>;

export function createPanelCalls({ ports, controls }: NodePhone, sampleLinks: SampleLink[]) {
  let diskFull = false;
  return {
    state: async () => ({
      connection: controls.connection(),
      diskFull,
      installed: {
        standard: await ports.apps.isInstalled(EDITIONS.standard.packageName),
        business: await ports.apps.isInstalled(EDITIONS.business.packageName),
      },
      seen: controls.seen,
      sampleLinks,
    }),
    setConnection: controls.setConnection,
    setForeground: controls.setForeground,
    shareText: controls.shareText,
    setInstalled: (edition: Edition, installed: boolean) =>
      controls.setInstalled(EDITIONS[edition].packageName, installed),
    setDiskFull(full: boolean) {
      diskFull = full;
      controls.setFreeBytes(full ? FULL_DISK_BYTES : null);
    },
    /** The folder in use, or every folder when there is none. */
    revoke: (folderUri: string | null) =>
      controls.revoke(parseDocumentUri(folderUri ?? '').tree ?? undefined),
    addStatus(kind: MediaKind, edition: Edition, folderUri: string | null) {
      const folder = parseDocumentUri(folderUri ?? '').tree ?? statusFolderOf(edition);
      const samples = samplesOf(kind);
      postStatus(controls.pathOf(folder), samples[randomInt(samples.length)]!, JUST_POSTED_MS);
    },
    /** Gives the path of the new account's Statuses folder. */
    addAccount(edition: Edition): string {
      for (let id = FIRST_ACCOUNT_ID; ; id++) {
        const folder = statusFolderOf(edition, String(id));
        if (fs.existsSync(controls.pathOf(folder))) continue;
        fillStatuses(controls.pathOf(folder), 2);
        return folder;
      }
    },
  };
}
