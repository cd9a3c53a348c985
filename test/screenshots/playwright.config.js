const {buildConfig} = require('../e2e/support/buildConfig');

const VIEWPORTS = {
  phone: {width: 390, height: 844},
  'large-text': {width: 390, height: 844},
  small: {width: 320, height: 640},
  landscape: {width: 1180, height: 820},
  portrait: {width: 820, height: 1180},
};

module.exports = {
  ...buildConfig({name: 'screenshots', stackOptions: '--demo'}),
  projects: Object.entries(VIEWPORTS).map(([name, viewport]) => ({
    name,
    use: {viewport},
  })),
};
