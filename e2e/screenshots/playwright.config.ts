import { defineConfig } from '@playwright/test';

import browserTestConfig from '../../playwright.config';

const port = process.env.E2E_PORT ?? '3200';
const baseURL = `http://127.0.0.1:${port}`;

export default defineConfig({
  ...browserTestConfig,
  testDir: '.',
  testMatch: 'captureScreenshots.ts',
  outputDir: '../../test-results',
  timeout: 0,
  use: { ...browserTestConfig.use, baseURL, screenshot: 'off' },
  webServer: {
    command: 'node --import tsx dev/main.ts --temporary-database',
    cwd: '../../server',
    env: { PORT: port },
    url: `${baseURL}/health`,
    reuseExistingServer: true,
    timeout: 180_000,
    // Lets the server drop its database.
    gracefulShutdown: { signal: 'SIGTERM', timeout: 30_000 },
  },
});
