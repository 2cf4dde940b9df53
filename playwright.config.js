import { defineConfig } from '@playwright/test';
import which from 'which';

import { API_PORT, API_URL, WEB_PORT, WEB_URL } from './e2e/support/environment';

export default defineConfig({
  testDir: 'e2e',
  // These need the demo data and have a configuration of their own.
  testIgnore: 'e2e/screens/**',
  forbidOnly: Boolean(process.env.CI),
  fullyParallel: true,
  reporter: 'list',
  timeout: 180_000,
  expect: { timeout: 30_000 },
  use: {
    baseURL: WEB_URL,
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
    timezoneId: 'Europe/Istanbul',
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: process.env.CHROMIUM_PATH ?? findChromium() },
  },
  webServer: [
    {
      command: `sirv dev/dist --single --dev --quiet --host 127.0.0.1 --port ${WEB_PORT}`,
      url: WEB_URL,
    },
    {
      command: 'poetry -C server run python -m dev --temporary',
      url: `${API_URL}/health/ready`,
      env: {
        DEMO_DATA: 'false',
        HOST: '127.0.0.1',
        PORT: String(API_PORT),
      },
      timeout: 180_000,
      // The server drops its temporary database when it receives SIGTERM.
      gracefulShutdown: { signal: 'SIGTERM', timeout: 30_000 },
    },
  ],
});

function findChromium() {
  const commands = ['chromium', 'chromium-browser', 'google-chrome'];
  const path = commands.map((command) => which.sync(command, { nothrow: true })).find(Boolean);
  if (!path) {
    throw new Error(`None of ${commands.join(', ')} is on PATH. Set CHROMIUM_PATH.`);
  }
  return path;
}
