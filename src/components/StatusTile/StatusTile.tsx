import { MediaTile, type TileProps } from '@/components/MediaTile';
import { useAge, useIsSaved } from '@/hooks/statuses';
import type { StatusItem } from '@/models/status';

export function StatusTile(props: TileProps<StatusItem>) {
  const saved = useIsSaved(props.item);
  const age = useAge(props.item.modifiedAt);
  return <MediaTile {...props} transient file={props.item} saved={saved} caption={age} />;
}
