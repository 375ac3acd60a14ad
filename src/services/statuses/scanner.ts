import { shallow } from 'zustand/vanilla/shallow';
import { shownFolders } from '@/models/accounts';
import type { StatusItem } from '@/models/status';
import { newestFirst, type FolderListing } from '@/models/statusList';
import { errorCodeOf } from '@/ports';
import type { StatusesStore } from '@/stores/statuses';
import { coalesceCalls } from '@/utils/coalesce';
import { createTimeSlicer } from '@/utils/slices';
import { createScanEntry, refreshScanEntry, type ScanEntry } from './scanEntry';
import type { StatusDependencies } from './types';

// Fewer files than this are read before a progress bar could be seen.
const PROGRESS_STEP = 20;

interface FolderScan {
  entriesByUri: Map<string, ScanEntry>;
  /** Includes children that are not statuses, such as `.nomedia`. */
  childCount: number;
}

export type Scanner = ReturnType<typeof createScanner>;

export function createScanner({ ports, settings }: StatusDependencies, store: StatusesStore) {
  const scansByFolderUri = new Map<string, FolderScan>();

  const getGrantedUris = () => settings.store.getState().folders.map(({ uri }) => uri);
  const isGranted = (folderUri: string) => getGrantedUris().includes(folderUri);
  const getListing = (folderUri: string) => store.getState().listings[folderUri];

  function publishListing(folderUri: string, { access, items }: FolderListing) {
    const previous = getListing(folderUri);
    const listing = {
      access,
      items: previous && shallow(previous.items, items) ? previous.items : items,
    };
    if (shallow(previous, listing)) return;
    store.setState(({ listings }) => ({ listings: { ...listings, [folderUri]: listing } }));
  }

  async function refreshEntries(entries: ScanEntry[], yieldIfDue: () => Promise<void>) {
    const showsProgress = entries.filter(({ readAt }) => readAt === 0).length > PROGRESS_STEP;
    for (const [index, entry] of entries.entries()) {
      if (showsProgress && index % PROGRESS_STEP === 0) {
        store.setState({ scanning: { done: index, total: entries.length } });
      }
      await refreshScanEntry(entry, ports);
      await yieldIfDue();
    }
    if (showsProgress) store.setState({ scanning: null });
  }

  async function scanFolder(folderUri: string): Promise<FolderListing> {
    const yieldIfDue = createTimeSlicer(ports.shell);
    let uris: string[];
    try {
      uris = await ports.statusFolders.list(folderUri);
    } catch (error) {
      return errorCodeOf(error) === 'grant-lost'
        ? { access: 'lost', items: [] }
        : { access: 'failed', items: getListing(folderUri)?.items ?? [] };
    }

    const cached = scansByFolderUri.get(folderUri)?.entriesByUri;
    const entries = uris.flatMap(
      (uri) => cached?.get(uri) ?? createScanEntry(uri, folderUri) ?? [],
    );
    const staleEntries = entries.filter((entry) => entry.needsRead);
    await yieldIfDue();
    await refreshEntries(staleEntries, yieldIfDue);
    scansByFolderUri.set(folderUri, {
      entriesByUri: new Map(entries.map((entry) => [entry.file.uri, entry])),
      childCount: uris.length,
    });
    return { access: 'open', items: entries.flatMap(({ item }) => item ?? []).sort(newestFirst) };
  }

  function dropForgottenFolders() {
    for (const folderUri of Object.keys(store.getState().listings)) {
      if (isGranted(folderUri)) continue;
      scansByFolderUri.delete(folderUri);
      store.setState(({ listings: { [folderUri]: _forgotten, ...listings } }) => ({ listings }));
    }
  }

  /** Undefined unless the folder's last scan succeeded. */
  const getCurrentScan = (folderUri: string) =>
    getListing(folderUri)?.access === 'open' ? scansByFolderUri.get(folderUri) : undefined;

  const getEntries = () =>
    getGrantedUris().flatMap((uri) => [...(getCurrentScan(uri)?.entriesByUri.values() ?? [])]);

  const findEntries = (items: readonly StatusItem[]) =>
    items.flatMap((item) => scansByFolderUri.get(item.folderUri)?.entriesByUri.get(item.uri) ?? []);

  return {
    /** Lists every granted folder, the visible ones first. Never rejects. */
    scan: coalesceCalls(async () => {
      const visibleUris = shownFolders(settings.store.getState()).map(({ uri }) => uri);
      for (const folderUri of new Set([...visibleUris, ...getGrantedUris()])) {
        if (isGranted(folderUri)) publishListing(folderUri, await scanFolder(folderUri));
      }
      dropForgottenFolders();
    }),

    isGranted,
    getEntries,

    /**
     * Whether a status that the last scan did not list has really expired. A listing without even
     * `.nomedia` does not count, because Android returns no children when its query fails.
     */
    isScanComplete(): boolean {
      const scans = getGrantedUris().map(getCurrentScan);
      return scans.length > 0 && scans.every((scan) => scan !== undefined && scan.childCount > 0);
    },

    /** Makes the next scan read the size of each of `items`, or of every file by default. */
    invalidateEntries(items?: readonly StatusItem[]) {
      const entries = items ? findEntries(items) : getEntries();
      for (const entry of entries) entry.needsRead = true;
    },

    /** Restarts the watch period of each of `items`. */
    markSaved(items: readonly StatusItem[]) {
      for (const entry of findEntries(items)) {
        entry.savedAt = ports.clock.now();
        entry.needsRead = true;
      }
    },
  };
}
