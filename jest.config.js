const {availableParallelism} = require('node:os');

const TRANSFORMED_PACKAGES = [
  'react-native[^/]*',
  '@react-native[^/]*',
  '@react-navigation',
  '@shopify/flash-list',
  'nativewind',
  'standard-navigation',
];

function createPlatformProject(platform) {
  return {
    displayName: platform,
    preset: '@react-native/jest-preset',
    haste: {defaultPlatform: platform, platforms: ['android', 'ios', 'native']},
    resolver: 'react-native-reanimated/jest/resolver',
    roots: ['<rootDir>/src'],
    setupFiles: ['react-native-gesture-handler/jestSetup', '@shopify/flash-list/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/test/jestSetup.ts'],
    transformIgnorePatterns: [`node_modules/(?!(${TRANSFORMED_PACKAGES.join('|')})/)`],
  };
}

module.exports = {
  projects: ['ios', 'android'].map(createPlatformProject),
  globalSetup: '<rootDir>/test/startBackend.js',
  globalTeardown: '<rootDir>/test/stopBackend.js',
  testTimeout: 120_000,
  // Each worker takes up to workerIdleMemoryLimit.
  maxWorkers: Math.min(4, availableParallelism()),
  workerIdleMemoryLimit: '1500MB',
};
