import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/EmptyState';
import { IconButton } from '@/components/IconButton';
import { JobList } from '@/components/JobList';
import { Page, Screen, TopBar } from '@/components/Screen';
import { useClearFinished, useHasClosedJobs, useJobIds } from '@/hooks/downloads';
import type { ScreenProps } from '@/models/routes';

export function DownloadsScreen({ navigation }: ScreenProps<'Downloads'>) {
  const { t } = useTranslation();
  const ids = useJobIds();
  const hasClosedJobs = useHasClosedJobs();
  const clearFinished = useClearFinished();

  return (
    <Screen>
      <TopBar back title={t('downloads.title')}>
        {hasClosedJobs && (
          <IconButton
            icon="checkmark-done-outline"
            label={t('downloads.clearFinished')}
            onPress={clearFinished}
          />
        )}
      </TopBar>
      {ids.length > 0 ? (
        <JobList ids={ids} />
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
