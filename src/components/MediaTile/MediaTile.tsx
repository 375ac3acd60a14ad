import { useTranslation } from 'react-i18next';
import { useFormats } from '@/hooks/language';
import { RowBody } from './RowBody';
import { SquareBody } from './SquareBody';
import { TileControl } from './TileControl';
import type { TileFacts, TileProps } from './types';

const HEXADECIMAL_NAME = /^[0-9a-f]{32}\b/i;

export function MediaTile<T>({
  item,
  layout,
  selection,
  onOpen,
  ...facts
}: TileProps<T> & TileFacts) {
  const { t } = useTranslation();
  const formats = useFormats();
  const { name } = facts.file;
  const details = [
    t(`media.kind.${facts.file.kind}`),
    facts.durationMs && formats.duration(facts.durationMs),
    facts.caption,
    layout === 'list' && formats.bytes(facts.file.size),
    layout === 'list' && formats.date(facts.file.modifiedAt),
    facts.saved && t('media.isSaved'),
    facts.favourite && t('media.isFavourite'),
  ].filter(Boolean);
  // TalkBack would spell out 32 characters before saying anything useful.
  const labelParts = HEXADECIMAL_NAME.test(name) ? [...details, name] : [name, ...details];

  return (
    <TileControl
      item={item}
      layout={layout}
      selection={selection}
      onOpen={onOpen}
      label={labelParts.join(', ')}
    >
      {layout === 'grid' ? <SquareBody {...facts} /> : <RowBody {...facts} />}
    </TileControl>
  );
}
