import { AxeBuilder } from '@axe-core/playwright';
import { expect } from '@playwright/test';

import { Routes } from '../../src/navigation/routeNames';
import { test } from './fixtures';
import { screens } from './screenList';

const FAILING_IMPACTS = ['serious', 'critical'];

async function listViolations(page) {
  // Legacy mode analyzes in place, without a second page. The app has no frames.
  const axe = new AxeBuilder({ page }).setLegacyMode().options({ resultTypes: ['violations'] });
  const { violations } = await axe.analyze();
  return violations
    .filter(({ impact }) => FAILING_IMPACTS.includes(impact))
    .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
}

test('the screen list covers every route', () => {
  const listedRoutes = screens.map(({ route }) => route).filter(Boolean);

  expect([Routes.Tabs, ...listedRoutes].sort()).toEqual(Object.values(Routes).sort());
});

for (const screen of screens) {
  test(`${screen.name} has no serious accessibility violation`, async ({ openScreen }) => {
    const { page, runSteps, waitUntilIdle } = await openScreen(screen, { language: 'en' });
    await runSteps();

    for (const colorScheme of ['light', 'dark']) {
      await page.emulateMedia({ colorScheme });
      await waitUntilIdle();

      expect.soft(await listViolations(page), `colorScheme=${colorScheme}`).toEqual([]);
    }
  });
}
