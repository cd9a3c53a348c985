import {Mutex} from 'async-mutex';
import {AppError} from '@utils/AppError';
import {createListenerSet} from '@utils/createListenerSet';
import {migrateSchema} from './schema';

/** Opens the SQLite database of one user. A statement is `[sql, parameters?]`. */
export const openLocalDatabase = async (databaseService, userId) => {
  const connection = await databaseService.openConnection(`user-${userId}`);
  const executeBatch = statements =>
    connection.executeBatch(statements).catch(error => {
      throw new AppError('storage_failed', error.message);
    });
  await migrateSchema({...connection, executeBatch});
  const writeMutex = new Mutex();
  const changeListeners = createListenerSet();

  const selectRows = (sql, parameters = []) =>
    connection.selectRows(sql, parameters);

  /** Returns the parsed `data` column of each row. */
  const selectData = async (sql, parameters) =>
    (await selectRows(sql, parameters)).map(row => JSON.parse(row.data));

  /**
   * Commits the statements that `buildStatements` returns. No other write runs
   * between its reads and the commit. `isSilent` skips the re-run of queries.
   */
  const runTransaction = (buildStatements, {isSilent = false} = {}) =>
    writeMutex.runExclusive(async () => {
      const statements = await buildStatements();
      if (statements.length === 0) {
        return;
      }
      await executeBatch(statements);
      if (!isSilent) {
        changeListeners.notifyListeners();
      }
    });

  return {
    userId,
    selectRows,
    selectData,
    runTransaction,
    runStatement: (sql, parameters, options) =>
      runTransaction(() => [[sql, parameters]], options),
    /** Resolves when every transaction that has been requested so far has ended. */
    waitForWrites: () => runTransaction(() => []),
    subscribeToChanges: changeListeners.addListener,
  };
};
