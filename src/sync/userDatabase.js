/**
 * One user's part of the device's database. A query reads `records`, `outbox`, `uploads`, `drafts`, `metadata`
 * and `media_cache`, which exist only as the common table expressions that this module adds to it. SQLite
 * flattens them, so the query uses the indexes of the `device_` tables.
 */
import {createListenerSet} from '@utils/createListenerSet';
import {SCOPES_ENTITY} from './liveQuery';
import {listScopes} from './scopes';

const SCOPED_TABLES = ['records', 'media_cache'];
const OWNED_TABLES = ['outbox', 'uploads', 'drafts', 'metadata'];

/** As a parameter of a statement, it stands for the id of the user whose database runs that statement. */
export const OWN_USER_ID = Symbol('ownUserId');

// Literals, because bound parameters would shift the numbers of the query's own.
const quoteText = text => `'${text.replaceAll("'", "''")}'`;

const defineTable = (name, condition) =>
  `${name} AS NOT MATERIALIZED (SELECT * FROM device_${name} WHERE ${condition})`;

const buildWithClause = (userId, scopes) => {
  // The unary plus keeps the condition from influencing the choice of an index.
  const scopeCondition = `+scope IN (${scopes.map(quoteText).join()})`;
  const ownerCondition = `user_id = ${quoteText(userId)}`;
  return `WITH ${[
    ...SCOPED_TABLES.map(name => defineTable(name, scopeCondition)),
    ...OWNED_TABLES.map(name => defineTable(name, ownerCondition)),
  ].join()}`;
};

/** `getUser()` returns the user's current `{id, orgId, role, teamIds}`, or null, which gives access to no scope. */
export const createUserDatabase = (localDatabase, {userId, getUser}) => {
  const scopeListeners = createListenerSet();
  const listOwnScopes = () => (getUser() ? listScopes(getUser()) : []);
  let announcedScopes = listOwnScopes().join();

  const restrictQuery = sql =>
    sql.replace(
      'SELECT',
      () => `${buildWithClause(userId, listOwnScopes())} SELECT`,
    );

  const bindUserId = ([sql, parameters, entities]) => [
    sql,
    parameters?.map(value => (value === OWN_USER_ID ? userId : value)),
    entities,
  ];

  const runTransaction = buildStatements =>
    localDatabase.runTransaction(async () =>
      (await buildStatements()).map(bindUserId),
    );

  return {
    userId,
    getUser,
    listScopes: listOwnScopes,
    selectRows: (sql, parameters) =>
      localDatabase.selectRows(restrictQuery(sql), parameters),
    selectData: (sql, parameters) =>
      localDatabase.selectData(restrictQuery(sql), parameters),
    runTransaction,
    runStatement: (...statement) => runTransaction(() => [statement]),
    waitForWrites: localDatabase.waitForWrites,

    /** `listener` is also called for the writes of other users. */
    subscribeToChanges(listener) {
      const subscriptions = [
        localDatabase.subscribeToChanges(listener),
        scopeListeners.addListener(listener),
      ];
      return () => subscriptions.forEach(unsubscribe => unsubscribe());
    },

    /** Re-runs the live queries if a change of the user's role or teams has changed their scopes. */
    announceScopes() {
      if (announcedScopes !== listOwnScopes().join()) {
        announcedScopes = listOwnScopes().join();
        scopeListeners.notifyListeners(new Set([SCOPES_ENTITY]));
      }
    },
  };
};
