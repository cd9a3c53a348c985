import {requestWithClockSync} from '@utils/clock';
import {listAcknowledgedEntries} from './outboxStore';
import {buildPageStatements} from './pageStatements';
import {listScopeStates} from './scopeStates';

/**
 * Returns a function that requests and stores the next page of the user's scopes, and resolves to it.
 *
 * @param pullMutex shared by all users, so that an older page never overwrites a newer one
 * @param saveUser stores the user's current role and teams
 */
export const createPagePuller = ({
  database,
  httpClient,
  pullMutex,
  saveUser,
  canSend,
}) => {
  const pullPage = async () => {
    const scopes = database.listScopes();
    const storedStates = await listScopeStates(database);
    const cursors = storedStates
      .filter(({name, cursor}) => cursor && scopes.includes(name))
      .map(({cursor}) => cursor);
    // Read before the request: only these entries' effects are certain to be in the response.
    const acknowledgedEntries = await listAcknowledgedEntries(
      database,
      database.getUser().orgId,
    );
    const page = await requestWithClockSync(() =>
      httpClient.sendRequest({
        url: '/sync',
        params: {byScope: true, cursor: cursors.join() || undefined},
      }),
    );
    await saveUser(page.user);
    // The page would start a full pull of each new scope, which the device may already hold.
    if (database.listScopes().join() !== scopes.join()) {
      return pullPage();
    }
    await database.runTransaction(() =>
      buildPageStatements(database, {
        page,
        storedStates,
        acknowledgedEntries,
        canSend,
      }),
    );
    return page;
  };

  return () => pullMutex.runExclusive(pullPage);
};
