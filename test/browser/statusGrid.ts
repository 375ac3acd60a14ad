import type { Locator } from '@playwright/test';
import { HOUR_MS } from '@/constants/limits';
import { expect, type AppDriver, type TestPhone } from './support';

// Asking by role leaves out the tiles of a covered screen.
const fileNamesOf = (tiles: Locator) => () =>
  tiles
    .and(tiles.page().getByRole('button'))
    .evaluateAll((all) =>
      all
        .sort((a, b) => a.getBoundingClientRect().top - b.getBoundingClientRect().top)
        .map((tile) => tile.ariaLabel.split(', ')[0]),
    );

/** The grid's files, in the order in which they are drawn. */
export const expectTiles = (app: AppDriver, names: string[]) =>
  expect.poll(fileNamesOf(app.tiles)).toEqual(names);

export function expectBadges({ tiles }: AppDriver, names: string[]) {
  const badged = tiles.filter({ has: tiles.page().getByTestId('saved-badge') });
  return expect.poll(fileNamesOf(badged)).toEqual(names);
}

export const tile = ({ tiles }: AppDriver, name: string) =>
  tiles.and(tiles.page().getByLabel(`${name}, `));

/** Adds them an hour apart, the first the newest. */
export const addStatuses = (phone: TestPhone, names: string[], folder?: string) =>
  names.map((name, place) => phone.addStatus({ name, folder, ageMs: (place + 1) * HOUR_MS }));
