import {splitSearchWords} from '@utils/searchText';

export const getRecordKey = ({entity, id}) => `${entity}:${id}`;

export const getRecord = async (database, entity, id) => {
  const [record = null] = await database.selectData(
    'SELECT data FROM records WHERE entity = ? AND id = ?',
    [entity, id ?? null],
    [getRecordKey({entity, id})],
  );
  return record;
};

export const hasRecords = async (database, entity) => {
  const rows = await database.selectRows(
    'SELECT 1 FROM records WHERE entity = ? LIMIT 1',
    [entity],
    [entity],
  );
  return rows.length > 0;
};

/** `source` is the SQL that follows FROM. */
export const countRows = async (database, source, parameters, entities) => {
  const [{count}] = await database.selectRows(
    `SELECT count(*) AS count FROM ${source}`,
    parameters,
    entities,
  );
  return count;
};

/** Returns the records in the order of `ids`, without those that the working set lacks. */
export const listRecordsByIds = (database, entity, ids) =>
  database.selectData(
    `SELECT records.data FROM json_each(?) AS selection
     CROSS JOIN records ON records.entity = ? AND records.id = selection.value
     ORDER BY selection.key`,
    [JSON.stringify(ids), entity],
    ids.map(id => getRecordKey({entity, id})),
  );

/** For entities with few rows, such as sites, teams and templates. */
export const listRecords = (database, entity) =>
  database.selectData(
    'SELECT data FROM records WHERE entity = ? ORDER BY sort_key, id',
    [entity],
    [entity],
  );

/** Resolves to an object with the result of `listRecords` for each of `entities`. */
export const listRecordsByEntity = async (database, entities) => {
  const rows = await database.selectRows(
    `SELECT entity, data FROM json_each(?) AS selection
     CROSS JOIN records ON entity = selection.value
     ORDER BY sort_key, records.id`,
    [JSON.stringify(entities)],
    entities,
  );
  const listsByEntity = Object.fromEntries(
    entities.map(entity => [entity, []]),
  );
  rows.forEach(row => listsByEntity[row.entity].push(JSON.parse(row.data)));
  return listsByEntity;
};

/**
 * Joins `[sql, ...parameters]` conditions with AND. A falsy condition is skipped.
 * @returns {{sql: string, parameters: unknown[]}}
 */
export const joinConditions = conditions => {
  const activeConditions = conditions.filter(Boolean);
  return {
    sql: activeConditions.map(([sql]) => `(${sql})`).join(' AND '),
    parameters: activeConditions.flatMap(([, ...parameters]) => parameters),
  };
};

/** Returns one condition for each word of `search`, all of which must occur in `textExpression`. */
export const buildSearchConditions = (
  search = '',
  textExpression = 'search_text',
) =>
  splitSearchWords(search).map(word => [`instr(${textExpression}, ?)`, word]);
