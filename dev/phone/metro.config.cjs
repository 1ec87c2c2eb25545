const { mergeConfig } = require('@react-native/metro-config');
const appConfig = require('@cityvane/mobile/metro.config');

// A debug build requests "index" in Metro's project root, which here is the dev entry.
module.exports = mergeConfig(appConfig, { projectRoot: __dirname });
