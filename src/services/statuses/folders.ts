import {
  accountLabelOf,
  foldersOf,
  withActiveFolder,
  withGrant,
  type Accounts,
} from '@/models/accounts';
import type { Edition, GrantedFolder } from '@/models/settings';
import {
  accountsPath,
  editionOf,
  hintAtFolder,
  hintAtPath,
  holdsStatuses,
  isNamedStatuses,
  nameOf,
  statusesPath,
  type FolderProblem,
  type GrantOutcome,
} from '@/models/statusFolder';
import type { StatusDependencies } from './types';

/** Apart from a grant, each change takes effect at once and rejects if it was not also stored. */
export function createFolders({ ports, settings }: StatusDependencies, onChange: () => void) {
  const granted = () => settings.store.getState().folders;

  function update(change: Partial<Accounts>): Promise<void> {
    const stored = settings.update(withActiveFolder(settings.store.getState(), change));
    onChange();
    return stored;
  }

  async function problemWith(folderUri: string): Promise<FolderProblem | null> {
    // The name comes first, so that a folder picked by mistake is never read.
    if (!isNamedStatuses(folderUri)) return 'wrong-name';
    return ports.statusFolders.list(folderUri).then(
      (children) => (holdsStatuses(children) ? null : 'no-media'),
      () => 'unreadable',
    );
  }

  async function requestGrant(
    hintUri: string,
    chosenEdition: Edition,
    replacedUri?: string,
  ): Promise<GrantOutcome> {
    let uri: string | null;
    try {
      uri = await ports.statusFolders.pick(hintUri);
    } catch {
      return { result: 'no-picker' };
    }
    if (uri === null) return { result: 'cancelled' };

    const problem = await problemWith(uri);
    if (problem) return { result: 'refused', problem, folderName: nameOf(uri) };

    // Retries a failed read, or the new list would overwrite the accounts that are stored.
    await settings.load();
    const picked = { uri, edition: editionOf(uri) ?? chosenEdition };
    const { folders, folder } = withGrant(granted(), picked, replacedUri);
    return update({ folders, edition: folder.edition, statusFolderUri: uri }).then(
      () => ({ result: 'granted', folder, remembered: true }),
      () => ({ result: 'granted', folder, remembered: false }),
    );
  }

  return {
    /** Adds a folder and selects it. An edition named in its path overrides `edition`. */
    grant(edition: Edition): Promise<GrantOutcome> {
      const isFirst = foldersOf(granted(), edition).length === 0;
      return requestGrant(
        hintAtPath(isFirst ? statusesPath(edition) : accountsPath(edition)),
        edition,
      );
    },

    regrant: ({ uri, edition }: GrantedFolder) => requestGrant(hintAtFolder(uri), edition, uri),

    switchEdition: (edition: Edition) => update({ edition }),

    showAccount: ({ uri, edition }: GrantedFolder) =>
      update({ edition, statusFolderUri: uri, allAccounts: false }),

    showAllAccounts: () => update({ allAccounts: true }),

    nameAccount: ({ uri }: GrantedFolder, typed: string) =>
      settings.update({
        folders: granted().map((folder) =>
          folder.uri === uri ? { ...folder, label: accountLabelOf(typed) } : folder,
        ),
      }),

    forget: ({ uri }: GrantedFolder) =>
      update({ folders: granted().filter((folder) => folder.uri !== uri) }),
  };
}
