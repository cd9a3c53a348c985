import {applyOverlays} from '@domain/overlays';
import {getReadyUntilMs} from '@domain/restrictions';
import {getBlockedFromMs} from '@domain/timedBlocks';
import {normalizeSearchText} from '@utils/searchText';
import {getAppliedOverlays} from './appliedOverlays';
import {listDraftOverlays} from './draftOverlays';
import {getRecordKey} from './queries/records';

const SEARCH_FIELDS = [
  'name',
  'assetTag',
  'serial',
  'category',
  'make',
  'model',
  'location',
  'description',
  'email',
];

const buildSearchText = record =>
  normalizeSearchText(
    SEARCH_FIELDS.map(field => record[field])
      .filter(Boolean)
      .join(' '),
  );

/** A pulled record clears `is_obsolete`; one that `isStored` already keeps it. */
const buildRecordStatement = (
  {entity, id, record: serverRecord, isStored = false},
  overlays,
) => {
  const record = applyOverlays(serverRecord, overlays);
  const changedEntities = [entity, getRecordKey({entity, id})];
  if (!record) {
    return [
      'DELETE FROM records WHERE entity = ? AND id = ?',
      [entity, id],
      changedEntities,
    ];
  }
  const serverData = serverRecord && JSON.stringify(serverRecord);
  return [
    `INSERT INTO records (entity, id, search_text, ready_until_ms, blocked_from_ms, data, server_data) VALUES (?, ?, ?, ?, ?, ?, ?)
     ON CONFLICT DO UPDATE SET
       search_text = excluded.search_text, ready_until_ms = excluded.ready_until_ms, blocked_from_ms = excluded.blocked_from_ms,
       data = excluded.data, server_data = excluded.server_data, is_obsolete = is_obsolete AND ?`,
    [
      entity,
      id,
      buildSearchText(record),
      entity === 'asset' ? getReadyUntilMs(record) : null,
      entity === 'asset' ? getBlockedFromMs(record) : null,
      record === serverRecord ? serverData : JSON.stringify(record),
      serverData,
      Number(isStored),
    ],
    changedEntities,
  ];
};

const readStoredChange = async (database, {entity, id}) => {
  const [record = null] = await database.selectData(
    'SELECT server_data AS data FROM records WHERE entity = ? AND id = ? AND server_data IS NOT NULL',
    [entity, id],
  );
  return {entity, id, record, isStored: true};
};

/**
 * Returns the statements that bring `records` up to date. Call it inside `runTransaction`.
 *
 * @param changes pulled `{entity, id, record}` values
 * @param sources the overlay sources that the transaction adds or changes, each as
 *   `{id, sequence, overlays, isUnsent}`; empty `overlays` removes a source's effect
 */
export const buildWorkingSetStatements = async (
  database,
  {changes = [], sources = []},
) => {
  const sourceIds = new Set(sources.map(source => source.id));
  const storedOverlays = [
    ...(await getAppliedOverlays(database)),
    ...(await listDraftOverlays(database)),
  ];
  const removedOverlays = storedOverlays.filter(overlay =>
    sourceIds.has(overlay.sourceId),
  );
  const keptOverlays = storedOverlays.filter(
    overlay => !sourceIds.has(overlay.sourceId),
  );
  const addedOverlays = sources.flatMap(({overlays, sequence, isUnsent}) =>
    overlays.map(overlay => ({...overlay, sequence, isUnsent})),
  );

  const overlaysByKey = new Map();
  for (const overlay of [...keptOverlays, ...addedOverlays].sort(
    (first, second) => first.sequence - second.sequence,
  )) {
    const key = getRecordKey(overlay);
    overlaysByKey.set(key, [...(overlaysByKey.get(key) ?? []), overlay]);
  }

  const changesByKey = new Map(
    changes.map(change => [getRecordKey(change), change]),
  );
  for (const overlay of [...removedOverlays, ...addedOverlays]) {
    if (!changesByKey.has(getRecordKey(overlay))) {
      changesByKey.set(
        getRecordKey(overlay),
        await readStoredChange(database, overlay),
      );
    }
  }
  return [...changesByKey].map(([key, change]) =>
    buildRecordStatement(change, overlaysByKey.get(key) ?? []),
  );
};
