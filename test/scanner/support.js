import {openLocalDatabase} from '@sync/localDatabase';
import {buildWorkingSetStatements} from '@sync/workingSet';
import {buildAsset} from '../fakes/assets';
import {createFakePlatformServices} from '../fakes/platformServices';

export const openEmptyDatabase = () =>
  openLocalDatabase(createFakePlatformServices().database, 'sam');

/** A `record` of null deletes it. */
export const storeRecord = (database, entity, id, record) =>
  database.runTransaction(() =>
    buildWorkingSetStatements(database, {changes: [{entity, id, record}]}),
  );

export const storeAsset = (database, id, fields) =>
  storeRecord(
    database,
    'asset',
    id,
    buildAsset({id, name: 'Ladder', assetTag: id, serial: '', ...fields}),
  );
