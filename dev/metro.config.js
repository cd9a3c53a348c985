const {getDefaultConfig, mergeConfig} = require('@react-native/metro-config');
const phoneConfig = require('../metro.config');

/** The browser preview's only resolver rule is its renderer. */
const resolveRequest = (context, moduleName, platform) =>
  context.resolveRequest(
    {...context, preferNativePlatform: false},
    moduleName === 'react-native' ? 'react-native-web' : moduleName,
    platform,
  );

module.exports = mergeConfig(phoneConfig, {
  // The preview reads the API address from its page, so its cache is valid for any API_URL.
  cacheVersion: getDefaultConfig(phoneConfig.projectRoot).cacheVersion,
  watchFolders: [phoneConfig.projectRoot],
  reporter: {update() {}},
  resolver: {
    platforms: ['web'],
    resolverMainFields: ['browser', 'module', 'main'],
    unstable_conditionNames: [],
    resolveRequest,
  },
  serializer: {getModulesRunBeforeMainModule: () => []},
  transformer: {assetRegistryPath: 'react-native-web/asset-registry'},
});
