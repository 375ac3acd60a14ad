import { useTranslation } from 'react-i18next';
import { useFormats } from '@/hooks/language';
import { RowBody } from './RowBody';
import { SquareBody } from './SquareBody';
import { TileControl } from './TileControl';
import type { TileFacts, TileProps } from './types';

export function MediaTile<T>({
  item,
  layout,
  selection,
  onOpen,
  ...facts
}: TileProps<T> & TileFacts) {
  const { t } = useTranslation();
  const formats = useFormats();
  const spoken = [
    facts.file.name,
    t(`media.kind.${facts.file.kind}`),
    facts.durationMs && formats.duration(facts.durationMs),
    facts.caption,
    facts.saved && t('media.isSaved'),
    facts.favourite && t('media.isFavourite'),
  ];

  return (
    <TileControl
      item={item}
      layout={layout}
      selection={selection}
      onOpen={onOpen}
      label={spoken.filter(Boolean).join(', ')}
    >
      {layout === 'grid' ? <SquareBody {...facts} /> : <RowBody {...facts} />}
    </TileControl>
  );
}
