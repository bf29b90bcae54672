const path = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');

/** The Metro configuration of the phone app and of the browser preview in dev/preview. */
exports.createMetroConfig = (projectRoot) => {
  const config = getDefaultConfig(projectRoot);
  config.watchFolders = [__dirname];
  config.transformer.babelTransformerPath = require.resolve('@lingui/metro-transformer/expo');
  config.resolver.sourceExts.push('po');
  return withNativeWind(config, {
    input: path.join(__dirname, 'src/global.css'),
    // NativeWind's default of 14 would make every rem-based size smaller than designed.
    inlineRem: 16,
    disableTypeScriptGeneration: true,
  });
};
