const {execFile, spawn} = require('node:child_process');
const {once} = require('node:events');
const fs = require('node:fs');
const net = require('node:net');
const path = require('node:path');
const timers = require('node:timers/promises');
const {promisify} = require('node:util');
const {
  ROOT_DIRECTORY,
  buildServerEnvironment,
} = require('../../../dev/scripts/environment');

const POETRY_RUN = ['-C', 'server', 'run'];
const STARTUP_POLL_INTERVAL_MS = 200;

const findFreePort = async () => {
  const listener = net.createServer().listen(0, '127.0.0.1');
  await once(listener, 'listening');
  const {port} = listener.address();
  await once(listener.close(), 'close');
  return port;
};

const buildUvicornCommand = port => [
  'uvicorn',
  'config.asgi:application',
  `--port=${port}`,
  '--log-level=warning',
];

/**
 * An API process with its own database, media and backups, for a test that destroys them.
 * `apiEnvironment` overrides variables for the API process only.
 */
const createPrivateServer = async ({
  databaseSuffix,
  apiEnvironment,
  buildApiCommand = buildUvicornCommand,
  stdio = 'inherit',
}) => {
  const apiPort = await findFreePort();
  const env = buildServerEnvironment({apiPort, databaseSuffix});
  const options = {cwd: ROOT_DIRECTORY, env: {...env, S3_BUCKET: ''}};
  const apiUrl = `http://127.0.0.1:${apiPort}`;
  let apiProcess = null;
  let apiExit = null;

  const runProgram = (program, programArguments) =>
    promisify(execFile)(program, programArguments, options);
  const runCommand = (...command) =>
    runProgram('poetry', [...POETRY_RUN, 'python', 'manage.py', ...command]);

  const startApi = async () => {
    apiProcess = spawn('poetry', [...POETRY_RUN, ...buildApiCommand(apiPort)], {
      ...options,
      env: {...options.env, ...apiEnvironment},
      stdio,
    });
    apiExit = once(apiProcess, 'exit');
    while (!(await fetch(`${apiUrl}/health`).catch(() => null))) {
      if (apiProcess.exitCode !== null) {
        throw new Error(`The API exited with code ${apiProcess.exitCode}.`);
      }
      await timers.setTimeout(STARTUP_POLL_INTERVAL_MS);
    }
  };

  const stopApi = async (signal = 'SIGTERM') => {
    apiProcess.kill(signal);
    await apiExit;
  };

  fs.rmSync(path.join(env.DATA_DIRECTORY, 'backups'), {
    recursive: true,
    force: true,
  });
  await runCommand('prepare_database', '--reset');
  await startApi();

  return {
    apiUrl,
    databaseUrl: env.DATABASE_URL,
    startApi,
    stopApi,
    createBackup: () => runCommand('create_backup'),
    /** Deletes the database's tables and the media, then restores the newest backup. */
    async restoreBackup() {
      await stopApi();
      await runProgram('psql', [
        '--command=DROP SCHEMA public CASCADE; CREATE SCHEMA public',
        env.DATABASE_URL,
      ]);
      fs.rmSync(env.MEDIA_ROOT, {recursive: true});
      const keyPath = path.join(env.DATA_DIRECTORY, 'backup-key.txt');
      await runCommand('restore_backup', '--key-file', keyPath);
      await startApi();
    },
  };
};

module.exports = {createPrivateServer};
