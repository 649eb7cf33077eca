const {getDefaultConfig} = require('expo/metro-config');

module.exports = {
  ...getDefaultConfig(__dirname),
  // The API address is inlined into the bundle, so cached transforms must not outlive a change.
  cacheVersion: process.env.EXPO_PUBLIC_API_URL ?? '',
};
