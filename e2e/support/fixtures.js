import fs from 'node:fs';
import path from 'node:path';

import { test as baseTest, expect } from '@playwright/test';

import { createUser } from './api';
import { API_URL, WEB_URL } from './environment';
import { fetchGridLocation, SHARED_LOCATION } from './locations';
import { createProvider } from './providers';

// Chromium logs these for every refused or offline request, which the app handles.
const NETWORK_LOG_PATTERN = /^(Failed to load resource|WebSocket connection to)/;

/** Builds the localStorage entries that the app itself writes at sign-in. */
async function buildStoredSession({ user, role, searchCenter }) {
  const values = {
    'device/accountId': user.id,
    [`account/${user.id}/account`]: await user.api.get('/me'),
    [`account/${user.id}/preferredRole`]: role,
    [`account/${user.id}/searchCenter`]: searchCenter,
  };
  const entries = Object.entries(values).map(([name, value]) => ({
    name,
    value: JSON.stringify({ formatVersion: 1, value }),
  }));
  return [{ name: 'sessionToken', value: user.token }, ...entries];
}

/** Returns an index that no other test of this run has. Creating a directory is atomic. */
function reserveIndex(outputDirectory) {
  const directory = path.join(outputDirectory, 'reserved-locations');
  fs.mkdirSync(directory, { recursive: true });
  for (let index = 0; ; index += 1) {
    try {
      fs.mkdirSync(path.join(directory, String(index)));
      return index;
    } catch (error) {
      if (error.code !== 'EEXIST') throw error;
    }
  }
}

/** Resolves at the Socket.IO CONNECT packet, after which `page` receives live events. */
function waitForSocketConnection(page) {
  return new Promise((resolve) => {
    page.on('websocket', (socket) =>
      socket.on('framereceived', ({ payload }) => payload.startsWith('40') && resolve()),
    );
  });
}

export const test = baseTest.extend({
  appDefaults: async ({}, use) => use({ searchCenter: SHARED_LOCATION }),

  /**
   * A position of this test's own, so that it finds no other test's providers or requests. It
   * becomes the default search center of `openApp`.
   */
  location: async ({ appDefaults }, use, testInfo) => {
    appDefaults.searchCenter = await fetchGridLocation(reserveIndex(testInfo.project.outputDir));
    await use(appDefaults.searchCenter);
  },

  customer: async ({}, use) => use(await createUser()),

  /** A listed provider at `location`. */
  provider: async ({ location }, use) => use(await createProvider({ location })),

  /**
   * `openApp({ user, path, role, searchCenter, waitsForSocket, beforeLoad, ...contextOptions })`
   * opens the app at a deep link in a browser context of its own, signed out unless `user` is
   * given. A console error or warning in any opened page fails the test, unless it matches the
   * option `expectedError`.
   */
  openApp: async ({ browser, appDefaults }, use) => {
    const contexts = [];
    const consoleProblems = [];

    function recordConsoleProblem(message, expectedError) {
      const isProblem = ['error', 'warning'].includes(message.type());
      const text = message.text();
      if (isProblem && !NETWORK_LOG_PATTERN.test(text) && !expectedError?.test(text)) {
        consoleProblems.push(text);
      }
    }

    await use(async (options = {}) => {
      const {
        user,
        path: deepLink = '/',
        role = null,
        searchCenter = appDefaults.searchCenter,
        waitsForSocket = false,
        beforeLoad,
        expectedError,
        ...contextOptions
      } = options;
      const localStorage = user ? await buildStoredSession({ user, role, searchCenter }) : [];
      const context = await browser.newContext({
        storageState: { cookies: [], origins: [{ origin: WEB_URL, localStorage }] },
        ...contextOptions,
      });
      contexts.push(context);
      context.on('console', (message) => recordConsoleProblem(message, expectedError));
      context.on('weberror', (webError) => consoleProblems.push(webError.error().stack));
      await context.addInitScript((apiUrl) => (globalThis.civarApiUrl = apiUrl), API_URL);

      const page = await context.newPage();
      await beforeLoad?.(page);
      await Promise.all([waitsForSocket && waitForSocketConnection(page), page.goto(deepLink)]);
      return page;
    });

    await Promise.all(contexts.map((context) => context.close()));
    expect(consoleProblems).toEqual([]);
  },
});

export { expect };
