import { defineConfig } from '@playwright/test';

import { findChromium } from './e2e/support/findChromium';

const port = process.env.E2E_PORT ?? '3100';
const baseURL = `http://127.0.0.1:${port}`;

export default defineConfig({
  testDir: 'e2e',
  forbidOnly: Boolean(process.env.CI),
  workers: '50%',
  timeout: 120_000,
  expect: { timeout: 30_000 },
  reporter: 'list',
  use: {
    baseURL,
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    locale: 'en-GB',
    timezoneId: 'UTC',
    contextOptions: { reducedMotion: 'reduce' },
    launchOptions: { executablePath: findChromium() },
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
  },
  webServer: {
    command: 'node --import tsx test/browser/main.ts',
    cwd: 'server',
    env: { PORT: port },
    url: baseURL,
    timeout: 180_000,
    // Lets the server drop its database.
    gracefulShutdown: { signal: 'SIGTERM', timeout: 30_000 },
  },
});
