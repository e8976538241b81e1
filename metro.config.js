const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');
const { withNativeWind } = require('nativewind/metro');

// The native projects package the audio clips, so Metro does not need to crawl them.
const config = mergeConfig(getDefaultConfig(__dirname), {
  resolver: { blockList: [/assets[\\/]audio[\\/]/, /\.venv[\\/]/] },
});

module.exports = withNativeWind(config, { input: './global.css', inlineRem: 16 });
