const path = require('node:path');
const {getDefaultConfig, mergeConfig} = require('@react-native/metro-config');

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  watchFolders: ['../rules', '../node_modules'].map(folder => path.resolve(__dirname, folder)),
  // The address is written into the code, so code cached for another address is of no use.
  cacheVersion: `backend ${process.env.GYM_BACKEND_URL}`,
});
