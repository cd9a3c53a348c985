const fs = require('node:fs');
const path = require('node:path');
const {parseEnv} = require('node:util');

const ROOT_DIRECTORY = path.resolve(__dirname, '../..');
const CACHE_DIRECTORY = path.join(ROOT_DIRECTORY, '.cache');

const readEnvironmentFile = fileName => {
  const filePath = path.join(ROOT_DIRECTORY, fileName);
  return fs.existsSync(filePath)
    ? parseEnv(fs.readFileSync(filePath, 'utf8'))
    : {};
};

/** The process environment overrides .env, which overrides .env.example. */
const ENVIRONMENT = {
  ...readEnvironmentFile('.env.example'),
  ...readEnvironmentFile('.env'),
  ...process.env,
};

/** Returns the environment of a local server whose database name ends with `databaseSuffix`. */
const buildServerEnvironment = ({apiPort, databaseSuffix = ''}) => {
  const databaseUrl = new URL(ENVIRONMENT.DATABASE_URL);
  databaseUrl.pathname += databaseSuffix;
  const dataDirectory = path.join(CACHE_DIRECTORY, databaseUrl.pathname);
  fs.mkdirSync(dataDirectory, {recursive: true});
  return {
    SECRET_KEY: 'development-only-'.repeat(4),
    EMAIL_URL: 'consolemail://',
    ALLOW_ORGANISATION_SIGNUP: 'true',
    ...ENVIRONMENT,
    DATABASE_URL: databaseUrl.href,
    API_PORT: apiPort,
    PUBLIC_URL: `http://localhost:${apiPort}`,
    PROXY_COUNT: '0',
    DATA_DIRECTORY: dataDirectory,
    MEDIA_ROOT: path.join(dataDirectory, 'media'),
    DJANGO_SETTINGS_MODULE: 'development_settings',
    PYTHONPATH: path.join(ROOT_DIRECTORY, 'dev/server'),
    PYTHONUNBUFFERED: '1',
  };
};

module.exports = {
  CACHE_DIRECTORY,
  ENVIRONMENT,
  ROOT_DIRECTORY,
  buildServerEnvironment,
};
