import {getCurrentTime, requestWithClockSync} from '@utils/clock';
import {NO_ENTITIES} from './localDatabase';
import {buildMetadataStatement, getMetadata} from './metadata';
import {
  buildReplay,
  buildOverlayRemoval,
  getAcknowledgedSourceIds,
} from './outboxStore';
import {buildWorkingSetStatements} from './workingSet';

/** @typedef {import('@api/schema').components['schemas']['SyncPage']} SyncPage */

const PULL_STATE_KEY = 'pullState';
const NO_UPDATE = {statements: [], sources: []};

/** @returns {Promise<{cursor?: string, epoch?: string, isFullPull?: boolean, lastSyncedAt?: number}>} */
export const getPullState = async database =>
  (await getMetadata(database, PULL_STATE_KEY)) ?? {};

/** Returns tombstones for the stored records that a full pull has not resent before its last page. */
const getObsoleteChanges = async (database, isSinglePage) => {
  const rows = await database.selectRows(
    'SELECT entity, id FROM records WHERE is_obsolete OR ?',
    [Number(isSinglePage)],
  );
  return rows.map(row => ({...row, record: null}));
};

const isServerRestored = (page, state) =>
  Boolean(state.epoch) && page.epoch !== state.epoch;

/** @param {SyncPage} page */
const buildPageStatements = async (
  database,
  {page, state, acknowledgedIds},
) => {
  const isFirstPage = page.fullPullRowCount !== null;
  const isFullPull = isFirstPage || Boolean(state.isFullPull);
  const isLastPage = !page.hasMore;

  const replay = isServerRestored(page, state)
    ? await buildReplay(database)
    : NO_UPDATE;
  const overlayRemoval = isLastPage
    ? buildOverlayRemoval(acknowledgedIds)
    : NO_UPDATE;
  const obsoleteChanges =
    isFullPull && isLastPage
      ? await getObsoleteChanges(database, isFirstPage)
      : [];

  return [
    ...(isFirstPage
      ? [['UPDATE records SET is_obsolete = 1', [], NO_ENTITIES]]
      : []),
    ...replay.statements,
    ...overlayRemoval.statements,
    ...(await buildWorkingSetStatements(database, {
      changes: [...obsoleteChanges, ...page.changes],
      sources: [...replay.sources, ...overlayRemoval.sources],
    })),
    buildMetadataStatement(
      PULL_STATE_KEY,
      {
        cursor: page.cursor,
        epoch: page.epoch,
        isFullPull: isFullPull && !isLastPage,
        lastSyncedAt: isLastPage ? getCurrentTime() : state.lastSyncedAt,
      },
      NO_ENTITIES,
    ),
  ];
};

/** Pulls until the working set is current. Each page commits together with its cursor. */
export const pullAllPages = async ({database, httpClient, onPage}) => {
  // Read before the first request: only these entries' effects are certain to be in the response.
  let acknowledgedIds = await getAcknowledgedSourceIds(database);
  let hasMore = true;
  while (hasMore) {
    const state = await getPullState(database);
    /** @type {SyncPage} */
    const page = await requestWithClockSync(() =>
      httpClient.sendRequest({url: '/sync', params: {cursor: state.cursor}}),
    );
    if (isServerRestored(page, state)) {
      acknowledgedIds = [];
    }
    await database.runTransaction(() =>
      buildPageStatements(database, {page, state, acknowledgedIds}),
    );
    await onPage(page);
    hasMore = page.hasMore;
  }
};
