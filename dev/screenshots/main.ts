import { readdir } from 'node:fs/promises';
import { parseArgs } from 'node:util';

import { runProgram } from '@kvist/server/runProgram';
import { chromium, type Browser } from '@playwright/test';

import { listAccessibilityViolations } from '../automation/accessibility';
import { getLaunchOptions, VIEWPORTS } from '../automation/browser';
import { startPreview } from '../preview';
import { PREVIEW_URL } from '../previewAddresses';
import type { Tour } from './tour';

const OUTPUT_DIRECTORY = '.output/screenshots';
const LAYOUT_DELAY_MS = 350;

// Usage: npm run screenshots -- [tour file name...] [--sizes phone,tablet] [--url <running app>]
const { values: options, positionals: tourFileNames } = parseArgs({
  allowPositionals: true,
  options: { sizes: { type: 'string', default: 'phone,tablet' }, url: { type: 'string' } },
});
const sizeNames = options.sizes.split(',') as (keyof typeof VIEWPORTS)[];

function reportProblem(source: string, message: string): void {
  console.error(`${source}: ${message}`);
  process.exitCode = 1;
}

async function runTour(browser: Browser, tourName: string, tour: Tour): Promise<void> {
  const context = await browser.newContext({ viewport: VIEWPORTS.phone, locale: 'sv-SE' });
  const page = await context.newPage();
  page.on('pageerror', error => reportProblem(tourName, String(error.stack)));
  page.on('console', message => {
    if (message.type() === 'warning') reportProblem(tourName, message.text());
  });
  await page.goto(options.url ?? PREVIEW_URL, { timeout: 300_000 });

  async function capture(name: string): Promise<void> {
    for (const sizeName of sizeNames) {
      await page.setViewportSize(VIEWPORTS[sizeName]);
      await page.waitForTimeout(LAYOUT_DELAY_MS);
      for (const colorScheme of ['dark', 'light'] as const) {
        await page.emulateMedia({ colorScheme });
        await page.waitForTimeout(LAYOUT_DELAY_MS);
        await page.screenshot({
          path: `${OUTPUT_DIRECTORY}/${name}-${sizeName}-${colorScheme}.png`,
        });
      }
    }
    await page.setViewportSize(VIEWPORTS.phone);
    for (const violation of await listAccessibilityViolations(page)) reportProblem(name, violation);
  }

  await tour(page, capture).catch(async error => {
    reportProblem(tourName, error.message);
    await page.screenshot({ path: `${OUTPUT_DIRECTORY}/failed-${tourName}.png` });
  });
  await context.close();
}

await runProgram(async () => {
  const stopPreview = options.url ? undefined : await startPreview();
  const browser = await chromium.launch(getLaunchOptions());
  const allFileNames = await readdir(new URL('tours', import.meta.url));
  for (const fileName of tourFileNames.length > 0 ? tourFileNames : allFileNames) {
    const { TOURS }: { TOURS: Record<string, Tour> } = await import(`./tours/${fileName}`);
    for (const [tourName, tour] of Object.entries(TOURS)) await runTour(browser, tourName, tour);
  }
  await browser.close();
  await stopPreview?.();
  console.log(`Screenshots are in ${OUTPUT_DIRECTORY}`);
});
