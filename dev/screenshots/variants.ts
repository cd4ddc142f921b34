import type { Page, ViewportSize } from '@playwright/test';

import { VIEWPORTS } from '../automation/browser';

const LAYOUT_DELAY_MS = 250;

interface Variant {
  viewport: ViewportSize;
  colorScheme?: 'dark';
  language?: 'en';
  fontScale?: number;
}

export const VARIANTS: Record<string, Variant> = {
  'phone-light': { viewport: VIEWPORTS.phone },
  'phone-dark': { viewport: VIEWPORTS.phone, colorScheme: 'dark' },
  'phone-large-text': { viewport: VIEWPORTS.phone, fontScale: 2 },
  'small-phone-english': { viewport: VIEWPORTS.smallPhone, language: 'en' },
  'portrait-tablet': { viewport: VIEWPORTS.portraitTablet },
  'tablet-light': { viewport: VIEWPORTS.tablet },
  'tablet-dark': { viewport: VIEWPORTS.tablet, colorScheme: 'dark' },
};

interface Fiber {
  return: Fiber | null;
  memoizedProps: { maxFontSizeMultiplier?: number } | null;
}

/** Runs in the page. A browser has no system text size, so this scales each text as a phone does. */
function scaleTexts(fontScale: number): void {
  const elements = [...document.querySelectorAll<HTMLElement>('[class*="font-inter"]')];
  for (const { style } of elements) style.fontSize = style.lineHeight = '';
  if (fontScale === 1) return;
  const styles = elements.map(element => {
    let [, fiber]: [string, Fiber | null] = Object.entries(element).find(([key]) =>
      key.startsWith('__reactFiber')
    ) ?? ['', null];
    while (fiber && !fiber.memoizedProps?.maxFontSizeMultiplier) fiber = fiber.return;
    const scale = Math.min(fontScale, fiber?.memoizedProps?.maxFontSizeMultiplier ?? fontScale);
    const { fontSize, lineHeight } = getComputedStyle(element);
    return {
      fontSize: `calc(${fontSize} * ${scale})`,
      lineHeight: `calc(${lineHeight} * ${scale})`,
    };
  });
  elements.forEach(({ style }, index) => Object.assign(style, styles[index]));
}

/** Runs in the page. The app reads the system language whenever it returns to the foreground. */
function setSystemLanguage(language: string): void {
  if ((sessionStorage.getItem('systemLanguage') ?? 'sv') === language) return;
  sessionStorage.setItem('systemLanguage', language);
  document.dispatchEvent(new Event('visibilitychange'));
}

/** Runs in the page. Layouts read the font scale whenever the window's size changes. */
function setFontScale(fontScale: number): void {
  sessionStorage.setItem('fontScale', String(fontScale));
  visualViewport?.dispatchEvent(new Event('resize'));
}

export async function applyVariant(page: Page, variant: Variant): Promise<void> {
  await page.setViewportSize(variant.viewport);
  await page.emulateMedia({ colorScheme: variant.colorScheme ?? 'light' });
  await page.evaluate(setFontScale, variant.fontScale ?? 1);
  await page.evaluate(setSystemLanguage, variant.language ?? 'sv');
  await page.waitForTimeout(LAYOUT_DELAY_MS);
  await page.evaluate(scaleTexts, variant.fontScale ?? 1);
  await page.waitForTimeout(LAYOUT_DELAY_MS);
}
