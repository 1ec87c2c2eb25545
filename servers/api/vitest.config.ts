import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['src/__tests__/**/*.test.ts'],
    globalSetup: 'src/__tests__/helpers/global-setup.ts',
    testTimeout: 60_000,
    hookTimeout: 60_000,
  },
});
