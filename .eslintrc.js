const NATIVE_ONLY_PACKAGES = [
  '@dr.pogodin/react-native-fs',
  '@op-engineering/op-sqlite',
  '@react-native-community/netinfo',
  '@react-native-documents/picker',
  'react-native-background-fetch',
  'react-native-biometrics',
  'react-native-blob-util',
  'react-native-camera-kit-no-google',
  'react-native-date-picker',
  'react-native-geolocation-service',
  'react-native-image-picker',
  'react-native-keychain',
  'react-native-notify-kit',
  'react-native-permissions',
  'react-native-share',
  'react-native-signature-canvas',
];

const DEVELOPMENT_IMPORTS = {
  group: ['**/dev/**', '**/test/**', 'react-dom', 'react-native-web'],
  message: 'The phone app must not import development or browser code.',
};

const NATIVE_IMPORTS = {
  group: [...NATIVE_ONLY_PACKAGES, '**/platform', '**/platform/**'],
  message: 'Use usePlatformServices(); only index.js imports src/platform.',
};

const TIME_ZONE_DATA_IMPORT = {
  name: 'moment-timezone',
  message: 'It loads the data of every zone. Use moment or @utils/timeZones.',
};

const CLOCK_MESSAGE = "The device's clock may be wrong. Use @utils/clock.";

module.exports = {
  root: true,
  extends: '@react-native',
  env: {es2022: true},
  ignorePatterns: [
    '!.*.js',
    '/.cache/',
    '/server/',
    '/test-results/',
    '/vendor/',
    '/src/api/schema.d.ts',
  ],
  rules: {'no-unused-vars': ['error', {ignoreRestSiblings: true}]},
  overrides: [
    {
      files: ['./index.js', './App.js', 'src/**'],
      rules: {
        'no-restricted-globals': [
          'error',
          'document',
          'indexedDB',
          'localStorage',
          'location',
          'navigator',
          'window',
        ],
        'no-restricted-imports': [
          'error',
          {
            paths: [TIME_ZONE_DATA_IMPORT],
            patterns: [DEVELOPMENT_IMPORTS, NATIVE_IMPORTS],
          },
        ],
        'no-restricted-syntax': [
          'error',
          {
            selector: "Literal[value='web'], Property[key.name='web']",
            message: 'The phone app must not branch on the web platform.',
          },
          {
            selector:
              ":matches(NewExpression[callee.name='Date'], CallExpression[callee.name='moment'])[arguments.length=0]",
            message: CLOCK_MESSAGE,
          },
        ],
        'react-native/no-raw-text': ['error', {skip: ['AppText']}],
      },
    },
    {
      files: ['./index.js', 'src/platform/**'],
      rules: {
        'no-restricted-imports': ['error', {patterns: [DEVELOPMENT_IMPORTS]}],
      },
    },
    {
      files: ['src/**'],
      // These correct the clock, measure durations, or set the system's alarms.
      excludedFiles: [
        'src/utils/clock.js',
        'src/platform/**',
        '**/useDragReorder.js',
      ],
      rules: {
        'no-restricted-properties': [
          'error',
          {object: 'Date', property: 'now', message: CLOCK_MESSAGE},
        ],
      },
    },
    {
      files: ['src/**/*.web.js'],
      rules: {
        'no-restricted-syntax': [
          'error',
          {
            selector: 'Program',
            message: 'Inject a stand-in from dev/index.js instead.',
          },
        ],
      },
    },
    {files: ['dev/**', 'test/**'], env: {browser: true, node: true}},
    {files: ['test/**'], excludedFiles: ['*.spec.js'], env: {jest: true}},
  ],
};
