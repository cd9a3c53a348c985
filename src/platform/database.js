import {open} from '@op-engineering/op-sqlite';
import {createDirectory} from './files';

const CONNECTION_PRAGMAS = [
  'journal_mode = WAL',
  // A committed record must survive a loss of power. On iOS, only fullfsync flushes the storage's cache.
  'synchronous = FULL',
  'fullfsync = ON',
  // Android gives SQLite no temporary directory, so a large sort or statement journal would fail.
  'temp_store = MEMORY',
];

// Android can remount the app in a running process, and a second connection would get SQLITE_BUSY.
const connectionsByName = new Map();

const createConnection = async name => {
  const connection = open({
    name: `${name}.sqlite`,
    location: await createDirectory('databases'),
  });
  for (const pragma of CONNECTION_PRAGMAS) {
    await connection.execute(`PRAGMA ${pragma}`);
  }
  return {
    selectRows: async (sql, parameters) =>
      (await connection.execute(sql, parameters)).rows,

    /**
     * Runs `[sql, parameters?]` statements in one transaction. The connection's only worker thread
     * runs it as one task, so no read sees it partly applied.
     */
    async executeBatch(statements) {
      await connection.executeBatch(
        // The native module throws if `parameters` is present and undefined.
        statements.map(([sql, parameters = []]) => [sql, parameters]),
      );
    },
  };
};

export const database = {
  async openConnection(name) {
    if (!connectionsByName.has(name)) {
      connectionsByName.set(name, await createConnection(name));
    }
    return connectionsByName.get(name);
  },
};
