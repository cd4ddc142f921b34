import { defineConfig } from 'vitest/config';

import baseConfig from '../../vitest.config.mjs';

export default defineConfig({
  test: { ...baseConfig.test, include: ['tests/extended/server/*.test.ts'] },
});
