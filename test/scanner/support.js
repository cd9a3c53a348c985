import {buildAsset} from '../fakes/assets';
import {openUserDatabase, storeChanges} from '../fakes/database';

export const openEmptyDatabase = () => openUserDatabase();

/** A `record` of null deletes it. */
export const storeRecord = (database, entity, id, record) =>
  storeChanges(database, [{entity, id, record}]);

export const storeAsset = (database, id, fields) =>
  storeRecord(
    database,
    'asset',
    id,
    buildAsset({id, name: 'Ladder', assetTag: id, serial: '', ...fields}),
  );
