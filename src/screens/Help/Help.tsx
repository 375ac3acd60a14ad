import { useTranslation } from 'react-i18next';
import { HelpTopic } from '@/components/HelpTopic';
import { Page, Screen, TopBar } from '@/components/Screen';
import { GALLERY_FOLDERS } from '@/constants/sources';
import { useSetting } from '@/hooks/settings';
import { statusesPath } from '@/models/statusFolder';

const EXAMPLE_ACCOUNT = '1001';

export function HelpScreen() {
  const { t } = useTranslation();
  const edition = useSetting('edition');
  const topics = [
    { topic: 'hidden', drawing: 'hiddenFolders', paths: [statusesPath(edition)] },
    { topic: 'accounts', drawing: 'accounts', paths: [statusesPath(edition, EXAMPLE_ACCOUNT)] },
    { topic: 'viewFirst', drawing: 'statuses' },
    { topic: 'gallery', drawing: 'library', paths: Object.values(GALLERY_FOLDERS) },
    { topic: 'reinstall', drawing: 'history' },
  ] as const;

  return (
    <Screen>
      <TopBar back title={t('help.title')} />
      <Page>
        {topics.map(({ topic, ...picture }) => (
          <HelpTopic
            key={topic}
            {...picture}
            title={t(`help.${topic}.title`)}
            text={t(`help.${topic}.text`)}
          />
        ))}
      </Page>
    </Screen>
  );
}
