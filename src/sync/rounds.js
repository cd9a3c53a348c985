/**
 * A round stores only its scope. Its progress is derived from the outbox, so submitting an
 * inspection advances it in the same transaction.
 *
 * @typedef {{isAssigned: true} | {siteId: string, category?: string}} RoundScope
 * @typedef {{assetId: string, templateId?: string, assignmentId?: string}} PendingInspection
 */
import {buildMetadataStatement, getMetadata} from './metadata';
import {listAssetIds} from './queries/assets';
import {listAssignments} from './queries/assignments';

const ROUND_KEY = 'round';

/** @param {RoundScope} scope */
export const startRound = (database, scope) =>
  database.runTransaction(async () => {
    const [{afterSequence}] = await database.selectRows(
      'SELECT coalesce(max(sequence), 0) AS afterSequence FROM outbox',
    );
    return [buildMetadataStatement(ROUND_KEY, {scope, afterSequence})];
  });

export const endRound = database =>
  database.runTransaction(() => [buildMetadataStatement(ROUND_KEY, null)]);

const listInspectionsAfter = (database, sequence) =>
  database.selectRows(
    `SELECT id, asset_id AS assetId, body ->> 'templateId' AS templateId FROM outbox
     WHERE sequence > ? AND kind = 'inspection' AND state != 'refused' ORDER BY sequence DESC`,
    [sequence],
    ['outboxEntry'],
  );

const getSiteProgress = async (database, scope, inspections) => {
  const inspectedIds = new Set(inspections.map(({assetId}) => assetId));
  const assetIds = await listAssetIds(database, scope);
  const pending = assetIds
    .filter(id => !inspectedIds.has(id))
    .map(assetId => ({assetId}));
  return {pending, doneCount: assetIds.length - pending.length};
};

const buildInspectionKey = ({assetId, templateId}) =>
  `${assetId}:${templateId}`;

const getAssignedProgress = async (database, filters, inspections) => {
  const doneKeys = new Set(inspections.map(buildInspectionKey));
  const assignments = [
    ...(await listAssignments(database, {...filters, period: 'overdue'})),
    ...(await listAssignments(database, {...filters, period: 'today'})),
  ];
  const pending = assignments
    .filter(assignment => !doneKeys.has(buildInspectionKey(assignment)))
    .map(({id, assetId, templateId}) => ({
      assetId,
      templateId,
      assignmentId: id,
    }));
  return {pending, doneCount: doneKeys.size};
};

/**
 * Resolves to null if no round is open. `inspections` are those submitted during it, the latest first.
 * @param assignmentFilters the user's `assignee` filter, and optionally `nowMs`
 * @returns {Promise<?{scope: RoundScope, inspections: object[], pending: PendingInspection[], doneCount: number, totalCount: number}>}
 */
export const getRound = async (database, assignmentFilters) => {
  const storedRound = await getMetadata(database, ROUND_KEY);
  if (!storedRound) {
    return null;
  }
  const {scope, afterSequence} = storedRound;
  const inspections = await listInspectionsAfter(database, afterSequence);
  const {pending, doneCount} = await (scope.isAssigned
    ? getAssignedProgress(database, assignmentFilters, inspections)
    : getSiteProgress(database, scope, inspections));
  return {
    scope,
    inspections,
    pending,
    doneCount,
    totalCount: doneCount + pending.length,
  };
};
