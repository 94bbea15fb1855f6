import { defineConfig } from '@playwright/test';

import { PREVIEW_URL } from './dev/addresses';
import { getChromiumOptions } from './dev/chromium';

export default defineConfig({
  testDir: 'tests/e2e',
  outputDir: 'output/playwright',
  fullyParallel: true,
  forbidOnly: true,
  retries: process.env.CI ? 1 : 0,
  reporter: 'list',
  timeout: 120_000,
  expect: { timeout: 20_000 },
  globalSetup: './tests/e2e/support/globalSetup.ts',
  use: {
    baseURL: PREVIEW_URL,
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
    actionTimeout: 30_000,
    launchOptions: getChromiumOptions(),
  },
  projects: [
    { name: 'e2e', testMatch: '*.test.ts' },
    { name: 'screenshots', testMatch: 'screenshots.ts', use: { deviceScaleFactor: 2 } },
    {
      name: 'benchmark',
      testDir: 'benchmarks/screens',
      testMatch: '*.benchmark.ts',
      timeout: 600_000,
    },
  ],
  webServer: {
    command: 'npm run dev',
    url: PREVIEW_URL,
    reuseExistingServer: true,
    timeout: 180_000,
    gracefulShutdown: { signal: 'SIGTERM', timeout: 30_000 },
  },
});
