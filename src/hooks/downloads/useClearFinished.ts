import { useTranslation } from 'react-i18next';
import { useApp } from '@/hooks/app';
import { useToast } from '@/hooks/overlay';

export function useClearFinished() {
  const { downloads } = useApp();
  const { t } = useTranslation();
  const toast = useToast();

  return () =>
    downloads.clearFinished().then(
      () => toast.show({ text: t('downloads.cleared') }),
      () => toast.show({ text: t('downloads.clearFailed'), tone: 'bad' }),
    );
}
