import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/EmptyState';
import { Page, Screen } from '@/components/Screen';

interface TroubleProps {
  during: 'startup' | 'crash';
  onRetry(): void;
}

export function TroubleScreen({ during, onRetry }: TroubleProps) {
  const { t } = useTranslation();
  return (
    <Screen>
      <Page>
        <EmptyState
          drawing="broken"
          title={t(`trouble.${during}`)}
          text={t('trouble.text')}
          action={{ label: t('common.retry'), icon: 'refresh-outline', onPress: onRetry }}
        />
      </Page>
    </Screen>
  );
}
