import { shallow } from 'zustand/vanilla/shallow';
import { shownFolders } from '@/models/accounts';
import type { StatusItem } from '@/models/status';
import { newestFirst, type FolderListing } from '@/models/statusList';
import { errorCodeOf } from '@/ports';
import type { StatusesStore } from '@/stores/statuses';
import { createBreather } from '@/utils/slices';
import { coalesce } from './coalesce';
import { firstSighting, needsReading, read, WATCH_MS, type Sighting } from './sighting';
import type { StatusDependencies } from './types';

// Fewer files than this are read before a progress bar could be seen.
const PROGRESS_STEP = 20;

export type Scanner = ReturnType<typeof createScanner>;

export function createScanner({ ports, settings }: StatusDependencies, store: StatusesStore) {
  const sightingsByFolder = new Map<string, Map<string, Sighting>>();

  const grantedUris = () => settings.store.getState().folders.map(({ uri }) => uri);
  const listingOf = (folderUri: string) => store.getState().listings[folderUri];

  function publish(folderUri: string, { access, items }: FolderListing) {
    const before = listingOf(folderUri);
    const listing = {
      access,
      items: before && shallow(before.items, items) ? before.items : items,
    };
    if (shallow(before, listing)) return;
    store.setState(({ listings }) => ({ listings: { ...listings, [folderUri]: listing } }));
  }

  async function readAll(sightings: Sighting[]) {
    const breathe = createBreather(ports.shell);
    const showsProgress = sightings.filter(({ readAt }) => readAt === 0).length > PROGRESS_STEP;
    for (const [done, sighting] of sightings.entries()) {
      if (showsProgress && done % PROGRESS_STEP === 0) {
        store.setState({ scanning: { done, total: sightings.length } });
      }
      await read(sighting, ports);
      await breathe();
    }
    if (showsProgress) store.setState({ scanning: null });
  }

  async function scanFolder(folderUri: string): Promise<FolderListing> {
    let uris: string[];
    try {
      uris = await ports.statusFolders.list(folderUri);
    } catch (error) {
      return errorCodeOf(error) === 'grant-lost'
        ? { access: 'lost', items: [] }
        : { access: 'failed', items: listingOf(folderUri)?.items ?? [] };
    }

    const known = sightingsByFolder.get(folderUri);
    const sightings = uris.flatMap((uri) => known?.get(uri) ?? firstSighting(uri, folderUri) ?? []);
    await readAll(sightings.filter(needsReading));
    sightingsByFolder.set(folderUri, new Map(sightings.map((seen) => [seen.file.uri, seen])));
    return { access: 'open', items: sightings.flatMap(({ item }) => item ?? []).sort(newestFirst) };
  }

  function dropForgottenFolders() {
    for (const folderUri of Object.keys(store.getState().listings)) {
      if (grantedUris().includes(folderUri)) continue;
      sightingsByFolder.delete(folderUri);
      store.setState(({ listings: { [folderUri]: _forgotten, ...listings } }) => ({ listings }));
    }
  }

  return {
    /** Lists every granted folder, those on show first. Never rejects. */
    scan: coalesce(async () => {
      const shownUris = shownFolders(settings.store.getState()).map(({ uri }) => uri);
      for (const folderUri of new Set([...shownUris, ...grantedUris()])) {
        if (grantedUris().includes(folderUri)) publish(folderUri, await scanFolder(folderUri));
      }
      dropForgottenFolders();
    }),

    /** What the last scan saw. It is `complete` when nothing was out of its reach. */
    survey(): { sightings: Sighting[]; complete: boolean } {
      const granted = grantedUris();
      const open = granted.filter((uri) => listingOf(uri)?.access === 'open');
      const sightings = open.flatMap((uri) => [...(sightingsByFolder.get(uri)?.values() ?? [])]);
      const allOpen = open.length > 0 && open.length === granted.length;
      return { sightings, complete: allOpen && sightings.every(({ item }) => item !== null) };
    },

    /** Has the next scans read these files again, however old they are. */
    watch(items: readonly StatusItem[]) {
      for (const { folderUri, uri } of items) {
        const sighting = sightingsByFolder.get(folderUri)?.get(uri);
        if (sighting) sighting.watchUntil = ports.clock.now() + WATCH_MS;
      }
    },
  };
}
