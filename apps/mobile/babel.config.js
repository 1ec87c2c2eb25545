const { version: babelRuntimeVersion } = require('@babel/runtime/package.json');

/** Android release builds and iOS both block plain HTTP, so such a release could not load data. */
function assertHttpsApiBaseUrl() {
  const apiBaseUrl = process.env.API_BASE_URL ?? '';
  if (!apiBaseUrl.startsWith('https://') || !URL.canParse(apiBaseUrl)) {
    throw new Error(
      `API_BASE_URL must be an https URL in a release build, but is "${apiBaseUrl}".`,
    );
  }
}

module.exports = api => {
  if (api.env('production')) {
    assertHttpsApiBaseUrl();
  }
  return {
    presets: [
      [
        'module:@react-native/babel-preset',
        // Without a version, Babel copies its newer helpers into every module that needs them.
        { enableBabelRuntime: babelRuntimeVersion },
      ],
    ],
    plugins: [
      [
        'transform-inline-environment-variables',
        { include: ['API_BASE_URL', 'GOOGLE_MAPS_API_KEY'] },
      ],
    ],
  };
};
