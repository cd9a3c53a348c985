const {spawnSync} = require('node:child_process');
const path = require('node:path');
const {concurrently} = require('concurrently');
const {ROOT_DIRECTORY} = require('./environment');

const POETRY_RUN = 'poetry -C server run';

/** Runs a Django management command and exits this process if it fails. */
const runManagementCommand = (command, env) => {
  const {status} = spawnSync(`${POETRY_RUN} python manage.py ${command}`, {
    cwd: ROOT_DIRECTORY,
    env,
    shell: true,
    stdio: 'inherit',
  });
  if (status !== 0) {
    process.exit(1);
  }
};

const buildServerCommands = (env, {uvicornOptions = ''} = {}) => [
  {
    name: 'api',
    command: `${POETRY_RUN} uvicorn config.asgi:application --port ${env.API_PORT} --log-level warning ${uvicornOptions}`,
  },
  {
    name: 'worker',
    command: `${POETRY_RUN} celery --quiet --app config worker --pool threads --concurrency 3 --without-mingle --without-gossip`,
  },
  {
    name: 'beat',
    command: `${POETRY_RUN} celery --quiet --app config beat --schedule "${path.join(env.DATA_DIRECTORY, 'beat-schedule')}"`,
  },
];

/** Runs `commands` together. When one exits, or on Ctrl-C, all are stopped. */
const runCommands = (commands, env) =>
  concurrently(
    commands.map(command => ({...command, env})),
    {
      cwd: ROOT_DIRECTORY,
      killOthersOn: ['success', 'failure'],
      padPrefix: true,
    },
  ).result.catch(() => {
    process.exitCode = 1;
  });

module.exports = {buildServerCommands, runCommands, runManagementCommand};
