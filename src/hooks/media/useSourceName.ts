import { useTranslation } from 'react-i18next';
import { SOURCES } from '@/constants/sources';
import type { Source } from '@/models/media';

export function useSourceName(): (source: Source) => string {
  const { t } = useTranslation();
  return (source) => (source === 'web' ? t('media.web') : SOURCES[source].name);
}
