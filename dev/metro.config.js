const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
config.resolver.assetExts.push('tiles');
config.watchFolders = ['app', 'assets', 'node_modules', 'src'].map((directory) =>
  path.join(__dirname, '..', directory),
);

module.exports = config;
