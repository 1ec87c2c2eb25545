import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['src/__tests__/**/*.test.ts'],
    globalSetup: 'src/__tests__/helpers/global-setup.ts',
    // Loading the libraries again for each file would take longer than most files' tests. So a
    // test must restore any global or module that it changes.
    isolate: false,
    testTimeout: 180_000,
    hookTimeout: 180_000,
  },
});
