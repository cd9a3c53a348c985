process.env.TZ = 'Europe/London';

const PACKAGES_WITH_ES_MODULES = [
  '(jest-)?react-native[^/]*',
  '@react-native[^/]*',
  '@react-navigation',
  '@reduxjs',
  '@noble',
  'gifted-charts-core',
  'immer',
  'react-redux',
  'standard-navigation',
  'uuid',
];

module.exports = {
  preset: '@react-native/jest-preset',
  roots: ['<rootDir>/src', '<rootDir>/test'],
  testMatch: ['**/*.test.js'],
  setupFiles: ['<rootDir>/test/setup.js'],
  testTimeout: 60000,
  transformIgnorePatterns: [
    `node_modules/(?!(${PACKAGES_WITH_ES_MODULES.join('|')})/)`,
  ],
};
