import { readdir } from 'node:fs/promises';
import { parseArgs } from 'node:util';

import { runProgram } from '@kvist/server/runProgram';
import { chromium, type Browser } from '@playwright/test';

import { listAccessibilityViolations } from '../automation/accessibility';
import { getLaunchOptions, VIEWPORTS } from '../automation/browser';
import { startPreview } from '../preview';
import { PREVIEW_URL } from '../previewAddresses';
import type { Tour } from './tour';
import { applyVariant, VARIANTS } from './variants';

const OUTPUT_DIRECTORY = '.output/screenshots';
const DEFAULT_VARIANTS = 'phone-light,phone-dark,tablet-dark,tablet-light';

// Usage: npm run screenshots -- [tour file name...] [--variants name,...] [--url <running app>]
const { values: options, positionals: tourFileNames } = parseArgs({
  allowPositionals: true,
  options: { variants: { type: 'string', default: DEFAULT_VARIANTS }, url: { type: 'string' } },
});
const variantNames = options.variants.split(',');

function reportProblem(source: string, message: string): void {
  console.error(`${source}: ${message}`);
  process.exitCode = 1;
}

async function runTour(browser: Browser, tourName: string, tour: Tour): Promise<void> {
  const context = await browser.newContext({
    viewport: VIEWPORTS.phone,
    locale: 'sv-SE',
    reducedMotion: 'reduce',
  });
  const page = await context.newPage();
  page.on('pageerror', error => reportProblem(tourName, String(error.stack)));
  page.on('console', message => {
    if (message.type() === 'warning') reportProblem(tourName, message.text());
  });
  await page.goto(options.url ?? PREVIEW_URL, { timeout: 300_000 });

  async function capture(name: string): Promise<void> {
    for (const variantName of variantNames) {
      await applyVariant(page, VARIANTS[variantName]);
      await page.screenshot({ path: `${OUTPUT_DIRECTORY}/${name}-${variantName}.png` });
    }
    await applyVariant(page, VARIANTS['phone-light']);
    for (const violation of await listAccessibilityViolations(page)) reportProblem(name, violation);
  }

  await tour(page, capture).catch(async error => {
    reportProblem(tourName, error.message);
    await page.screenshot({ path: `${OUTPUT_DIRECTORY}/failed-${tourName}.png` });
  });
  await context.close();
}

await runProgram(async () => {
  if (!variantNames.every(name => name in VARIANTS)) {
    throw new Error(`--variants (${variantNames}) must be among ${Object.keys(VARIANTS)}`);
  }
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
