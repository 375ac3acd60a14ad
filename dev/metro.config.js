const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

const repository = path.dirname(__dirname);
const config = getDefaultConfig(__dirname);

config.watchFolders = [repository];
config.resolver.nodeModulesPaths = [path.join(repository, 'node_modules')];
// Metro would otherwise watch the phone's files, and serve them as assets.
config.resolver.blockList = [
  config.resolver.blockList,
  /[\\/](\.phone|\.build|test-results)[\\/]/,
].flat();

module.exports = config;
