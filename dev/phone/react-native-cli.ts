import { createRequire } from 'node:module';
import path from 'node:path';

const require = createRequire(import.meta.url);

export const APP_DIRECTORY = path.dirname(
  require.resolve('@cityvane/mobile/package.json'),
);
export const CLI_PATH = path.join(
  path.dirname(require.resolve('react-native/package.json')),
  'cli.js',
);
export const DEV_METRO_CONFIG_PATH = path.join(
  import.meta.dirname,
  'metro.config.cjs',
);
