import { availableParallelism } from 'node:os';

import { sortBy } from 'es-toolkit';
import { defineConfig } from 'vitest/config';
import { BaseSequencer } from 'vitest/node';

/** The default order is by size, which starts the small but long-running access matrix last. */
class AlphabeticalSequencer extends BaseSequencer {
  async sort(files) {
    return sortBy(files, ['moduleId']);
  }
}

export default defineConfig({
  test: {
    include: ['tests/{contract,server}/**/*.test.ts'],
    globalSetup: 'tests/support/server/globalSetup.ts',
    // One server and database per worker, shared by that worker's test files.
    isolate: false,
    // A worker can hold 25 connections, and PostgreSQL allows 100 by default.
    maxWorkers: Math.min(3, availableParallelism()),
    sequence: { sequencer: AlphabeticalSequencer },
    testTimeout: 60_000,
    hookTimeout: 60_000,
  },
});
