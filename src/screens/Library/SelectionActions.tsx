import { useTranslation } from 'react-i18next';
import { ActionBar } from '@/components/ActionBar';
import { Button } from '@/components/Button';
import { IconButton } from '@/components/IconButton';
import { getSavedDetails, useInfoSheet } from '@/components/MediaInfo';
import { SavedActions } from '@/components/SavedActions';
import { useIsLargeText } from '@/hooks/accessibility';
import { useRename } from '@/hooks/library';
import { useAllSelected, useOnlySelected, useSelectedCount, type Selection } from '@/hooks/media';
import type { SavedMedia } from '@/models/savedMedia';

function SingleItemActions({ media, onDone }: { media: SavedMedia; onDone(): void }) {
  const { t } = useTranslation();
  const rename = useRename();
  const showInfo = useInfoSheet();
  const isLargeText = useIsLargeText();

  async function renameMedia() {
    if (await rename(media)) onDone();
  }

  const actions = [
    { icon: 'create-outline', label: t('common.rename'), onPress: renameMedia },
    {
      icon: 'information-circle-outline',
      label: t('common.info'),
      onPress: () => showInfo(getSavedDetails(media)),
    },
  ] as const;

  // Large labels would wrap to a second line, which covers the last row of the grid.
  return actions.map((action) =>
    isLargeText ? (
      <IconButton key={action.icon} {...action} />
    ) : (
      <Button key={action.icon} compact variant="quiet" {...action} />
    ),
  );
}

export function SelectionActions({ selection }: { selection: Selection<SavedMedia> }) {
  const count = useSelectedCount(selection);
  const only = useOnlySelected(selection);
  const favourite = useAllSelected(selection, (media) => !!media.favourite);

  return (
    <ActionBar extras={only && <SingleItemActions media={only} onDone={selection.clear} />}>
      <SavedActions
        getItems={selection.items}
        favourite={favourite}
        disabled={count === 0}
        onDone={selection.clear}
      />
    </ActionBar>
  );
}
