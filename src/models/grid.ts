import { COLUMN_COUNTS, type Settings } from './settings';

export const MAX_MOUNTED_TILES = 80;
/** Off-screen rows kept for reuse. With none, a slow scroll mounts new views for every row. */
export const POOLED_ROW_COUNT = 1;
// One at each edge of the drawn range.
const PARTIAL_ROW_COUNT = 2;

// The chosen column count holds up to about this width. Wider grids gain columns.
const PHONE_WIDTH = 440;

/** Items `start` up to `end` of the list, which is never copied. */
export interface GridRow {
  start: number;
  end: number;
  /** The start of the day that this row opens. */
  day: number | null;
}

export interface GridShape {
  columns: number;
  /** How far beyond each edge rows are drawn. */
  overscan: number;
}

/** Fits square tiles to a viewport without ever mounting more than `MAX_MOUNTED_TILES`. */
export function computeGridShape(width: number, height: number, chosen: number): GridShape {
  const getSpareHeight = (columns: number) =>
    (Math.floor(MAX_MOUNTED_TILES / columns) - PARTIAL_ROW_COUNT - POOLED_ROW_COUNT) *
      (width / columns) -
    height;

  let columns = Math.max(chosen, Math.round((chosen * width) / PHONE_WIDTH));
  while (columns > chosen && getSpareHeight(columns) < width / columns) columns--;
  return { columns, overscan: Math.max(0, Math.min(getSpareHeight(columns), height)) / 2 };
}

/** With `timeOf`, the items must be in time order, either way; each day then starts a row. */
export function gridRows<T>(
  items: readonly T[],
  columns: number,
  timeOf?: (item: T) => number,
): GridRow[] {
  const rows: GridRow[] = [];
  let dayStart = 0;
  let dayEnd = 0;
  const opensDay = (index: number) => {
    const time = timeOf?.(items[index] as T);
    return time !== undefined && (time < dayStart || time >= dayEnd);
  };

  for (let start = 0; start < items.length;) {
    let day: number | null = null;
    if (timeOf && opensDay(start)) {
      const date = new Date(timeOf(items[start] as T));
      day = dayStart = date.setHours(0, 0, 0, 0);
      dayEnd = date.setHours(24);
    }
    let end = Math.min(start + columns, items.length);
    while (end > start + 1 && opensDay(end - 1)) end--;
    rows.push({ start, end, day });
    start = end;
  }
  return rows;
}

/** The column count whose tiles are nearest in size to the pinched ones. */
export function columnsAfterPinch(before: number, scale: number): Settings['columns'] {
  const distance = (columns: number) => Math.abs(columns - before / scale);
  return COLUMN_COUNTS.reduce((best, next) => (distance(next) < distance(best) ? next : best));
}
