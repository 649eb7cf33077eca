const TRANSFORMED_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  'standard-navigation',
  '@gorhom',
  '@shopify',
  '@notifee',
].join('|');

module.exports = {
  preset: 'jest-expo',
  roots: ['<rootDir>/src'],
  testMatch: ['**/*.test.ts?(x)'],
  resolver: 'react-native-worklets/jest/resolver.js',
  setupFiles: ['react-native-gesture-handler/jestSetup', '<rootDir>/src/test/setUpEnvironment.ts'],
  setupFilesAfterEnv: ['<rootDir>/src/test/setUpMocks.ts'],
  testEnvironment: '<rootDir>/src/test/environment.cjs',
  // Jest has no XMLHttpRequest, which the React Native build of axios needs.
  moduleNameMapper: {'^axios$': require.resolve('axios')},
  transformIgnorePatterns: [`node_modules/(?!(${TRANSFORMED_PACKAGES}))`],
  testTimeout: 120_000,
};
