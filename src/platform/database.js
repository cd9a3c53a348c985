import {readdir} from '@dr.pogodin/react-native-fs';
import {open} from '@op-engineering/op-sqlite';
import {DATABASE_DIRECTORY} from '@constants/directories';
import {createDirectory} from './files';

const FILE_SUFFIX = '.sqlite';
const CONNECTION_PRAGMAS = [
  'journal_mode = WAL',
  // Without a limit, the log keeps the size of the largest transaction, which after an upgrade is the whole register.
  'journal_size_limit = 4194304',
  // A committed record must survive a loss of power. On iOS, only fullfsync flushes the storage's cache.
  'synchronous = FULL',
  'fullfsync = ON',
  // Android gives SQLite no temporary directory, so a large sort or statement journal would fail.
  'temp_store = MEMORY',
];

// Android can remount the app in a running process, and a second connection would get SQLITE_BUSY.
const connectionsByName = new Map();

const getConnection = async name => {
  if (!connectionsByName.has(name)) {
    const connection = open({
      name: name + FILE_SUFFIX,
      location: await createDirectory(DATABASE_DIRECTORY),
    });
    for (const pragma of CONNECTION_PRAGMAS) {
      await connection.execute(`PRAGMA ${pragma}`);
    }
    connectionsByName.set(name, connection);
  }
  return connectionsByName.get(name);
};

export const database = {
  async openConnection(name) {
    const connection = await getConnection(name);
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
  },

  async listDatabaseNames() {
    const fileNames = await readdir(await createDirectory(DATABASE_DIRECTORY));
    return fileNames
      .filter(fileName => fileName.endsWith(FILE_SUFFIX))
      .map(fileName => fileName.slice(0, -FILE_SUFFIX.length));
  },

  /** Closes the database and deletes it with its write-ahead log. */
  async deleteDatabase(name) {
    const connection = await getConnection(name);
    connectionsByName.delete(name);
    connection.delete();
  },
};
