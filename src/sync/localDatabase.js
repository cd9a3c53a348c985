import {Mutex} from 'async-mutex';
import {throwStorageError} from '@utils/AppError';
import {createListenerSet} from '@utils/createListenerSet';
import {rebuildMigratedRecords} from './recordRebuild';
import {migrateSchema} from './schema';

const DATABASE_NAME = 'device';

/** The `entities` of a write that changes the result of no live query. */
export const NO_ENTITIES = [];

const getChangedEntities = ([sql, , entities]) => {
  if (!entities) {
    throw new Error(`The statement does not list its entities: ${sql}`);
  }
  return entities;
};

/**
 * Opens the SQLite database that all users of the device share. A statement is `[sql, parameters, entities]`,
 * where `entities` lists what it changes. See liveQuery.js for the names.
 */
export const openLocalDatabase = async databaseService => {
  const openConnection = async name => {
    const {selectRows, executeBatch} =
      await databaseService.openConnection(name);
    return {
      selectRows,
      executeBatch: statements =>
        executeBatch(statements).catch(throwStorageError),
    };
  };
  const connection = await openConnection(DATABASE_NAME);
  await migrateSchema(connection, {...databaseService, openConnection});
  const writeMutex = new Mutex();
  const changeListeners = createListenerSet();

  const selectRows = (sql, parameters = []) =>
    connection.selectRows(sql, parameters);

  /** Returns the parsed `data` column of each row. */
  const selectData = async (sql, parameters) =>
    (await selectRows(sql, parameters)).map(row => JSON.parse(row.data));

  /** Commits the statements that `buildStatements` returns. No other write runs between its reads and the commit. */
  const runTransaction = buildStatements =>
    writeMutex.runExclusive(async () => {
      const statements = await buildStatements();
      if (statements.length === 0) {
        return;
      }
      const changedEntities = new Set(statements.flatMap(getChangedEntities));
      await connection.executeBatch(statements);
      if (changedEntities.size > 0) {
        changeListeners.notifyListeners(changedEntities);
      }
    });

  const database = {
    selectRows,
    selectData,
    runTransaction,
    runStatement: (sql, parameters, entities) =>
      runTransaction(() => [[sql, parameters, entities]]),
    /** Resolves when every transaction that has been requested so far has ended. */
    waitForWrites: () => runTransaction(() => []),
    /** Calls `listener(changedEntities)` with a Set after each commit that changes an entity. */
    subscribeToChanges: changeListeners.addListener,
  };
  await rebuildMigratedRecords(database);
  return database;
};
