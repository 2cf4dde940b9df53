import { expect } from '@playwright/test';

import { createCapture } from './capture';
import { test } from './fixtures';
import { emptyLists, suspendApiCalls } from './interception';
import { screens } from './screenList';

for (const language of ['tr', 'en']) {
  for (const screen of screens) {
    const title = `${screen.name} @${language}`;

    test(`${title} @ready`, async ({ openScreen }) => {
      const view = await openScreen(screen, { language });
      const { captureState, captureLargeText } = createCapture(view, { screen, language });
      await view.runSteps();
      await captureState('ready');

      if (screen.states.includes('offline')) {
        await view.page.context().setOffline(true);
        await captureState('offline');
        await view.page.context().setOffline(false);
      }
      await captureLargeText();
    });

    if (screen.states.includes('loading')) {
      test(`${title} @loading @error`, async ({ openScreen }) => {
        let failCalls;
        const intercept = async (page) => (failCalls = await suspendApiCalls(page));
        const view = await openScreen(screen, { language, intercept });
        const { captureState } = createCapture(view, { screen, language });
        await captureState('loading');

        failCalls();
        await expect(view.page.getByText(view.t('common:retry')).last()).toBeVisible();
        await view.waitUntilIdle();
        await captureState('error');
      });
    }

    if (screen.states.includes('empty')) {
      test(`${title} @empty`, async ({ openScreen }) => {
        const view = await openScreen(screen, { language, intercept: emptyLists });
        await view.runSteps();
        await createCapture(view, { screen, language }).captureState('empty');
      });
    }
  }
}
