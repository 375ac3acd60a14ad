import { useTranslation } from 'react-i18next';
import { Lightbox } from '@/components/Lightbox';
import { StatusActions } from '@/components/StatusActions';
import { useToast } from '@/hooks/overlay';
import { useStatusesAmong } from '@/hooks/statuses';
import type { ScreenProps } from '@/models/routes';
import { statusKey } from '@/models/statusList';

export function StatusPreviewScreen({ navigation, route }: ScreenProps<'StatusPreview'>) {
  const { t } = useTranslation();
  const toast = useToast();
  const items = useStatusesAmong(route.params.uris);
  return (
    <Lightbox
      transient
      items={items}
      initialKey={route.params.uri}
      getKey={statusKey}
      getFile={(item) => item}
      renderActions={(item) => <StatusActions item={item} />}
      onCurrentItemRemoved={() => toast.show({ text: t('media.statusUnavailable') })}
      onClose={navigation.goBack}
    />
  );
}
