import path from 'node:path';
import { describe, expect, it } from 'vitest';
import { DEV_METRO_CONFIG_PATH } from '../react-native-cli';
import { PLATFORMS, buildBundle } from './bundle-builder';

describe.concurrent.each(PLATFORMS)('the dev entry on %s', platform => {
  it('bundles with the real adapters and the billing and push stand-ins', async () => {
    const bundle = await buildBundle({
      platform,
      entryPath: path.resolve(import.meta.dirname, '../index.tsx'),
      metroConfigPath: DEV_METRO_CONFIG_PATH,
    });

    expect(
      bundle.modulePaths.map(modulePath => path.basename(modulePath)),
    ).toEqual(
      expect.arrayContaining([
        'native-dependencies.ts',
        'billing.stand-in.ts',
        'push.stand-in.ts',
      ]),
    );
  });
});
