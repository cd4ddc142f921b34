import { test as baseTest, expect } from '@playwright/test';

const REMOTE_URL = /^https?:\/\/(?!localhost[:/])/;

/** Opens the app, and fails the test on a page error or a request that leaves localhost. */
export const test = baseTest.extend({
  async page({ page }, runTest) {
    const problems = [];
    page.on('pageerror', error => problems.push(error.message));
    page.on('request', request => {
      if (REMOTE_URL.test(request.url())) problems.push(`Request to ${request.url()}`);
    });
    await page.goto('/');
    await runTest(page);
    expect(problems).toEqual([]);
  },
});
