const path = require('node:path');
const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  watchFolders: [path.resolve(__dirname, '..')],
  // Without Watchman, Metro crashes when a tool deletes a temporary directory in one of these.
  resolver: { blockList: /[/\\](\.vite|test-results)[/\\]/ },
});
