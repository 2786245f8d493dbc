const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
// Map tiles are JSON. Their own extension makes them assets, outside the JavaScript bundle.
config.resolver.assetExts.push('tiles');

module.exports = config;
