import {createUserClient} from '@api/httpClient';

/**
 * Opens everything that belongs to one user of this device.
 * `credentials` is the stored value that holds `{access, refresh, user}`.
 */
export const openAccount = async ({
  userId,
  credentials,
  anonymousClient,
  deviceSync,
  onSessionEnded,
}) => {
  const httpClient = createUserClient({
    anonymousClient,
    credentials,
    onSessionEnded: () => credentials.removeValue().finally(onSessionEnded),
  });
  const syncEngine = await deviceSync.openEngine({
    userId,
    credentials,
    httpClient,
  });
  return {userId, credentials, httpClient, syncEngine};
};
