import {applyOverlays} from '@domain/overlays';
import {DERIVED_COLUMN_NAMES, deriveColumnValues} from './derivedColumns';
import {listOverlaySources} from './overlaySources';
import {getRecordKey} from './queries/records';
import {listNewRecordScopes} from './scopes';

/**
 * @typedef {object} RecordCopy a record as one scope holds it
 * @property {string} scope
 * @property {string} entity
 * @property {string} id
 * @property {?object} record the server's record, or null if the server has none in the scope
 * @property {?object[]} [sentOverlays] see overlayRemoval.js
 * @property {boolean} [isStored] keeps `is_obsolete`, which a pulled record clears
 */

const UPDATED_COLUMN_NAMES = [
  ...DERIVED_COLUMN_NAMES,
  'sent_overlays',
  'data',
  'server_data',
];
const UPSERT_SQL = `
  INSERT INTO device_records (entity, id, scope, ${UPDATED_COLUMN_NAMES.join()})
  VALUES (?, ?, ?, ${UPDATED_COLUMN_NAMES.map(() => '?').join()})
  ON CONFLICT DO UPDATE SET ${UPDATED_COLUMN_NAMES.map(name => `${name} = excluded.${name}`).join()},
    is_obsolete = is_obsolete AND ?`;

/**
 * @param source the SQL that follows FROM, over `device_records`
 * @returns {Promise<RecordCopy[]>}
 */
export const selectCopies = async (database, source, parameters) => {
  const rows = await database.selectRows(
    `SELECT scope, entity, device_records.id, sent_overlays, server_data FROM ${source}`,
    parameters,
  );
  return rows.map(row => ({
    scope: row.scope,
    entity: row.entity,
    id: row.id,
    record: JSON.parse(row.server_data),
    sentOverlays: JSON.parse(row.sent_overlays),
    isStored: true,
  }));
};

/** Returns the copies, in every scope, of the records with the `{entity, id}` of `targets`. */
export const listCopies = (database, targets) =>
  selectCopies(
    database,
    `json_each(?) AS target CROSS JOIN device_records
     ON entity = target.value ->> 0 AND device_records.id = target.value ->> 1`,
    [JSON.stringify(targets.map(({entity, id}) => [entity, id]))],
  );

/** Returns the overlays of `sources` by record key, in order. Each create overlay gains its `scopes`. */
export const groupOverlays = sources => {
  const overlaysByKey = new Map();
  for (const {overlays, isUnsent, orgId} of sources) {
    for (const overlay of overlays) {
      const key = getRecordKey(overlay);
      const scopes = overlay.record && listNewRecordScopes(overlay, orgId);
      overlaysByKey.set(key, [
        ...(overlaysByKey.get(key) ?? []),
        {...overlay, isUnsent, scopes},
      ]);
    }
  }
  return overlaysByKey;
};

/** Returns the copies that `sources` create, followed by the stored copies that they affect. */
const listAffectedCopies = async (database, sources) => {
  const overlays = [...groupOverlays(sources).values()].flat();
  return [
    ...overlays.flatMap(({entity, id, scopes = []}) =>
      scopes.map(scope => ({scope, entity, id, record: null})),
    ),
    ...(await listCopies(database, overlays)),
  ];
};

/** @param {RecordCopy} copy */
const buildCopyStatement = (copy, overlays) => {
  const {scope, entity, id, record: serverRecord, sentOverlays} = copy;
  const record = applyOverlays(serverRecord, [
    ...(sentOverlays ?? []),
    ...overlays.filter(({scopes}) => !scopes || scopes.includes(scope)),
  ]);
  const changedEntities = [entity, getRecordKey(copy)];
  if (!record) {
    return [
      'DELETE FROM device_records WHERE entity = ? AND id = ? AND scope = ?',
      [entity, id, scope],
      changedEntities,
    ];
  }
  const serverData = serverRecord && JSON.stringify(serverRecord);
  return [
    UPSERT_SQL,
    [
      entity,
      id,
      scope,
      ...deriveColumnValues(entity, record),
      sentOverlays ? JSON.stringify(sentOverlays) : null,
      record === serverRecord ? serverData : JSON.stringify(record),
      serverData,
      copy.isStored ? 1 : 0,
    ],
    changedEntities,
  ];
};

/**
 * Returns the statements that bring `device_records` up to date. Call it inside `runTransaction`.
 *
 * @param {RecordCopy[]} changes of several for the same copy, the last one applies
 * @param {import('./overlaySources').OverlaySource[]} sources those that the transaction adds or changes;
 *   empty `overlays` removes a source's effect
 */
export const buildWorkingSetStatements = async (
  database,
  {changes = [], sources = []},
) => {
  if (changes.length === 0 && sources.length === 0) {
    return [];
  }
  const sourceIds = new Set(sources.map(source => source.id));
  const storedSources = await listOverlaySources(database);
  const replacedSources = storedSources.filter(({id}) => sourceIds.has(id));
  const keptSources = storedSources.filter(({id}) => !sourceIds.has(id));
  const overlaysByKey = groupOverlays(
    [...keptSources, ...sources].sort(
      (first, second) => first.sequence - second.sequence,
    ),
  );

  const copies = [
    ...(await listAffectedCopies(database, [...replacedSources, ...sources])),
    ...changes,
  ];
  const copiesByKey = new Map(
    copies.map(copy => [`${copy.scope} ${getRecordKey(copy)}`, copy]),
  );
  return [...copiesByKey.values()].map(copy =>
    buildCopyStatement(copy, overlaysByKey.get(getRecordKey(copy)) ?? []),
  );
};
