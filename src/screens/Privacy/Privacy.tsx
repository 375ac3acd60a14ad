import { useTranslation } from 'react-i18next';
import { Label } from '@/components/Label';
import { Row } from '@/components/Row';
import { Page, Screen, TopBar } from '@/components/Screen';
import { Section } from '@/components/Section';

const TOPICS = [
  {
    name: 'read',
    facts: [
      ['read.folders', 'folder-open-outline'],
      ['read.files', 'images-outline'],
      ['read.clipboard', 'clipboard-outline'],
      ['read.phone', 'phone-portrait-outline'],
    ],
  },
  {
    name: 'stored',
    facts: [
      ['stored.media', 'albums-outline'],
      ['stored.records', 'list-outline'],
      ['stored.links', 'link-outline'],
    ],
  },
  {
    name: 'sent',
    facts: [
      ['sent.links', 'globe-outline'],
      ['sent.shares', 'share-social-outline'],
      ['sent.nothingElse', 'lock-closed-outline'],
    ],
  },
] as const;

export function PrivacyScreen() {
  const { t } = useTranslation();
  return (
    <Screen>
      <TopBar back title={t('privacy.title')} />
      <Page>
        <Label tone="inkSoft">{t('privacy.intro')}</Label>
        {TOPICS.map(({ name, facts }) => (
          <Section key={name} title={t(`privacy.${name}.title`)}>
            {facts.map(([fact, icon]) => (
              <Row
                key={fact}
                icon={icon}
                title={t(`privacy.${fact}.title`)}
                detail={t(`privacy.${fact}.detail`)}
              />
            ))}
          </Section>
        ))}
      </Page>
    </Screen>
  );
}
