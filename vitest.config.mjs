import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['tests/{contract,server}/**/*.test.ts'],
    globalSetup: 'tests/support/server/globalSetup.ts',
    // One server and database per worker, shared by that worker's test files.
    isolate: false,
    testTimeout: 60_000,
    hookTimeout: 60_000,
  },
});
