/**
 * Re-runs a query after each transaction that can have changed its result. What it depends on is
 * read from the SQL that it ran, so no query declares it. In case of doubt the query is re-run.
 */
import {coalesceCalls} from '@utils/coalesceCalls';
import {RECORD_BY_ID_SQL} from './queries/records';

const countMatches = (sql, pattern) => sql.match(pattern)?.length ?? 0;

const readsEveryEntity = sql =>
  countMatches(sql, /\brecords\b(?!\.)/g) >
  countMatches(sql, /\bentity = ['?]/g);

const readsRecords = ({sql, parameters}, entity, ids) => {
  if (sql === RECORD_BY_ID_SQL) {
    const [readEntity, readId] = parameters;
    return readEntity === entity && ids.has(readId);
  }
  return (
    sql.includes(`'${entity}'`) ||
    parameters.includes(entity) ||
    readsEveryEntity(sql)
  );
};

/** @param {import('./localDatabase').WriteSet} writeSet */
const isReadAffected = (read, {tables, idsByEntity}) =>
  [...tables].some(table => read.sql.includes(table)) ||
  [...idsByEntity].some(([entity, ids]) => readsRecords(read, entity, ids));

/** Calls `onResult` with the result of `runQuery(database)`, now and after each re-run. Returns a function that stops it. */
export const subscribeToQuery = (database, runQuery, {onResult, onError}) => {
  let isSubscribed = true;
  let reads = [];

  // A read is listed before it runs, so a transaction that commits during a run causes another.
  const trackReads =
    select =>
    (sql, parameters = []) => {
      reads.push({sql, parameters});
      return select(sql, parameters);
    };
  const trackedDatabase = {
    userId: database.userId,
    selectRows: trackReads(database.selectRows),
    selectData: trackReads(database.selectData),
  };

  const refreshResult = coalesceCalls(() => {
    reads = [];
    return runQuery(trackedDatabase).then(
      result => isSubscribed && onResult(result),
      onError,
    );
  });

  const unsubscribeFromChanges = database.subscribeToChanges(writeSet => {
    if (reads.some(read => isReadAffected(read, writeSet))) {
      refreshResult();
    }
  });
  refreshResult();

  return () => {
    isSubscribed = false;
    unsubscribeFromChanges();
  };
};
