import { defineConfig } from '@playwright/test';

import { BROWSER_PREVIEW_URL } from './dev/environment';
import { CHROMIUM_OPTIONS } from './test/browser/chromium';

export default defineConfig({
  timeout: 120_000,
  expect: { timeout: 20_000 },
  workers: 1,
  reporter: 'list',
  use: {
    baseURL: BROWSER_PREVIEW_URL,
    actionTimeout: 20_000,
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    locale: 'en-GB',
    permissions: ['clipboard-read', 'clipboard-write'],
    contextOptions: { reducedMotion: 'reduce' },
    launchOptions: CHROMIUM_OPTIONS,
  },
  projects: [
    { name: 'journeys', testDir: 'test/browser/journeys' },
    { name: 'screenshots', testDir: 'test/browser/screenshots', use: { deviceScaleFactor: 2 } },
  ],
});
