const path = require('node:path');
const {getDefaultConfig, mergeConfig} = require('@react-native/metro-config');
const {withNativeWind} = require('nativewind/metro');

const UNWATCHED_DIRECTORIES = ['server', 'build', 'test-results'];

function createDirectoryPattern(directoryName) {
  const directoryPrefix = path.join(__dirname, directoryName, path.sep);
  return new RegExp(`^${directoryPrefix.replace(/[\\^$.*+?()[\]{}|]/g, '\\$&')}`);
}

const config = mergeConfig(getDefaultConfig(__dirname), {
  resolver: {blockList: UNWATCHED_DIRECTORIES.map(createDirectoryPattern)},
});

// NativeWind's default rem on phones is 14.
module.exports = withNativeWind(config, {input: './global.css', inlineRem: 16});
