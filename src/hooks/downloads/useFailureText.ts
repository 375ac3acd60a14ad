import { useTranslation } from 'react-i18next';
import type { DownloadFailure } from '@/models/downloadJob';
import { NETWORK_FAILURES } from '@/models/downloadMachine';
import { isLinkProblem, type ProviderRefusal } from '@/models/link';

/** Returns a function that gives the message for a failed download or a provider's refusal. */
export function useFailureText() {
  const { t } = useTranslation();

  return (reason: DownloadFailure | ProviderRefusal): string => {
    if (reason === 'provider-silent') return t('link.refusal.provider-silent');
    // The provider's own message can contain the URL, so it is not stored.
    if (reason === 'no-provider' || reason === 'provider-refused') {
      return t('link.refusal.no-provider');
    }
    // The link passed its check, so an unresolved host is a network failure, not a typing error.
    if (NETWORK_FAILURES.includes(reason)) return t('link.problem.connection-lost');
    return isLinkProblem(reason) ? t(`link.problem.${reason}`) : t(`downloads.failure.${reason}`);
  };
}
