const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');

const config = getDefaultConfig(__dirname);
// Cargo's build directory is large and changes while Metro watches it.
config.resolver.blockList = [config.resolver.blockList, /[\\/]server[\\/]target[\\/]/].flat();

module.exports = withNativeWind(config, { input: './global.css', inlineRem: 16 });
