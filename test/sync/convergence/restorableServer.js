import {execFile} from 'node:child_process';
import {promisify} from 'node:util';
import {createPrivateServer} from '../../e2e/support/privateServer';

// A request costs less under WSGI. The long keep-alive stops the server closing a connection that a client reuses.
const buildGunicornCommand = port => [
  'gunicorn',
  'config.wsgi',
  `--bind=127.0.0.1:${port}`,
  '--threads=4',
  '--keep-alive=600',
  '--timeout=0',
  '--log-level=warning',
];

/**
 * A private server whose backup is a copy of its database. `restore_backup` would take as long as ten schedules,
 * and test/e2e/restore.spec.js covers it.
 */
export const createRestorableServer = async databaseSuffix => {
  const {apiUrl, databaseUrl, stopApi} = await createPrivateServer({
    databaseSuffix,
    buildApiCommand: buildGunicornCommand,
    apiEnvironment: {
      DJANGO_SETTINGS_MODULE: 'convergence_settings',
      // Without a pool, a thread replaces its terminated connection at once.
      DATABASE_POOL_SIZE: '0',
    },
  });
  const maintenanceUrl = new URL(databaseUrl);
  const databaseName = maintenanceUrl.pathname.slice(1);
  const backupName = `${databaseName}_backup`;
  maintenanceUrl.pathname = '/postgres';

  const runStatements = (url, statements) =>
    promisify(execFile)('psql', [
      '--set=ON_ERROR_STOP=1',
      ...statements.map(statement => `--command=${statement}`),
      String(url),
    ]);

  return {
    apiUrl,

    createBackup: () =>
      runStatements(maintenanceUrl, [
        `DROP DATABASE IF EXISTS "${backupName}"`,
        `SELECT pg_terminate_backend(pid) FROM pg_stat_activity WHERE datname = '${databaseName}' AND usename = current_user`,
        `CREATE DATABASE "${backupName}" TEMPLATE "${databaseName}"`,
      ]),

    /** Like `restore_backup`, it starts a new epoch and ends every session. It replays no ledger. */
    async restoreBackup() {
      await runStatements(maintenanceUrl, [
        `DROP DATABASE "${databaseName}" (FORCE)`,
        `ALTER DATABASE "${backupName}" RENAME TO "${databaseName}"`,
      ]);
      await runStatements(databaseUrl, [
        'UPDATE core_writecounter SET epoch = gen_random_uuid()',
        'DELETE FROM accounts_session',
      ]);
    },

    // After SIGTERM, gunicorn would wait for the idle connections.
    stopApi: () => stopApi('SIGINT'),
  };
};
