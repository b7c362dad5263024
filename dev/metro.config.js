const path = require("node:path");

const { getDefaultConfig } = require("expo/metro-config");

const config = getDefaultConfig(__dirname);
config.watchFolders = [path.dirname(__dirname)];
// Test output would otherwise trigger a refresh of the running app.
config.resolver.blockList = [
  config.resolver.blockList,
  /[\\/](screenshots|test-results)[\\/]/,
].flat();

module.exports = config;
