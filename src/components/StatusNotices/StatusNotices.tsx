import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Notice } from '@/components/Notice';
import { useSetting } from '@/hooks/settings';
import {
  useAccounts,
  useAutosaveProblem,
  useAutosaveSummary,
  useFolderActions,
  useLostGrant,
} from '@/hooks/statuses';
import { styles } from './styles';

/** Alerts for a lost grant, a failed listing and a failed autosave, each shown until resolved. */
export function StatusNotices({ onRetry }: { onRetry(): void }) {
  const { t } = useTranslation();
  const { regrant } = useFolderActions();
  const accounts = useAccounts(useSetting('edition'));
  const lostGrant = useLostGrant();
  const autosaveProblem = useAutosaveProblem();
  useAutosaveSummary();

  const unreadable = accounts.some(({ shown, access }) => shown && access === 'failed');
  if (!lostGrant && !unreadable && !autosaveProblem) return null;

  const retry = { label: t('common.retry'), onPress: onRetry };
  return (
    <View style={styles.notices}>
      {lostGrant && (
        <Notice
          icon="folder-open-outline"
          title={lostGrant.title}
          text={t('statuses.lost.text')}
          action={{ label: t('accounts.regrant'), onPress: () => regrant(lostGrant.account) }}
        />
      )}
      {unreadable && (
        <Notice icon="alert-circle-outline" text={t('statuses.unreadable')} action={retry} />
      )}
      {autosaveProblem && (
        <Notice
          tone="bad"
          icon="alert-circle-outline"
          title={t('statuses.autosave.stopped')}
          text={t(`statuses.autosave.${autosaveProblem}`)}
          action={unreadable ? undefined : retry}
        />
      )}
    </View>
  );
}
