import {createUserClient} from '@api/httpClient';
import {openSyncEngine} from '@sync/syncEngine';
import {loadStoredValue} from './storedValue';

/** Opens everything that belongs to one user of this device. `credentials` holds `{access, refresh, user}`. */
export const openAccount = async ({
  userId,
  anonymousClient,
  platformServices,
  onSessionEnded,
}) => {
  const credentials = await loadStoredValue(
    platformServices.credentialStore,
    `session.${userId}`,
  );
  const httpClient = createUserClient({
    anonymousClient,
    credentials,
    onSessionEnded: () => credentials.removeValue().finally(onSessionEnded),
  });
  const syncEngine = await openSyncEngine({
    userId,
    httpClient,
    platformServices,
  });
  return {userId, credentials, httpClient, syncEngine};
};
