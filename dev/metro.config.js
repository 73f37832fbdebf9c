const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');

const appDirectory = path.resolve(__dirname, '..');
const config = getDefaultConfig(__dirname);
config.watchFolders = [appDirectory];
config.resolver.blockList = [
  config.resolver.blockList,
  /[\\/](server[\\/]target|dev[\\/]output)[\\/]/,
].flat();

module.exports = withNativeWind(config, {
  input: path.join(appDirectory, 'global.css'),
  inlineRem: 16,
  disableTypeScriptGeneration: true,
});
