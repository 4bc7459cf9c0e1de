const path = require('node:path');

const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  // Data/ and the hoisted node_modules are in the workspace's root.
  watchFolders: [path.join(__dirname, '..')],
});
