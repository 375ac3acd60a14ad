import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/EmptyState';
import { FolderHelpLink } from '@/components/FolderHelpLink';
import { EDITIONS } from '@/constants/sources';
import { useChangeSettings, useSetting } from '@/hooks/settings';
import { useShareActions } from '@/hooks/sharing';
import { useAccounts, useFolderActions, useStatuses } from '@/hooks/statuses';
import type { MediaKind } from '@/models/media';
import { Scanning } from './Scanning';

/** Says why a grid has nothing to show, and what to do about it. */
export function StatusesEmpty({ kind }: { kind: MediaKind }) {
  const { t } = useTranslation();
  const { chooseFolder } = useFolderActions();
  const { openEdition } = useShareActions();
  const changeSettings = useChangeSettings();
  const edition = useSetting('edition');
  const accounts = useAccounts(edition).filter(({ shown }) => shown);
  const statuses = useStatuses();
  const app = EDITIONS[edition].name;

  if (accounts.length === 0) {
    return (
      <EmptyState
        drawing="folder"
        text={t('statuses.empty.noFolder', { app })}
        action={{ label: t('accounts.chooseFolder'), onPress: chooseFolder }}
      >
        <FolderHelpLink />
      </EmptyState>
    );
  }
  if (accounts.some(({ access }) => access === undefined)) return <Scanning />;
  if (statuses.some((status) => status.kind === kind)) {
    const showAll = () => changeSettings({ hideSaved: false });
    return (
      <EmptyState
        drawing="allSaved"
        text={t('statuses.empty.hidden')}
        action={{ label: t('statuses.empty.showAll'), onPress: showAll }}
      />
    );
  }
  if (accounts.every(({ access }) => access !== 'open')) {
    return <EmptyState drawing="folder" text={t('statuses.empty.unreachable')} />;
  }
  return (
    <EmptyState
      drawing="statuses"
      text={t(`statuses.empty.${statuses.length === 0 ? 'all' : kind}`)}
      action={{ label: t('statuses.openApp', { app }), onPress: () => openEdition(edition) }}
    />
  );
}
