import {applyOverlays} from '@domain/overlays';
import {getAppliedOverlays} from './appliedOverlays';
import {DERIVED_COLUMN_NAMES, deriveColumnValues} from './derivedColumns';
import {listDraftOverlays} from './draftOverlays';
import {getRecordKey} from './queries/records';

const UPSERT_SQL = `
  INSERT INTO records (entity, id, ${DERIVED_COLUMN_NAMES.join()}, data, server_data)
  VALUES (?, ?, ${DERIVED_COLUMN_NAMES.map(() => '?').join()}, ?, ?)
  ON CONFLICT DO UPDATE SET ${DERIVED_COLUMN_NAMES.map(name => `${name} = excluded.${name}`).join()},
    data = excluded.data, server_data = excluded.server_data, is_obsolete = is_obsolete AND ?`;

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
    UPSERT_SQL,
    [
      entity,
      id,
      ...deriveColumnValues(entity, record),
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
