import { defineConfig } from '@playwright/test';
import { findChromium } from '@treadcast/dev/browser.ts';

export default defineConfig({
  globalSetup: './support/servePreview.ts',
  outputDir: '../test-results',
  fullyParallel: true,
  workers: 2,
  timeout: 120_000,
  expect: { timeout: 30_000 },
  reporter: 'list',
  use: {
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: findChromium() },
  },
});
