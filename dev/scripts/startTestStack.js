/**
 * Starts a server, a mail server and the preview for Playwright, on the TEST_ ports.
 * The database is emptied first; with --demo it is a separate one that keeps the demo organisation.
 */
const fs = require('node:fs');
const path = require('node:path');
const {
  CACHE_DIRECTORY,
  ENVIRONMENT,
  buildServerEnvironment,
} = require('./environment');
const {
  buildServerCommands,
  runCommands,
  runManagementCommand,
} = require('./processes');

const hasDemoData = process.argv.includes('--demo');
const mailDirectory = path.join(CACHE_DIRECTORY, 'mail');
const smtpAddress = `127.0.0.1:${ENVIRONMENT.TEST_SMTP_PORT}`;
const env = {
  ...buildServerEnvironment({
    apiPort: ENVIRONMENT.TEST_API_PORT,
    databaseSuffix: hasDemoData ? '_screenshots' : '_e2e',
  }),
  PREVIEW_PORT: ENVIRONMENT.TEST_PREVIEW_PORT,
  EMAIL_URL: `smtp://${smtpAddress}`,
  S3_BUCKET: '',
  // Playwright answers a checklist faster than a person can.
  MIN_SECONDS_PER_PASSED_ITEM: '0',
};

fs.rmSync(mailDirectory, {recursive: true, force: true});
runManagementCommand(
  `prepare_database ${hasDemoData ? '--seed' : '--reset'}`,
  env,
);

runCommands(
  [
    ...buildServerCommands(env),
    {
      name: 'mail',
      command: `poetry -C server run aiosmtpd --nosetuid --listen ${smtpAddress} --class aiosmtpd.handlers.Mailbox "${mailDirectory}"`,
    },
    {name: 'preview', command: 'node dev/scripts/servePreview.js --release'},
  ],
  env,
);
