process.env.TZ = 'Europe/London';
process.env.API_URL = 'https://kitproof.example';

const PACKAGES_WITH_ES_MODULES = [
  '(jest-)?react-native[^/]*',
  '@dr.pogodin',
  '@op-engineering',
  '@react-native[^/]*',
  '@react-navigation',
  '@reduxjs',
  '@noble',
  'gifted-charts-core',
  'immer',
  'react-redux',
  'standard-navigation',
  'uuid',
  'yaml',
];

const defineProject = (platform, testPattern) => ({
  displayName: platform,
  preset: '@react-native/jest-preset',
  haste: {defaultPlatform: platform, platforms: [platform, 'native']},
  roots: ['<rootDir>/src', '<rootDir>/test'],
  testMatch: [testPattern],
  setupFiles: ['<rootDir>/test/setup.js'],
  transformIgnorePatterns: [
    `node_modules/(?!(${PACKAGES_WITH_ES_MODULES.join('|')})/)`,
  ],
});

module.exports = {
  testTimeout: 120000,
  projects: [
    defineProject('ios', '**/*.test.js'),
    defineProject('android', '**/test/platform/*.test.js'),
  ],
};
