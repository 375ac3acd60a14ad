import type { Edition, GrantedFolder, Settings } from './settings';

export const MAX_ACCOUNT_NAME_LENGTH = 30;

/** The settings that say which folders are granted and which are on show. */
export type Accounts = Pick<Settings, 'edition' | 'statusFolderUri' | 'folders' | 'allAccounts'>;

export const foldersOf = (folders: readonly GrantedFolder[], edition: Edition) =>
  folders.filter((folder) => folder.edition === edition);

/** Never a folder of the other edition. */
export function activeFolder(accounts: Accounts): GrantedFolder | undefined {
  const own = foldersOf(accounts.folders, accounts.edition);
  return own.find((folder) => folder.uri === accounts.statusFolderUri) ?? own[0];
}

export function shownFolders(accounts: Accounts): GrantedFolder[] {
  const active = activeFolder(accounts);
  return foldersOf(accounts.folders, accounts.edition).filter(
    (folder) => accounts.allAccounts || folder === active,
  );
}

/** Completes a change, so that `statusFolderUri` goes on naming the active folder. */
export function withActiveFolder(accounts: Accounts, change: Partial<Accounts>): Partial<Accounts> {
  return { ...change, statusFolderUri: activeFolder({ ...accounts, ...change })?.uri ?? null };
}

/** A folder that has moved takes over the place and name of `replacedUri`, within one edition. */
export function withGrant(
  folders: GrantedFolder[],
  { uri, edition }: Omit<GrantedFolder, 'label'>,
  replacedUri?: string,
): { folders: GrantedFolder[]; folder: GrantedFolder } {
  const known = folders.find((folder) => folder.uri === uri);
  if (known) return { folders, folder: known };

  const replaced = foldersOf(folders, edition).find((folder) => folder.uri === replacedUri);
  const folder = { uri, edition, label: replaced?.label ?? null };
  return {
    folder,
    folders: replaced
      ? folders.map((other) => (other === replaced ? folder : other))
      : [...folders, folder],
  };
}

/** Null for a blank name, which brings the numbered one back. */
export const accountLabelOf = (typed: string) => typed.replace(/\s+/g, ' ').trim() || null;

export const isAccountNameTooLong = (typed: string) =>
  [...(accountLabelOf(typed) ?? '')].length > MAX_ACCOUNT_NAME_LENGTH;
