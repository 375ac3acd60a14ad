import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { CurrentJobs } from '@/components/CurrentJobs';
import { LinkForm } from '@/components/LinkForm';
import { NetworkNotice } from '@/components/NetworkNotice';
import { Notice } from '@/components/Notice';
import { Page, Screen, TopBar } from '@/components/Screen';
import { useSharedInCount } from '@/hooks/links';
import { useDockClearance } from '@/hooks/overlay';

export function LinkScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const clearance = useDockClearance();
  const sharedInCount = useSharedInCount();

  return (
    <Screen>
      <TopBar title={t('link.title')}>
        <Button
          compact
          variant="quiet"
          icon="list-outline"
          label={t('link.queue')}
          onPress={() => navigation.navigate('Downloads')}
        />
      </TopBar>
      {/* A new key scrolls back up to the field when a link is shared in. */}
      <Page key={sharedInCount} clearance={clearance}>
        <LinkForm />
        <NetworkNotice />
        <CurrentJobs />
        <Notice tone="plain" icon="hand-left-outline" text={t('common.responsibility')} />
      </Page>
    </Screen>
  );
}
