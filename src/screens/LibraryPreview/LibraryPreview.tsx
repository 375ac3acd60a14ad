import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components/IconButton';
import { Lightbox } from '@/components/Lightbox';
import { getSavedDetails } from '@/components/MediaInfo';
import { SavedActions } from '@/components/SavedActions';
import { idOf, usePreviewItems, useRename } from '@/hooks/library';
import type { ScreenProps } from '@/models/routes';
import { fileOf } from '@/models/savedMedia';

export function LibraryPreviewScreen({ route, navigation }: ScreenProps<'LibraryPreview'>) {
  const { id, query } = route.params;
  const { t } = useTranslation();
  const items = usePreviewItems(id, query);
  const rename = useRename();

  return (
    <Lightbox
      items={items}
      initialKey={id}
      getKey={idOf}
      getFile={fileOf}
      getDetails={getSavedDetails}
      onClose={navigation.goBack}
      renderTools={(media) => (
        <IconButton
          icon="create-outline"
          label={t('common.rename')}
          onPress={() => rename(media)}
        />
      )}
      renderActions={(media) => (
        <SavedActions getItems={() => [media]} favourite={!!media.favourite} />
      )}
    />
  );
}
