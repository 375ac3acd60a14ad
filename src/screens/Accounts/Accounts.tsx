import { useTranslation } from 'react-i18next';
import { AccountList } from '@/components/AccountList';
import { FolderHelpLink } from '@/components/FolderHelpLink';
import { Label } from '@/components/Label';
import { Page, Screen, TopBar } from '@/components/Screen';
import { EDITION_IDS } from '@/models/settings';

export function AccountsScreen() {
  const { t } = useTranslation();
  return (
    <Screen>
      <TopBar back title={t('accounts.title')} />
      <Page>
        <Label tone="inkSoft">{t('accounts.intro')}</Label>
        {EDITION_IDS.map((edition) => (
          <AccountList key={edition} edition={edition} />
        ))}
        <FolderHelpLink />
      </Page>
    </Screen>
  );
}
