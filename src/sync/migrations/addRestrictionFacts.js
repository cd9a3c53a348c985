/**
 * Gives the assets and overlays that versions before 1.2.0 stored the facts that `listRestrictions` reads.
 * They are derived from what the device holds, and the next pull replaces them with the server's.
 * This is a released migration, so it imports no rule that a later version may change.
 */

const DAY_MS = 24 * 60 * 60 * 1000;
const UNSERVICEABLE_SCORE = 1;

const listServerRecords = async (connection, entity) => {
  const rows = await connection.selectRows(
    'SELECT server_data FROM records WHERE entity = ? AND server_data IS NOT NULL',
    [entity],
  );
  return rows.map(row => JSON.parse(row.server_data));
};

/** Each group is sorted by `timeField`, earliest first. */
const groupByAssetId = (records, timeField) => {
  const sortedRecords = [...records].sort(
    (first, second) =>
      Date.parse(first[timeField]) - Date.parse(second[timeField]),
  );
  const recordsByAssetId = {};
  for (const record of sortedRecords) {
    recordsByAssetId[record.assetId] ??= [];
    recordsByAssetId[record.assetId].push(record);
  }
  return recordsByAssetId;
};

/** Whether an inspection with an N/A answer counts depends on the template's items, so it waits for the server. */
const hasNotApplicableAnswer = ({answers = []}) =>
  answers.some(({value}) => value === 'na');

/** The device has the answers of only the inspections that it submitted and still retains. */
const listUnconfirmedInspectionIds = async connection => {
  const rows = await connection.selectRows(
    "SELECT id, body FROM outbox WHERE kind = 'inspection'",
    [],
  );
  return rows
    .filter(row => hasNotApplicableAnswer(JSON.parse(row.body)))
    .map(row => row.id);
};

/** The device knows only the latest inspection. `lastCheckAt` without `lastCheck` is an imported pass. */
const getLastPassedAt = (
  {lastCheck, lastCheckAt},
  {templateName, unconfirmedIds},
) => {
  const isPass =
    !lastCheck ||
    (lastCheck.result === 'pass' &&
      lastCheck.conditionScore !== UNSERVICEABLE_SCORE &&
      lastCheck.templateName === templateName &&
      !unconfirmedIds.includes(lastCheck.inspectionId));
  return isPass ? (lastCheckAt ?? null) : null;
};

const getDueReason = ({returnedToServiceAt}, lastPassedAt) => {
  const hasPassedSinceRepair =
    Date.parse(lastPassedAt) >= Date.parse(returnedToServiceAt);
  if (returnedToServiceAt && !hasPassedSinceRepair) {
    return 'reinspection';
  }
  return lastPassedAt ? 'interval' : 'first_check';
};

/** A date beyond the interval is not kept, because it may have been moved after it had lapsed. */
const getNextDueAt = ({nextDueAt, intervalDays}, lastPassedAt) => {
  if (!lastPassedAt) {
    return nextDueAt;
  }
  const intervalEndMs = Date.parse(lastPassedAt) + intervalDays * DAY_MS;
  return new Date(Math.min(Date.parse(nextDueAt), intervalEndMs)).toISOString();
};

const buildSchedule = (asset, context) => {
  const lastPassedAt = getLastPassedAt(asset, context);
  return {
    id: asset.id,
    templateId: asset.templateId,
    intervalCount: asset.intervalDays,
    intervalUnit: 'day',
    lastPassedAt,
    nextDueAt: getNextDueAt(asset, lastPassedAt),
    dueReason: getDueReason(asset, lastPassedAt),
  };
};

const buildAssetUpdates = async connection => {
  const [assets, templates, issues, assignments] = await Promise.all(
    ['asset', 'template', 'issue', 'assignment'].map(entity =>
      listServerRecords(connection, entity),
    ),
  );
  const unconfirmedIds = await listUnconfirmedInspectionIds(connection);
  const templateNamesById = new Map(templates.map(({id, name}) => [id, name]));
  const issuesByAssetId = groupByAssetId(issues, 'reportedAt');
  const oneOffsByAssetId = groupByAssetId(
    assignments.filter(({isRecurring}) => !isRecurring),
    'dueAt',
  );

  const addFacts = asset => ({
    ...asset,
    // Version 1.0.0 stored no `conditionScore`, and only the server can supply it.
    lastCheck: asset.lastCheck?.conditionScore ? asset.lastCheck : null,
    schedules: [
      buildSchedule(asset, {
        templateName: templateNamesById.get(asset.templateId),
        unconfirmedIds,
      }),
    ],
    openIssues: (issuesByAssetId[asset.id] ?? []).map(({id, isBlocking}) => ({
      id,
      isBlocking,
    })),
    oneOffAssignments: (oneOffsByAssetId[asset.id] ?? []).map(
      ({id, templateId, dueAt}) => ({id, templateId, dueAt}),
    ),
  });
  return assets.map(asset => [
    "UPDATE records SET server_data = ? WHERE entity = 'asset' AND id = ?",
    [JSON.stringify(addFacts(asset)), asset.id],
  ]);
};

const buildOperationOverlay = (assetId, operation) => ({
  entity: 'asset',
  id: assetId,
  operation,
});

/** Replaces the patch of an asset's `lastCheck` and `nextDueAt` with operations. */
const convertInspectionOverlay = (overlay, {body, timeZone}) => {
  const {lastCheck, lastCheckAt, nextDueAt, ...patch} = overlay.patch;
  const {templateId, startedAt, submittedAt, aiCondition} = body;
  const renewsSchedule = nextDueAt && !hasNotApplicableAnswer(body);
  const operations = [
    {
      type: 'setLastCheck',
      lastCheck: {...lastCheck, conditionScore: aiCondition.score},
      checkedAt: lastCheckAt,
    },
    renewsSchedule && {
      type: 'renewSchedule',
      templateId,
      startedAt,
      submittedAt,
      timeZone,
    },
  ].filter(Boolean);
  return [
    {...overlay, patch},
    ...operations.map(operation =>
      buildOperationOverlay(overlay.id, operation),
    ),
  ];
};

const convertOverlay = (overlay, entry) => {
  if (overlay.patch?.lastCheck) {
    return convertInspectionOverlay(overlay, entry);
  }
  if (overlay.entity === 'issue') {
    const {id: issueId, assetId, isBlocking} = overlay.record;
    return [
      overlay,
      buildOperationOverlay(assetId, {
        type: 'addOpenIssue',
        issueId,
        isBlocking,
      }),
    ];
  }
  return [overlay];
};

const buildOutboxUpdates = async connection => {
  const rows = await connection.selectRows(
    `SELECT outbox.id, body, overlays, site.data ->> 'timeZone' AS time_zone FROM outbox
     LEFT JOIN records AS asset ON asset.entity = 'asset' AND asset.id = outbox.asset_id
     LEFT JOIN records AS site ON site.entity = 'site' AND site.id = asset.site_id`,
    [],
  );
  return rows.map(row => {
    const entry = {body: JSON.parse(row.body), timeZone: row.time_zone};
    const overlays = JSON.parse(row.overlays).flatMap(overlay =>
      convertOverlay(overlay, entry),
    );
    return [
      'UPDATE outbox SET overlays = ? WHERE id = ?',
      [JSON.stringify(overlays), row.id],
    ];
  });
};

export const addRestrictionFacts = async connection => [
  ...(await buildAssetUpdates(connection)),
  ...(await buildOutboxUpdates(connection)),
];
