const { availableParallelism } = require('node:os');

/** Packages that ship ES modules or untranspiled source. */
const transformedPackages = [
  '(jest-)?react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  'standard-navigation',
  'nativewind',
  '@shopify/flash-list',
  '@formatjs',
  'react-error-boundary',
  'csv-(parse|stringify)',
  'uuid',
];

module.exports = {
  globalSetup: '<rootDir>/test/support/jest/global-setup.js',
  // The first test of a run also pays for transforming React Native.
  testTimeout: 180_000,
  // Each file's server holds connections, and PostgreSQL allows 100 by default.
  maxWorkers: Math.min(3, availableParallelism()),
  projects: ['ios', 'android'].map((platform) => ({
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/src', '<rootDir>/test/acceptance'],
    testMatch: ['**/*.test.{ts,tsx}'],
    transform: {
      '\\.po$': '<rootDir>/test/support/jest/po-transformer.js',
      '\\.css$': '<rootDir>/test/support/jest/css-transformer.js',
    },
    transformIgnorePatterns: [
      `/node_modules/(?!(${transformedPackages.join('|')}))`,
      '/node_modules/react-native-reanimated/plugin/',
      '/node_modules/@react-native/babel-preset/',
    ],
    setupFilesAfterEnv: ['<rootDir>/test/support/jest/setup.js'],
  })),
};
