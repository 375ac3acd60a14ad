import AxeBuilder from '@axe-core/playwright';
import type { Page } from '@playwright/test';
import { expect, test } from '../support';
import { testEachScenario } from './scenarios';

async function findSeriousViolations(page: Page): Promise<string[]> {
  // Legacy mode opens no second page, which only cross-origin frames need.
  const { violations } = await new AxeBuilder({ page }).include('.app').setLegacyMode().analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
}

for (const colorScheme of ['light', 'dark'] as const) {
  test.describe(`${colorScheme} theme`, () => {
    test.use({ colorScheme });

    testEachScenario('axe finds no serious or critical violation', 'en', findSeriousViolations);
  });
}

test('the axe check reports text with low contrast', async ({ app, page }) => {
  await app.open();
  await page.getByText('Skip').evaluate(({ style }) => style.setProperty('color', '#ccc'));

  expect(await findSeriousViolations(page)).toEqual([expect.stringContaining('color-contrast')]);
});
