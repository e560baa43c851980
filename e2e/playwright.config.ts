import { defineConfig } from '@playwright/test';
import { findChromiumPath } from './support/findChromiumPath.ts';

export default defineConfig({
  globalSetup: [
    '../server/test/support/createTemplateDatabase.ts',
    './support/buildPreview.ts',
  ],
  outputDir: '../test-results',
  reporter: 'list',
  forbidOnly: Boolean(process.env.CI),
  fullyParallel: true,
  workers: 2,
  timeout: 120_000,
  // Longer than the 10 s that the server waits for a gateway.
  expect: { timeout: 20_000 },
  use: {
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
    // At defaultTestTime, the date here is one day before the date of the complex in Seoul.
    timezoneId: 'America/Los_Angeles',
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: findChromiumPath(),
      args: ['--disable-background-networking'],
    },
  },
});
