import { useTranslation } from 'react-i18next';
import type { LinkCheck } from '@/models/link';

/** Says why a checked link cannot be downloaded. */
export function useRefusalText() {
  const { t } = useTranslation();

  return (check: LinkCheck & { available: false }): string => {
    if (check.kind !== 'invalid') return t(`link.refusal.${check.reason}`, { note: check.note });
    if (check.mime) return t('link.typeNotSupported', { type: check.mime });
    if (check.reason === 'connection-lost') return t('link.unreachable');
    return t(`link.problem.${check.reason}`);
  };
}
