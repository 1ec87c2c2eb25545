import { fileURLToPath } from 'node:url';

/** Holds generated files. Git, ESLint and Prettier ignore it. */
export const CACHE_DIRECTORY = fileURLToPath(
  new URL('../../node_modules/.cache/cityvane', import.meta.url),
);
