import { useTranslation } from 'react-i18next';
import { BarAction } from '@/components/ActionBar';
import { useDelete, useSetFavourite } from '@/hooks/library';
import { useShareActions } from '@/hooks/sharing';
import { fileOf, type SavedMedia } from '@/models/savedMedia';

interface SavedActionsProps {
  /** Called only on a press, because a selection can be large. */
  getItems(): readonly SavedMedia[];
  favourite: boolean;
  disabled?: boolean;
  onDone?(): void;
}

/** The actions for saved files, in the selection bar and in the viewer. */
export function SavedActions({ getItems, favourite, disabled, onDone }: SavedActionsProps) {
  const { t } = useTranslation();
  const { share, repost } = useShareActions();
  const setFavourite = useSetFavourite();
  const deleteFiles = useDelete();

  async function sendFiles(send: typeof share) {
    if (await send(getItems().map(fileOf))) onDone?.();
  }

  async function toggleFavourite() {
    if (await setFavourite(getItems(), !favourite)) onDone?.();
  }

  return (
    <>
      <BarAction
        icon="share-social-outline"
        label={t('common.share')}
        disabled={disabled}
        onPress={() => sendFiles(share)}
      />
      <BarAction
        icon="repeat-outline"
        label={t('media.repost')}
        disabled={disabled}
        onPress={() => sendFiles(repost)}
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
        onPress={() => deleteFiles(getItems())}
      />
    </>
  );
}
