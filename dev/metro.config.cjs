const { resolve } = require("node:path");
const { getDefaultConfig } = require("expo/metro-config");

const config = getDefaultConfig(__dirname);
config.watchFolders = [resolve(__dirname, "..")];
// The simulated cameras write there, which is no reason to refresh the app.
config.resolver.blockList = [
  config.resolver.blockList,
  /[\\/]dev[\\/]\.data[\\/]/,
].flat();

module.exports = config;
