const {buildConfig} = require('./support/buildConfig');

module.exports = buildConfig({name: 'e2e'});
