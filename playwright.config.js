import {defineConfig} from '@playwright/test';

import {getLaunchOptions} from './test/e2e/support/chromium';

export default defineConfig({
  testDir: 'test/e2e',
  globalSetup: './test/e2e/support/build_preview.js',
  forbidOnly: true,
  fullyParallel: true,
  reporter: 'list',
  timeout: 60000,
  expect: {timeout: 10000},
  use: {
    launchOptions: getLaunchOptions(),
    viewport: {width: 390, height: 844},
    locale: 'en-US',
    permissions: ['clipboard-read', 'clipboard-write'],
    actionTimeout: 15000,
  },
});
