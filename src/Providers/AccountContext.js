import {createContext, useContext, useSyncExternalStore} from 'react';
import {hasRole} from '@utils/roles';

/** Holds `{account, user}` of the signed-in user. */
export const AccountContext = createContext(null);

export const useCurrentUser = () => useContext(AccountContext).user;

export const useHasRole = minimumRole => hasRole(useCurrentUser(), minimumRole);

export const useHttpClient = () =>
  useContext(AccountContext).account.httpClient;

export const useSyncEngine = () =>
  useContext(AccountContext).account.syncEngine;

/** `selectValue(status)` must return a primitive or a field of the status. */
export const useSyncStatus = selectValue => {
  const {subscribeToStatus, getStatus} = useSyncEngine();
  return useSyncExternalStore(subscribeToStatus, () =>
    selectValue(getStatus()),
  );
};
