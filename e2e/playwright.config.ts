import { defineConfig } from '@playwright/test';

import { chromiumOptions } from '../dev/src/driver/browser';

export default defineConfig({
  testDir: 'tests',
  globalSetup: './support/buildApp.ts',
  // tsx compiles these, since Playwright's compiler lacks TypeORM's decorators.
  build: {
    external: ['**/contract/src/**', '**/server/src/**', '**/dev/src/**'],
  },
  fullyParallel: true,
  workers: 2,
  forbidOnly: !!process.env.CI,
  retries: process.env.CI ? 2 : 0,
  timeout: 120_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    launchOptions: chromiumOptions(),
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    timezoneId: 'Europe/London',
    // A sheet that is still rising can slide out from under a click.
    contextOptions: { reducedMotion: 'reduce' },
    actionTimeout: 15_000,
    screenshot: 'only-on-failure',
  },
});
