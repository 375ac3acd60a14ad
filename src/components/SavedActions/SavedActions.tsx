import { useTranslation } from 'react-i18next';
import { BarAction } from '@/components/ActionBar';
import { useDelete, useSetFavourite } from '@/hooks/library';
import { useShareActions } from '@/hooks/sharing';
import { fileOf, type SavedMedia } from '@/models/savedMedia';

interface SavedActionsProps {
  /** Asked only on a press, since a selection can be long. */
  items(): readonly SavedMedia[];
  favourite: boolean;
  disabled?: boolean;
  onDone?(): void;
}

/** What can be done with saved files, in the selection bar and in the viewer. */
export function SavedActions({ items, favourite, disabled, onDone }: SavedActionsProps) {
  const { t } = useTranslation();
  const { share, repost } = useShareActions();
  const setFavourite = useSetFavourite();
  const remove = useDelete();

  async function send(how: typeof share) {
    if (await how(items().map(fileOf))) onDone?.();
  }

  function toggleFavourite() {
    setFavourite(items(), !favourite);
    onDone?.();
  }

  return (
    <>
      <BarAction
        icon="share-social-outline"
        label={t('common.share')}
        disabled={disabled}
        onPress={() => send(share)}
      />
      <BarAction
        icon="arrow-redo-outline"
        label={t('media.repost')}
        disabled={disabled}
        onPress={() => send(repost)}
      />
      <BarAction
        icon={favourite ? 'heart' : 'heart-outline'}
        tone={favourite ? 'accent' : 'plain'}
        label={t('library.favourite')}
        pressed={favourite}
        disabled={disabled}
        onPress={toggleFavourite}
      />
      <BarAction
        icon="trash-outline"
        tone="danger"
        label={t('common.delete')}
        disabled={disabled}
        onPress={() => remove(items())}
      />
    </>
  );
}
