const { getDefaultConfig } = require('expo/metro-config');

// Expo's switch for apps without native tabs. It keeps a 1 MB icon font out of the Android build.
process.env.EXPO_ROUTER_DISABLE_NATIVE_TABS_MD = 'true';

const config = getDefaultConfig(__dirname);
// Map tiles are JSON. Their own extension makes them assets, outside the JavaScript bundle.
config.resolver.assetExts.push('tiles');
// A module is evaluated at its first use instead of at launch, as in React Native's own defaults.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: true, inlineRequires: true },
});

module.exports = config;
