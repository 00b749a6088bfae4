const TRANSFORMED = [
  '(jest-)?react-native',
  '@react-native',
  '@?expo',
  '@react-navigation',
  'standard-navigation',
  '@sentry',
  '@gorhom',
  '@notifee',
  '@shopify',
  '@reduxjs',
  'react-redux',
  'immer',
  'nativewind',
  'supercluster',
  'kdbush',
];

const project = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  transform: { '\\.[jt]sx?$': ['babel-jest', { caller: { name: 'metro', bundler: 'metro', platform } }] },
  resolver: 'react-native-worklets/jest/resolver.js',
  testMatch: ['<rootDir>/src/**/*.test.{ts,tsx}'],
  setupFiles: ['react-native-gesture-handler/jestSetup', '<rootDir>/jest/nativeModules.js'],
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/src/$1' },
  transformIgnorePatterns: [`/node_modules/(?!${TRANSFORMED.join('|')})`],
});

module.exports = { projects: [project('ios'), project('android')], testTimeout: 60_000, maxWorkers: 2 };
