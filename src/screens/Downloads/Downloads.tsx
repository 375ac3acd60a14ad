import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/EmptyState';
import { JobList } from '@/components/JobList';
import { Page, Screen, TopBar } from '@/components/Screen';
import { useHasJobs } from '@/hooks/downloads';
import type { ScreenProps } from '@/models/routes';

export function DownloadsScreen({ navigation }: ScreenProps<'Downloads'>) {
  const { t } = useTranslation();
  const hasJobs = useHasJobs();

  return (
    <Screen>
      <TopBar back title={t('downloads.title')} />
      {hasJobs ? (
        <JobList />
      ) : (
        <Page>
          <EmptyState
            drawing="downloads"
            text={t('downloads.empty')}
            action={{
              label: t('downloads.addLink'),
              onPress: () => navigation.popTo('Tabs', { screen: 'Link' }),
            }}
          />
        </Page>
      )}
    </Screen>
  );
}
