import { defineConfig } from '@playwright/test';

import { getChromiumLaunchOptions } from './dev/testing/chromium';

export default defineConfig({
  testDir: 'e2e',
  webServer: {
    command: 'node --import tsx dev/commands/startE2eServers.ts',
    // The named groups become environment variables of the tests.
    wait: {
      stdout:
        /api=(?<E2E_API_URL>\S+) database=(?<E2E_DATABASE_URL>\S+) preview=(?<E2E_PREVIEW_URL>\S+)/,
    },
    timeout: 900_000,
    gracefulShutdown: { signal: 'SIGTERM', timeout: 30_000 },
  },
  fullyParallel: true,
  workers: 2,
  reporter: 'list',
  timeout: 180_000,
  expect: { timeout: 30_000 },
  use: {
    launchOptions: getChromiumLaunchOptions(),
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
  },
  projects: [
    { name: 'e2e', testMatch: '*.spec.ts' },
    { name: 'screenshots', testMatch: 'screenshots/*.screens.ts' },
  ],
});
