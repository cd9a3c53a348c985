import {Mutex} from 'async-mutex';
import {AppError} from '@utils/AppError';
import {createListenerSet} from '@utils/createListenerSet';
import {migrateSchema} from './schema';

/**
 * What a transaction writes: single rows of `records` in `idsByEntity`, and anything else as its table.
 * @typedef {{tables: Set<string>, idsByEntity: Map<string, Set<string>>}} WriteSet
 */

/** The transaction options for a write that no live query needs to see. */
export const SILENT = {isSilent: true};

const WRITTEN_TABLE_PATTERN = /\b(?:INTO|UPDATE|FROM)\s+([a-z_]+)/;

/** @returns {WriteSet} */
const buildWriteSet = statements => {
  const tables = new Set();
  const idsByEntity = new Map();
  for (const [sql, , recordKey] of statements) {
    if (recordKey) {
      const ids = idsByEntity.get(recordKey.entity) ?? new Set();
      idsByEntity.set(recordKey.entity, ids.add(recordKey.id));
    } else {
      tables.add(sql.match(WRITTEN_TABLE_PATTERN)[1]);
    }
  }
  return {tables, idsByEntity};
};

/**
 * Opens the SQLite database of one user. A statement is `[sql, parameters?, recordKey?]`,
 * where `recordKey` is the `{entity, id}` of the only row of `records` that it writes.
 */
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
   * between its reads and the commit. `isSilent` notifies no listener, and
   * `isSilentUnlessRecordsChange` notifies them only if a row of `records` is written.
   */
  const runTransaction = (
    buildStatements,
    {isSilent = false, isSilentUnlessRecordsChange = false} = {},
  ) =>
    writeMutex.runExclusive(async () => {
      const statements = await buildStatements();
      if (statements.length === 0) {
        return;
      }
      const writeSet = buildWriteSet(statements);
      await executeBatch(statements);
      const skipsListeners =
        isSilent ||
        (isSilentUnlessRecordsChange && writeSet.idsByEntity.size === 0);
      if (!skipsListeners) {
        changeListeners.notifyListeners(writeSet);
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
    /** Calls `listener(writeSet)` after each commit. */
    subscribeToChanges: changeListeners.addListener,
  };
};
