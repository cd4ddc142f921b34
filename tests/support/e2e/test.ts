import { test as baseTest, expect } from '@playwright/test';

import { PREVIEW_URL } from '../../../dev/previewAddresses';

const REMOTE_URL = /^https?:\/\/(?!localhost[:/])/;

/** Stops the app by opening another file of its origin, so that it cannot store anything more. */
async function clearStorage(page) {
  await page.goto('/metadata.json');
  const session = await page.context().newCDPSession(page);
  await session.send('Storage.clearDataForOrigin', { origin: PREVIEW_URL, storageTypes: 'all' });
  await session.detach();
}

export const test = baseTest.extend({
  /** A worker's tests share one page, because a new page would compile the whole bundle again. */
  workerPage: [
    async ({ browser }, runTests, { project }) => {
      const { baseURL, locale, viewport, contextOptions } = project.use;
      const context = await browser.newContext({ baseURL, locale, viewport, ...contextOptions });
      await runTests(await context.newPage());
    },
    { scope: 'worker' },
  ],

  /** Opens the app, and fails the test on a page error or a request that leaves localhost. */
  async page({ workerPage: page }, runTest) {
    const problems = [];
    await clearStorage(page);
    page.on('pageerror', error => problems.push(error.message));
    page.on('request', request => {
      if (REMOTE_URL.test(request.url())) problems.push(`Request to ${request.url()}`);
    });
    await page.goto('/');
    await runTest(page);
    page.removeAllListeners();
    expect(problems).toEqual([]);
  },
});
