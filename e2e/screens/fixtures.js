import { createInstance } from 'i18next';

import * as en from '../../src/i18n/locales/en';
import * as tr from '../../src/i18n/locales/tr';
import { test as baseTest } from '../support/fixtures';
import { DEMO_CENTER, getDemoUser, resolveDemoPath } from './demoData';
import { trackActivity } from './idle';
import { overrideAccount } from './interception';

const i18n = createInstance();
i18n.init({ resources: { en, tr } });

export const test = baseTest.extend({
  /**
   * `openScreen(screen, { language, intercept })` opens an entry of the screen list. It resolves
   * to `{ page, t, waitUntilIdle, runSteps }` before the screen's data has loaded.
   */
  openScreen: async ({ openApp }, use) => {
    const pages = [];

    await use(async (screen, { language, intercept }) => {
      const t = i18n.getFixedT(language);
      let waitUntilIdle;

      const page = await openApp({
        user: getDemoUser(screen.user),
        path: resolveDemoPath(screen.path),
        searchCenter: screen.searchCenter === null ? null : DEMO_CENTER,
        locale: language,
        geolocation: { latitude: DEMO_CENTER.lat, longitude: DEMO_CENTER.lng },
        permissions: ['geolocation'],
        expectedError: screen.expectedError,
        async beforeLoad(blankPage) {
          waitUntilIdle = trackActivity(blankPage);
          if (screen.account) await overrideAccount(blankPage, screen.account);
          await intercept?.(blankPage);
        },
      });
      pages.push(page);

      async function runSteps() {
        await waitUntilIdle();
        for (const step of screen.steps) {
          await step({ page, t });
          await waitUntilIdle();
        }
      }
      return { page, t, waitUntilIdle, runSteps };
    });

    await Promise.all(pages.map((page) => page.unrouteAll({ behavior: 'ignoreErrors' })));
  },
});
