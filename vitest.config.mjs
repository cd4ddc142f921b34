import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['tests/{contract,server}/**/*.test.ts'],
    globalSetup: 'tests/support/server/globalSetup.ts',
    // One server and database per worker, shared by that worker's test files.
    isolate: false,
    // A worker can hold 25 connections, and PostgreSQL allows 100 by default.
    maxWorkers: 3,
    testTimeout: 60_000,
    hookTimeout: 60_000,
  },
});
