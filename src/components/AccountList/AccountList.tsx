import { useTranslation } from 'react-i18next';
import { ActionRow } from '@/components/Row';
import { Section } from '@/components/Section';
import { EDITIONS } from '@/constants/sources';
import { useAccountActions, useAccounts, useFolderActions } from '@/hooks/statuses';
import type { Edition } from '@/models/settings';

export function AccountList({ edition }: { edition: Edition }) {
  const { t } = useTranslation();
  const { chooseFolder } = useFolderActions();
  const { openMenu } = useAccountActions();
  const accounts = useAccounts(edition);
  const app = EDITIONS[edition].name;

  return (
    <Section title={app}>
      {accounts.map((account) => (
        <ActionRow
          key={account.uri}
          icon={account.access === 'lost' ? 'alert-circle-outline' : 'person-outline'}
          destructive={account.access === 'lost'}
          title={account.name}
          detail={account.detail}
          onPress={() => openMenu(account)}
        />
      ))}
      <ActionRow
        icon="add"
        title={t('accounts.add', { app })}
        chevron={false}
        onPress={() => chooseFolder(edition)}
      />
    </Section>
  );
}
