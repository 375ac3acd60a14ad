import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { DAY_MS } from '@/constants/limits';
import {
  columnsAfterPinch,
  gridRows,
  computeGridShape,
  MAX_MOUNTED_TILES,
  POOLED_ROW_COUNT,
} from '@/models/grid';
import { COLUMN_COUNTS } from '@/models/settings';
import { startOfDay } from '@/utils/format';

const SEEDED = { seed: 41, numRuns: 200 };
const MARCH = Date.UTC(2026, 2, 25);

describe('gridRows', () => {
  it('fills rows in order when there are no headings', () => {
    expect(gridRows([...'abcde'], 3)).toEqual([
      { start: 0, end: 3, day: null },
      { start: 3, end: 5, day: null },
    ]);
    expect(gridRows([], 3)).toEqual([]);
  });

  it('shows each item once under its own day, in either direction', () => {
    const times = fc.array(fc.integer({ min: MARCH, max: MARCH + 8 * DAY_MS }), {
      maxLength: 60,
      size: 'max',
    });
    fc.assert(
      fc.property(
        times,
        fc.integer({ min: 1, max: 8 }),
        fc.constantFrom(1, -1),
        (unsorted, columns, direction) => {
          const items = [...unsorted].sort((a, b) => direction * (a - b));
          const rows = gridRows(items, columns, (time) => time);

          expect(rows.flatMap((row) => items.slice(row.start, row.end))).toEqual(items);
          expect(rows.flatMap((row) => row.day ?? [])).toEqual([...new Set(items.map(startOfDay))]);
          rows.forEach(({ start, end }, index) => {
            expect(startOfDay(items[start])).toBe(startOfDay(items[end - 1]));
            if (rows[index + 1]?.day === null) expect(end - start).toBe(columns);
          });
        },
      ),
      SEEDED,
    );
  });
});

describe('computeGridShape', () => {
  it.each(COLUMN_COUNTS)('keeps %i columns on a phone', (columnSetting) => {
    for (const width of [294, 334, 404])
      expect(computeGridShape(width, 600, columnSetting).columns).toBe(columnSetting);
  });

  it('gains columns on a tablet', () => {
    expect(computeGridShape(774, 1100, 3).columns).toBe(5);
  });

  it('never draws more tiles than the limit', () => {
    const shapes = [
      fc.integer({ min: 294, max: 1300 }),
      fc.double({ min: 0.3, max: 2.4, noNaN: true }),
    ];
    fc.assert(
      fc.property(...shapes, fc.constantFrom(...COLUMN_COUNTS), (width, ratio, columnSetting) => {
        const { columns, overscan } = computeGridShape(width, width * ratio, columnSetting);
        const drawnRowCount = Math.ceil((width * ratio + 2 * overscan) / (width / columns)) + 1;
        expect((drawnRowCount + POOLED_ROW_COUNT) * columns).toBeLessThanOrEqual(MAX_MOUNTED_TILES);
      }),
      SEEDED,
    );
  });
});

describe('columnsAfterPinch', () => {
  it.each([
    [1, 3],
    [1.1, 3],
    [1.3, 2],
    [9, 2],
    [0.8, 4],
    [0.1, 5],
  ])('from 3 columns, a scale of %d gives %i', (scale, columns) => {
    expect(columnsAfterPinch(3, scale)).toBe(columns);
  });
});
