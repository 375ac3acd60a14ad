import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { useApp } from '@/hooks/app';
import { useSetting } from '@/hooks/settings';
import { foldersOf, shownFolders } from '@/models/accounts';
import type { Edition, GrantedFolder } from '@/models/settings';
import type { FolderListing } from '@/models/statusList';

export interface Account extends GrantedFolder {
  name: string;
  /** Undefined until the folder has been scanned. */
  access: FolderListing['access'] | undefined;
  /** How many statuses it holds, or that it is out of reach. */
  detail: string | undefined;
  shown: boolean;
}

export function useShownFolders(): GrantedFolder[] {
  return useStore(useApp().settings.store, useShallow(shownFolders));
}

export function useAccounts(edition: Edition): Account[] {
  const { t } = useTranslation();
  const listings = useStore(useApp().statuses.store, (state) => state.listings);
  const shown = useShownFolders();

  const describe = ({ access, items }: FolderListing) =>
    access === 'lost' ? t('accounts.lost') : t('accounts.statuses', { count: items.length });

  return foldersOf(useSetting('folders'), edition).map((folder, index) => {
    const listing = listings[folder.uri];
    return {
      ...folder,
      name: folder.label ?? t('accounts.numbered', { number: index + 1 }),
      access: listing?.access,
      detail: listing && describe(listing),
      shown: shown.includes(folder),
    };
  });
}
