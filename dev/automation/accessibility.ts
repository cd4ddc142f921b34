import { AxeBuilder } from '@axe-core/playwright';
import type { Page } from '@playwright/test';

/** Returns one line per WCAG A or AA violation on the page. */
export async function listAccessibilityViolations(page: Page): Promise<string[]> {
  await page.waitForFunction(() =>
    document.getAnimations().every(animation => animation.playState !== 'running')
  );
  const { violations } = await new AxeBuilder({ page })
    // The default mode opens a second page, which only cross-origin frames need.
    .setLegacyMode()
    .withTags(['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa'])
    // axe never finishes in a frame that cannot run scripts. Those frames hold users' documents.
    .exclude('iframe[sandbox]')
    // Concerns scrolling with a hardware keyboard in a browser, which native scroll views handle.
    .disableRules(['scrollable-region-focusable'])
    .analyze();
  return violations.flatMap(({ id, nodes }) =>
    nodes.map(node => `${id}: ${node.html.slice(0, 200)} ${node.failureSummary}`)
  );
}
