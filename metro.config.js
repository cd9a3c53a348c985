const {getDefaultConfig, mergeConfig} = require('@react-native/metro-config');

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  resolver: {
    // The server's virtual environment and generated output hold no app code.
    blockList:
      /[\\/](server[\\/](\.venv|\.mypy_cache|var)|test-results)([\\/]|$)/,
  },
});
