const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');
const phoneConfig = require('../metro.config');

const config = getDefaultConfig(__dirname);
config.resolver.assetExts = phoneConfig.resolver.assetExts;
config.transformer.getTransformOptions = phoneConfig.transformer.getTransformOptions;
config.watchFolders = ['app', 'assets', 'node_modules', 'src'].map((directory) =>
  path.join(__dirname, '..', directory),
);

module.exports = config;
