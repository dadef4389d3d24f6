import { defineConfig } from '@playwright/test';

import { getLaunchOptions } from './dev/server/chromium';

export default defineConfig({
  testDir: '__tests__/e2e',
  outputDir: '.output/e2e',
  fullyParallel: true,
  forbidOnly: true,
  timeout: 90_000,
  expect: { timeout: 15_000 },
  reporter: 'dot',
  use: { viewport: { width: 390, height: 844 }, launchOptions: getLaunchOptions() },
});
