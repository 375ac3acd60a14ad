import { Lightbox } from '@/components/Lightbox';
import { StatusActions } from '@/components/StatusActions';
import { useStatusesAmong } from '@/hooks/statuses';
import type { ScreenProps } from '@/models/routes';
import type { StatusItem } from '@/models/status';
import { statusKey } from '@/models/statusList';

const fileOf = (item: StatusItem) => item;
const renderActions = (item: StatusItem) => <StatusActions item={item} />;

export function StatusPreviewScreen({ navigation, route }: ScreenProps<'StatusPreview'>) {
  const items = useStatusesAmong(route.params.uris);
  return (
    <Lightbox
      transient
      items={items}
      initialKey={route.params.uri}
      keyOf={statusKey}
      fileOf={fileOf}
      renderActions={renderActions}
      onClose={navigation.goBack}
    />
  );
}
