import {defineConfig} from '@playwright/test';

import browserTestConfig from '../../playwright.config';

export default defineConfig(browserTestConfig, {
  testDir: 'scenes',
  testMatch: '*.js',
  globalSetup: '../../test/e2e/support/build_preview.js',
  outputDir: '../.data/screenshot_failures',
  timeout: 120000,
  use: {deviceScaleFactor: Number(process.env.PIXEL_RATIO ?? 1)},
});
