/** Babel's path aliases as a webpack configuration, the only form in which dependency-cruiser reads them. */
const path = require('node:path');
const babelConfig = require('../babel.config');

const [, {alias, cwd}] = babelConfig.overrides[0].plugins.find(
  ([name]) => name === 'module-resolver',
);

module.exports = {
  resolve: {
    alias: Object.fromEntries(
      Object.entries(alias).map(([name, directory]) => [
        name,
        path.resolve(cwd, directory),
      ]),
    ),
    conditionNames: ['react-native', 'import', 'require', 'default'],
    exportsFields: ['exports'],
    mainFields: ['react-native', 'main'],
  },
};
