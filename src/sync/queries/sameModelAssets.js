import {countRows} from './records';

/** Counts the other unarchived assets that have the name of `asset`, or its make and model. */
export const countSameModelAssets = (database, {id, name, make, model}) =>
  countRows(
    database,
    `records WHERE entity = 'asset' AND id != ? AND status != 'archived' AND (
       (data ->> 'name') COLLATE NOCASE = ?
       OR ((data ->> 'make') COLLATE NOCASE = ? AND (data ->> 'model') COLLATE NOCASE = ?))`,
    [id, name, make ?? null, model || null],
    ['asset'],
  );
