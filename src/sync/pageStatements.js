/** Stores one page of `GET /sync` together with its cursors. */
import {getCurrentTime} from '@utils/clock';
import {NO_ENTITIES} from './localDatabase';
import {buildReplay} from './outboxStore';
import {buildOverlayRemoval} from './overlayRemoval';
import {isRegisterScope, isStaffWorkScope} from './scopes';
import {buildScopeDeletion, buildScopeStatement} from './scopeStates';
import {buildWorkingSetStatements, listCopies} from './workingSet';

/**
 * @typedef {object} PageContext
 * @property {import('@api/schema').components['schemas']['SyncPage']} page
 * @property {import('./scopeStates').ScopeState[]} storedStates
 * @property {object[]} acknowledgedEntries the outbox entries whose effects the page is certain to have
 * @property {(userId: string) => boolean} canSend
 */

const SCOPE_LIFETIME_MS = 7 * 24 * 60 * 60 * 1000;

const listPulledScopes = page => page.scopes.map(({name}) => name);

const selectTombstones = async (database, condition, parameters) => {
  const rows = await database.selectRows(
    `SELECT scope, entity, id FROM device_records WHERE ${condition}`,
    parameters,
  );
  return rows.map(row => ({...row, record: null}));
};

/** The last page of a full pull removes the stored records that the pull has not resent. */
const buildScopeUpdate = async (
  database,
  {name, cursor, startsFullPull},
  {page, storedStates},
) => {
  const storedState = storedStates.find(state => state.name === name);
  const isFullPull = startsFullPull || Boolean(storedState?.isFullPull);
  const statements = [
    buildScopeStatement({
      name,
      cursor,
      epoch: page.epoch,
      isFullPull: isFullPull && page.hasMore,
      lastSyncedAt: page.hasMore
        ? (storedState?.lastSyncedAt ?? null)
        : getCurrentTime(),
      pulledAtMs: Date.parse(page.serverTime),
    }),
  ];
  if (startsFullPull) {
    statements.push([
      'UPDATE device_records SET is_obsolete = 1 WHERE scope = ?',
      [name],
      NO_ENTITIES,
    ]);
  }
  const changes =
    isFullPull && !page.hasMore
      ? await selectTombstones(database, 'scope = ? AND (is_obsolete OR ?)', [
          name,
          Number(startsFullPull),
        ])
      : [];
  return {statements, changes};
};

/**
 * Deletes the private scopes that nobody has pulled for `SCOPE_LIFETIME_MS`, so that no user sees
 * outdated qualifications beside a current register, and the records of past users do not accumulate.
 */
const buildScopeExpiry = async (database, {page, storedStates}) => {
  const minPulledAtMs = Date.parse(page.serverTime) - SCOPE_LIFETIME_MS;
  const scopes = storedStates
    .filter(({pulledAtMs}) => pulledAtMs < minPulledAtMs)
    .map(({name}) => name)
    .filter(
      name => !isRegisterScope(name) && !listPulledScopes(page).includes(name),
    );
  if (scopes.length === 0) {
    return {};
  }
  return {
    statements: scopes.map(buildScopeDeletion),
    changes: await selectTombstones(
      database,
      'scope IN (SELECT value FROM json_each(?))',
      [JSON.stringify(scopes)],
    ),
  };
};

/** An assignment has one assignee, so its copy in the scope of any other user or team is outdated. */
const buildReassignment = async (database, {page}) => {
  const assignments = page.changes.filter(
    ({scope, entity, record}) =>
      entity === 'assignment' && record && isStaffWorkScope(scope),
  );
  return {
    changes: (await listCopies(database, assignments))
      .filter(({scope}) => isStaffWorkScope(scope))
      .map(({scope, entity, id}) => ({scope, entity, id, record: null})),
  };
};

const isServerRestored = ({page, storedStates}) => {
  const registerScope = listPulledScopes(page).find(isRegisterScope);
  const epoch = storedStates.find(({name}) => name === registerScope)?.epoch;
  return Boolean(epoch) && epoch !== page.epoch;
};

const buildOutboxUpdate = (database, context) => {
  const {page, acknowledgedEntries, canSend} = context;
  if (isServerRestored(context)) {
    return buildReplay(database, {orgId: database.getUser().orgId, canSend});
  }
  return page.hasMore
    ? {}
    : buildOverlayRemoval(
        database,
        acknowledgedEntries,
        listPulledScopes(page),
      );
};

/** @param {PageContext} context */
export const buildPageStatements = async (database, context) => {
  const {page} = context;
  // Where two updates change the same record, the later one applies.
  const updates = await Promise.all([
    buildOutboxUpdate(database, context),
    buildScopeExpiry(database, context),
    buildReassignment(database, context),
    ...page.scopes.map(scope => buildScopeUpdate(database, scope, context)),
    {changes: page.changes},
  ]);
  return [
    ...updates.flatMap(({statements = []}) => statements),
    ...(await buildWorkingSetStatements(database, {
      changes: updates.flatMap(({changes = []}) => changes),
      sources: updates.flatMap(({sources = []}) => sources),
    })),
  ];
};
