import {openLocalDatabase} from '@sync/localDatabase';
import {createUserDatabase} from '@sync/userDatabase';
import {buildWorkingSetStatements} from '@sync/workingSet';
import {createFakePlatformServices} from './platformServices';
import {addScopes} from './scopes';

export const DEFAULT_USER = {
  id: 'sam',
  orgId: 'aire-plant',
  role: 'supervisor',
  teamIds: [],
};

/** Opens the database of a new fake device, or a copy of that of `device`, without a sync engine. */
export const openUserDatabase = async (user = DEFAULT_USER, device) =>
  createUserDatabase(
    await openLocalDatabase(createFakePlatformServices(device).database),
    {userId: user.id, getUser: () => user},
  );

/** Stores `{entity, id, record}` changes as if the user of `database` had pulled them. */
export const storeChanges = (database, changes) =>
  database.runTransaction(() =>
    buildWorkingSetStatements(database, {
      changes: addScopes(changes, database.getUser()),
    }),
  );
