const {buildConfig} = require('../e2e/support/buildConfig');
const {buildLargeTextState} = require('./largeText');

const config = buildConfig({name: 'screenshots', stackOptions: '--demo'});

const DEVICES = {
  phone: {viewport: {width: 390, height: 844}},
  'large-text': {
    viewport: {width: 390, height: 844},
    storageState: buildLargeTextState(config.use.baseURL),
  },
  small: {viewport: {width: 320, height: 640}},
  landscape: {viewport: {width: 1180, height: 820}},
  portrait: {viewport: {width: 820, height: 1180}},
};

module.exports = {
  ...config,
  projects: Object.entries(DEVICES).map(([name, use]) => ({name, use})),
};
