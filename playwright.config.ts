import { defineConfig } from '@playwright/test';

import { findChromium } from './test/e2e/support/chromium';

export default defineConfig({
  testDir: 'test/e2e',
  globalSetup: ['./test/support/bundle-server.js', './test/e2e/support/global-setup.ts'],
  tsconfig: './tsconfig.json',
  timeout: 180_000,
  expect: { timeout: 30_000 },
  workers: 2,
  reporter: 'line',
  use: {
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
    timezoneId: 'UTC',
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
    permissions: ['clipboard-read', 'clipboard-write'],
    launchOptions: { executablePath: findChromium() },
  },
});
