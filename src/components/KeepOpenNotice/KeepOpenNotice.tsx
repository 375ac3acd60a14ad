import { useTranslation } from 'react-i18next';
import { Notice } from '@/components/Notice';
import { useHasRunningJobs } from '@/hooks/downloads';

export function KeepOpenNotice() {
  const { t } = useTranslation();
  const running = useHasRunningJobs();
  return running && <Notice tone="plain" icon="sunny-outline" text={t('downloads.keepOpen')} />;
}
