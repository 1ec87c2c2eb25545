const { readFileSync } = require('node:fs');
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
  // Metro's transform cache tracks neither Babel's configuration nor the settings that it inlines.
  cacheVersion: [
    readFileSync(path.join(__dirname, 'babel.config.js'), 'utf8'),
    process.env.API_BASE_URL,
    process.env.GOOGLE_MAPS_API_KEY,
  ].join(),
  resolver: { resolveRequest },
});
