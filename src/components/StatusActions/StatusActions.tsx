import { useTranslation } from 'react-i18next';
import { ActionBar, BarAction } from '@/components/ActionBar';
import { useSelectedCount, type Selection } from '@/hooks/media';
import { useShareActions } from '@/hooks/sharing';
import { useIsSaved, useSaveStatuses } from '@/hooks/statuses';
import type { StatusItem } from '@/models/status';

type Action = (items: readonly StatusItem[]) => Promise<boolean>;

interface ActionsProps {
  run(action: Action): void;
  saved?: boolean;
  disabled?: boolean;
}

function Actions({ run, saved, disabled }: ActionsProps) {
  const { t } = useTranslation();
  const save = useSaveStatuses();
  const { share, repost } = useShareActions();
  return (
    <>
      <BarAction
        icon={saved ? 'checkmark-done' : 'download-outline'}
        tone={saved ? 'good' : 'accent'}
        label={t('common.save')}
        accessibilityHint={saved ? t('statuses.result.alreadySaved') : undefined}
        disabled={disabled}
        onPress={() => run(save)}
      />
      <BarAction
        icon="share-social-outline"
        label={t('common.share')}
        disabled={disabled}
        onPress={() => run(share)}
      />
      <BarAction
        icon="repeat-outline"
        label={t('media.repost')}
        disabled={disabled}
        onPress={() => run(repost)}
      />
    </>
  );
}

/** For the viewer. */
export function StatusActions({ item }: { item: StatusItem }) {
  const saved = useIsSaved(item);
  return <Actions saved={saved} run={(action) => action([item])} />;
}

/** The selection outlasts a failure, ready for another try. */
export function SelectedStatusActions({ selection }: { selection: Selection<StatusItem> }) {
  const count = useSelectedCount(selection);

  async function run(action: Action) {
    if (await action(selection.items())) selection.clear();
  }

  return (
    <ActionBar>
      <Actions disabled={count === 0} run={run} />
    </ActionBar>
  );
}
