import { defineConfig } from '@playwright/test';

import baseConfig from './playwright.config';

const [webServer, apiServer] = baseConfig.webServer;

/** Runs e2e/screens/ against a server that has the demo data. */
export default defineConfig({
  ...baseConfig,
  testDir: 'e2e/screens',
  testIgnore: [],
  globalSetup: './e2e/screens/demoData.js',
  use: { ...baseConfig.use, contextOptions: { reducedMotion: 'reduce' } },
  webServer: [webServer, { ...apiServer, env: { ...apiServer.env, DEMO_DATA: 'true' } }],
});
