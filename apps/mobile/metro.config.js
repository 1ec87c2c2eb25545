const path = require('node:path');
const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

/** Metro cannot transform TypeBox's ES module build, so this selects its CommonJS build. */
function resolveRequest(context, moduleName, platform) {
  const resolutionContext = moduleName.startsWith('@sinclair/typebox')
    ? { ...context, isESMImport: false }
    : context;
  return context.resolveRequest(resolutionContext, moduleName, platform);
}

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  // The repository root holds the hoisted node_modules and the other workspaces.
  watchFolders: [path.resolve(__dirname, '../..')],
  // Babel inlines these settings, so a change must invalidate the transform cache.
  cacheVersion: `${process.env.API_BASE_URL} ${process.env.GOOGLE_MAPS_API_KEY}`,
  resolver: { resolveRequest },
});
