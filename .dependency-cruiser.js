/** The app's import rules. docs/architecture.md describes the layers. */

// A feature imports only features of a later row, so feature directories cannot form a cycle.
// A feature that is not listed imports no other feature.
const FEATURE_LAYERS = [
  ['Home', 'Assets', 'Settings'],
  ['Insights', 'Users', 'Privacy', 'Imports', 'Templates'],
  ['Assignments'],
  ['Rounds'],
  ['Inspections', 'Loans', 'Audit', 'Identify'],
];

const FEATURE_ROOT = '^src/Screens/(?:BottomTabs|MainStack)';
const PURE_UTILS = '^src/utils/[^/]+$';
const REACT_PACKAGES =
  '^node_modules/(react|react-redux|react-i18next|react-native[^/]*|@react-[^/]+)/';

const buildFeaturePattern = names => `${FEATURE_ROOT}/(${names.join('|')})/`;

const featureLayerRules = FEATURE_LAYERS.map((names, index) => ({
  name: 'feature-imports-only-later-layers',
  from: {path: buildFeaturePattern(names)},
  to: {
    path: buildFeaturePattern(FEATURE_LAYERS.slice(0, index + 1).flat()),
    pathNot: `${FEATURE_ROOT}/$1/`,
  },
}));

const rules = [
  {name: 'no-module-cycle', from: {}, to: {circular: true}},
  {
    name: 'no-unresolved-import',
    from: {},
    // Babel replaces `@env` with the values of `.env`.
    to: {couldNotResolve: true, pathNot: '^@env$'},
  },
  {
    name: 'domain-imports-only-pure-modules',
    from: {path: ['^src/domain/', PURE_UTILS]},
    to: {
      path: ['^src/', REACT_PACKAGES],
      pathNot: ['^src/(domain|Constants|Translations)/', PURE_UTILS],
    },
  },
  {
    name: 'data-layers-import-no-user-interface',
    from: {path: '^src/(api|platform|redux|sync)/'},
    to: {path: '^src/(components|navigations|Providers|utils/Hooks)/'},
  },
  {
    name: 'only-navigations-import-screens',
    from: {path: '^src/', pathNot: '^src/(navigations|Screens)/'},
    to: {path: '^src/Screens/'},
  },
  ...featureLayerRules,
  {
    name: 'unlisted-feature-imports-no-feature',
    from: {
      path: `${FEATURE_ROOT}/([^/]+)/`,
      pathNot: buildFeaturePattern(FEATURE_LAYERS.flat()),
    },
    to: {path: `${FEATURE_ROOT}/`, pathNot: `${FEATURE_ROOT}/$1/`},
  },
];

module.exports = {
  forbidden: rules.map(rule => ({severity: 'error', ...rule})),
  options: {
    doNotFollow: {path: 'node_modules'},
    webpackConfig: {fileName: 'dev/resolveOptions.js'},
  },
};
