import { defineConfig } from '@playwright/test';

import { VIEWPORTS } from '../../dev/automation/browser';
import baseConfig, { MAIN_JOURNEYS } from '../../playwright.config';

// These test the WebViews' content and a downloaded file.
const SINGLE_LAYOUT_JOURNEYS = ['documents.test.ts', 'richText.test.ts', 'logDownload.test.ts'];

export default defineConfig({
  ...baseConfig,
  testDir: '../e2e',
  outputDir: '../../.output/e2e',
  projects: [
    {
      name: 'tablet',
      use: { viewport: VIEWPORTS.tablet },
      testIgnore: [...MAIN_JOURNEYS, ...SINGLE_LAYOUT_JOURNEYS],
    },
  ],
  webServer: { ...baseConfig.webServer, cwd: '../..' },
});
