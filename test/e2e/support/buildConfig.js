const os = require('node:os');
const path = require('node:path');
const which = require('which');
const {
  ENVIRONMENT,
  ROOT_DIRECTORY,
} = require('../../../dev/scripts/environment');

const CHROMIUM_COMMANDS = [
  'chromium-headless-shell',
  'chromium',
  'chromium-browser',
  'google-chrome',
];

/** Undefined makes Playwright use its own browser. */
const findChromium = () =>
  ENVIRONMENT.CHROMIUM_PATH ??
  CHROMIUM_COMMANDS.map(command => which.sync(command, {nothrow: true})).find(
    Boolean,
  );

/** The Playwright settings that the end-to-end tests and the screenshots share. */
const buildConfig = ({name, stackOptions = ''}) => ({
  outputDir: path.join(ROOT_DIRECTORY, 'test-results', name),
  reporter: 'list',
  fullyParallel: true,
  workers: os.availableParallelism() > 2 ? 3 : 2,
  forbidOnly: Boolean(process.env.CI),
  // A test that passes only on its retry is reported as flaky.
  retries: process.env.CI ? 1 : 0,
  timeout: 180000,
  expect: {timeout: 20000},
  use: {
    baseURL: `http://127.0.0.1:${ENVIRONMENT.TEST_PREVIEW_PORT}`,
    viewport: {width: 390, height: 844},
    locale: 'en-GB',
    timezoneId: 'Europe/London',
    actionTimeout: 20000,
    screenshot: 'only-on-failure',
    launchOptions: {executablePath: findChromium(), args: ['--disable-gpu']},
  },
  webServer: {
    command: `node dev/scripts/startTestStack.js ${stackOptions}`,
    cwd: ROOT_DIRECTORY,
    url: `http://127.0.0.1:${ENVIRONMENT.TEST_PREVIEW_PORT}/preview`,
    timeout: 600000,
    stdout: 'pipe',
  },
});

module.exports = {buildConfig};
