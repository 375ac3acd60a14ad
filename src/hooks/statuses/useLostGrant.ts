import { useTranslation } from 'react-i18next';
import { EDITIONS } from '@/constants/sources';
import { useSetting } from '@/hooks/settings';
import { useAccounts, type Account } from './useAccounts';

/**
 * Returns the first account that needs a new grant, with its alert title. Autosave reads every
 * account, so with `autosave` on this includes accounts that are not displayed.
 */
export function useLostGrant(): { account: Account; title: string } | null {
  const { t } = useTranslation();
  const edition = useSetting('edition');
  const isAutosaveOn = useSetting('autosave');
  const editionAccounts = useAccounts(edition);
  const otherEditionAccounts = useAccounts(edition === 'standard' ? 'business' : 'standard');

  const lostAccounts = [...editionAccounts, ...otherEditionAccounts].filter(
    ({ access, shown }) => access === 'lost' && (shown || isAutosaveOn),
  );
  const account = lostAccounts.find(({ shown }) => shown) ?? lostAccounts[0];
  if (!account) return null;

  if (account.shown && editionAccounts.length === 1) {
    return { account, title: t('statuses.lost.title') };
  }
  const name = account.edition === edition ? account.name : EDITIONS[account.edition].name;
  return { account, title: t('statuses.lost.titleOf', { name }) };
}
