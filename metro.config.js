const fs = require('node:fs');
const path = require('node:path');
const {parseEnv} = require('node:util');
const {getDefaultConfig, mergeConfig} = require('@react-native/metro-config');

const readEnvironmentFiles = () =>
  fs
    .readdirSync(__dirname)
    .filter(fileName => /^\.env(\.|$)/.test(fileName))
    .map(fileName =>
      parseEnv(fs.readFileSync(path.join(__dirname, fileName), 'utf8')),
    );

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  // Babel inlines API_URL into index.js, whose cache key would otherwise not change with it.
  cacheVersion: [process.env, ...readEnvironmentFiles()]
    .map(variables => variables.API_URL)
    .join(),
  resolver: {
    // The server's virtual environment and generated output hold no app code.
    blockList:
      /[\\/](server[\\/](\.venv|\.mypy_cache|var)|test-results)([\\/]|$)/,
  },
});
