/**
 * Each read of a live query lists the entities that it depends on, as in
 * `selectData(sql, parameters, ['loan', 'asset'])`, and each write lists those that it changes.
 * A name is a replicated entity (`asset`), one record (`asset:<id>`), or one of
 * `outboxEntry`, `upload`, `draft` and `metadata`.
 */
import {coalesceCalls} from '@utils/coalesceCalls';

/** Stands for the `entities` of a read that lists none, so that its result cannot go stale. */
const ANY_ENTITY = '*';

/** Changes when a user gains or loses a scope. Every query depends on it. */
export const SCOPES_ENTITY = 'scopes';

/**
 * Calls `onResult` with the result of `runQuery(database)`, now and after each commit that
 * changes one of its entities. Returns a function that ends the subscription.
 */
export const subscribeToQuery = (database, runQuery, {onResult, onError}) => {
  let isSubscribed = true;
  let queriedEntities = [];

  // Entities are recorded before the read runs, so a commit during a run causes another run.
  const trackEntities =
    select =>
    (sql, parameters, entities = [ANY_ENTITY]) => {
      queriedEntities.push(...entities);
      return select(sql, parameters);
    };
  const trackedDatabase = {
    userId: database.userId,
    selectRows: trackEntities(database.selectRows),
    selectData: trackEntities(database.selectData),
  };

  const refreshResult = coalesceCalls(() => {
    queriedEntities = [SCOPES_ENTITY];
    return runQuery(trackedDatabase).then(
      result => isSubscribed && onResult(result),
      onError,
    );
  });

  const unsubscribeFromChanges = database.subscribeToChanges(
    changedEntities => {
      const isChanged = entity =>
        entity === ANY_ENTITY || changedEntities.has(entity);
      if (queriedEntities.some(isChanged)) {
        refreshResult();
      }
    },
  );
  refreshResult();

  return () => {
    isSubscribed = false;
    unsubscribeFromChanges();
  };
};
