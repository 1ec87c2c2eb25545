import { defineConfig } from 'vitest/config';

// Metro transforms about 1,500 modules when its cache is empty.
const BUNDLE_TIMEOUT_MS = 600_000;

export default defineConfig({
  test: {
    include: ['*.check.ts'],
    fileParallelism: false,
    hookTimeout: BUNDLE_TIMEOUT_MS,
    testTimeout: BUNDLE_TIMEOUT_MS,
    reporters: 'verbose',
  },
});
