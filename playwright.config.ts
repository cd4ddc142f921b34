import { defineConfig } from '@playwright/test';

import { getLaunchOptions, VIEWPORTS } from './dev/automation/browser';
import { PREVIEW_URL } from './dev/previewAddresses';

/** Together these cover every role that signs in. `npm run test:extended` runs the others on a tablet. */
export const MAIN_JOURNEYS = ['admin.test.ts', 'assignments.test.ts', 'blog.test.ts'];

export default defineConfig({
  testDir: 'tests/e2e',
  outputDir: '.output/e2e',
  reporter: 'list',
  workers: 2,
  timeout: 90_000,
  expect: { timeout: 20_000 },
  use: {
    baseURL: PREVIEW_URL,
    locale: 'sv-SE',
    contextOptions: { reducedMotion: 'reduce' },
    launchOptions: getLaunchOptions(),
    screenshot: 'only-on-failure',
  },
  projects: [
    { name: 'phone', use: { viewport: VIEWPORTS.phone } },
    {
      name: 'tablet',
      use: { viewport: VIEWPORTS.tablet },
      // The sizes share one demo database, so a journey must not run in both at once.
      dependencies: ['phone'],
      testMatch: MAIN_JOURNEYS,
    },
  ],
  webServer: {
    command: 'tsx dev/servePreview.ts',
    url: PREVIEW_URL,
    timeout: 900_000,
    gracefulShutdown: { signal: 'SIGTERM', timeout: 30_000 },
  },
});
