import initSqlJs from 'sql.js';
import {createSqlJsDatabase} from '../../../dev/standIns/sqlJsDatabase';

export const sqlJsPromise = initSqlJs();

const connectionsByName = new Map();

// The adapter keeps its connections open, so each test gets empty databases behind them.
beforeEach(() => connectionsByName.clear());

/** The files of the open databases, as the native `readDir` lists them. */
export const listDatabaseFiles = async () =>
  [...connectionsByName.keys()].flatMap(name => [
    {name},
    {name: `${name}-wal`},
  ]);

export const createSqliteModule = () => {
  const sqlJsDatabase = createSqlJsDatabase({
    sqlJsPromise,
    readBytes() {},
    writeBytes() {},
    assertWritable() {},
  });

  const openDatabase = ({name}) => {
    const getConnection = () => {
      if (!connectionsByName.has(name)) {
        connectionsByName.set(name, sqlJsDatabase.openConnection(name));
      }
      return connectionsByName.get(name);
    };
    return {
      execute: async (sql, parameters) => ({
        rows: await (await getConnection()).selectRows(sql, parameters),
      }),
      async executeBatch(statements) {
        if (statements.some(statement => statement.includes(undefined))) {
          throw new Error('Value is undefined, expected an Object');
        }
        await (await getConnection()).executeBatch(statements);
      },
      delete: () => connectionsByName.delete(name),
      flushPendingReactiveQueries() {},
    };
  };

  return {
    install() {
      global.__OPSQLiteProxy = {open: openDatabase};
      return true;
    },
  };
};

/** As on iOS, a copy or move fails if its destination exists, and `unlink` fails if its path does not. */
export const createFileSystemModule = () => {
  const base64ByPath = new Map();
  const listFilePaths = parentPath =>
    [...base64ByPath.keys()].filter(path =>
      `${path}/`.startsWith(`${parentPath}/`),
    );

  const copyFile = async (sourcePath, destinationPath) => {
    if (!base64ByPath.has(sourcePath) || base64ByPath.has(destinationPath)) {
      throw new Error(`Cannot copy ${sourcePath} to ${destinationPath}.`);
    }
    base64ByPath.set(destinationPath, base64ByPath.get(sourcePath));
  };

  return {
    copyFile,
    getConstants: () => ({
      CachesDirectoryPath: '/app/cache',
      DocumentDirectoryPath: '/app/documents',
    }),
    exists: async path => listFilePaths(path).length > 0,
    mkdir: jest.fn(async () => {}),
    stat: async path => ({
      size: Buffer.byteLength(base64ByPath.get(path), 'base64'),
    }),
    writeFile: async (path, base64) => base64ByPath.set(path, base64),
    async moveFile(sourcePath, destinationPath) {
      await copyFile(sourcePath, destinationPath);
      base64ByPath.delete(sourcePath);
    },
    async unlink(parentPath) {
      const paths = listFilePaths(parentPath);
      if (paths.length === 0) {
        throw new Error(`ENOENT: ${parentPath}`);
      }
      paths.forEach(path => base64ByPath.delete(path));
    },
  };
};
