/** Removes the Node APIs that Hermes and React Native do not provide, so that a use of one fails the test. */
const UNSUPPORTED_PROPERTIES = [
  [global, ['crypto', 'structuredClone', 'TextDecoder']],
  [Array.prototype, ['toSorted']],
  [Object, ['groupBy']],
  [
    Intl,
    [
      'DisplayNames',
      'ListFormat',
      'Locale',
      'PluralRules',
      'RelativeTimeFormat',
      'Segmenter',
      'supportedValuesOf',
    ],
  ],
];

for (const [owner, names] of UNSUPPORTED_PROPERTIES) {
  names.forEach(name => delete owner[name]);
}

// Without this global, react-native-get-random-values assumes a remote debugger and skips its native module.
global.nativeCallSyncHook = () => {};
