const {getDefaultConfig} = require('@react-native/metro-config');
const {withNativeWind} = require('nativewind/metro');

// NativeWind's default rem on phones is 14.
module.exports = withNativeWind(getDefaultConfig(__dirname), {input: './global.css', inlineRem: 16});
