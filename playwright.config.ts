import { findChromium } from '@overline/dev-server/harness/chromium';
import { chromium, defineConfig } from '@playwright/test';

export default defineConfig({
  testDir: 'e2e',
  globalSetup: './e2e/support/global-setup.ts',
  fullyParallel: true,
  workers: 2,
  forbidOnly: Boolean(process.env.CI),
  timeout: 90_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  projects: [{ name: 'journeys' }, { name: 'screenshots', testMatch: 'screenshots.ts' }],
  use: {
    launchOptions: { executablePath: findChromium(chromium.executablePath()) },
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    locale: 'en-US',
    // Not Eastern, so that a time shown in the device's zone is caught.
    timezoneId: 'America/Los_Angeles',
    contextOptions: { reducedMotion: 'reduce' },
    actionTimeout: 15_000,
    screenshot: 'only-on-failure',
  },
});
