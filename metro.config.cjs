const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  resolver: {
    // Shared code in server/src/content must resolve the app's copy of each package.
    blockList: [/[/\\](server|bench)[/\\](node_modules|dist|build)[/\\].*/],
  },
});
