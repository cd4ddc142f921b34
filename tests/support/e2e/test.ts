import { test as baseTest, expect } from '@playwright/test';

/** Opens the app, and fails the test on a page error or a request that leaves localhost. */
export const test = baseTest.extend({
  async page({ page }, runTest) {
    const problems = [];
    page.on('pageerror', error => problems.push(error.message));
    await page.route(
      url => url.hostname !== 'localhost',
      route => {
        problems.push(`Request to ${route.request().url()}`);
        return route.abort();
      }
    );
    await page.goto('/');
    await runTest(page);
    expect(problems).toEqual([]);
  },
});
