import { memo, type ComponentType } from 'react';
import { View } from 'react-native';
import { Label } from '@/components/Label';
import type { TileProps } from '@/components/MediaTile';
import { MINUTE_MS } from '@/constants/limits';
import { useNow } from '@/hooks/app';
import { useFormats } from '@/hooks/language';
import { styles } from './styles';

interface CellProps<T> extends TileProps<T> {
  Tile: ComponentType<TileProps<T>>;
  columns: number;
}

function PlainCell<T>({ Tile, columns, ...tile }: CellProps<T>) {
  return (
    <View style={[styles.cell, { width: `${100 / columns}%` }]}>
      <Tile {...tile} />
    </View>
  );
}

// Every change to the list redraws the rows. It stops here for each item that is still the same.
const Cell = memo(PlainCell) as typeof PlainCell;

function DayHeading({ day }: { day: number }) {
  const formats = useFormats();
  const now = useNow(MINUTE_MS);
  return (
    <Label
      role="heading"
      aria-level={2}
      variant="smallStrong"
      tone="inkSoft"
      style={styles.heading}
    >
      {formats.day(day, now)}
    </Label>
  );
}

interface TileRowProps<T> extends Omit<CellProps<T>, 'item'> {
  items: readonly T[];
  day: number | null;
}

export function TileRow<T>({ items, day, ...cell }: TileRowProps<T>) {
  return (
    <>
      {day !== null && <DayHeading day={day} />}
      <View style={styles.row}>
        {items.map((item, column) => (
          // Keyed by place, so that a recycled row keeps its views.
          <Cell key={column} {...cell} item={item} />
        ))}
      </View>
    </>
  );
}
