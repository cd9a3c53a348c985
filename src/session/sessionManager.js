import {createAnonymousClient} from '@api/httpClient';
import {copyForeignBlocks} from '@sync/foreignBlocks';
import {getOutboxSummary} from '@sync/queries/outbox';
import {AppError} from '@utils/AppError';
import {coalesceCalls} from '@utils/coalesceCalls';
import {createListenerSet} from '@utils/createListenerSet';
import {openAccount} from './account';
import {loadStoredValue} from './storedValue';

/**
 * Tracks the users of this device. One account is active. A signed-out account stays
 * open to send its outbox, and its token is revoked once nothing is pending.
 *
 * `onChange({user, isExpired})` reports the active user, or null after sign-out.
 */
export const createSessionManager = ({apiUrl, platformServices, onChange}) => {
  const anonymousClient = createAnonymousClient({
    apiUrl,
    httpAdapter: platformServices.network.httpAdapter,
  });
  const accountsByUserId = new Map();
  const signOutListeners = createListenerSet();
  let activeAccount = null;
  /** Holds `{activeUserId, userIds}`, where `userIds` have a token or unsent work. */
  let deviceState = null;

  const getInactiveAccounts = () =>
    [...accountsByUserId.values()].filter(account => account !== activeAccount);

  const revokeToken = refresh =>
    anonymousClient.sendRequest({
      method: 'POST',
      url: '/auth/logout',
      data: {refresh},
    });

  const releaseAccount = async account => {
    const {pendingCountsByKind, refusedCount} = await getOutboxSummary(
      account.syncEngine.database,
    );
    const tokens = account.credentials.getValue();
    const isSignedOut = () =>
      deviceState.getValue().activeUserId !== account.userId;
    if (Object.keys(pendingCountsByKind).length > 0 || !isSignedOut()) {
      return;
    }
    if (tokens) {
      await revokeToken(tokens.refresh);
    }
    // The user may have signed in again during the request.
    if (isSignedOut() && account.credentials.getValue() === tokens) {
      const userIds = deviceState
        .getValue()
        .userIds.filter(id => id !== account.userId || refusedCount > 0);
      await Promise.all([
        account.credentials.removeValue(),
        deviceState.updateValue({userIds}),
      ]);
    }
  };

  // A revocation that fails is repeated when the connection or the account's data next changes.
  const releaseInactiveAccounts = coalesceCalls(() =>
    Promise.allSettled(getInactiveAccounts().map(releaseAccount)),
  );

  const shareUnsentFailures = account =>
    copyForeignBlocks(
      account.syncEngine.database,
      [...accountsByUserId.values()]
        .filter(other => other !== account)
        .map(other => other.syncEngine.database),
    );

  const updateUser = async (account, changes) => {
    if (account === activeAccount) {
      const user = {...account.credentials.getValue().user, ...changes};
      onChange({user});
      await account.credentials.updateValue({user});
    }
  };

  const deactivateAccount = async ({isExpired}) => {
    activeAccount.syncEngine.stopReplication();
    activeAccount = null;
    onChange({user: null, isExpired});
    await deviceState.updateValue({activeUserId: null});
  };

  const watchAccount = account => {
    const {syncEngine, userId} = account;
    syncEngine.subscribeToPages(({changes}) => {
      const ownChange = changes.find(
        ({entity, id}) => entity === 'user' && id === userId,
      );
      return ownChange && updateUser(account, ownChange.record);
    });
    syncEngine.subscribeToStatus(
      () => account !== activeAccount && releaseInactiveAccounts(),
    );
    syncEngine.database.subscribeToChanges(() => {
      if (account !== activeAccount) {
        // If the copy fails, the earlier blocks stay applied, which is the safe state.
        Promise.allSettled([
          releaseInactiveAccounts(),
          activeAccount && shareUnsentFailures(activeAccount),
        ]);
      }
    });
  };

  const getAccount = async userId => {
    if (!accountsByUserId.has(userId)) {
      const onSessionEnded = () =>
        activeAccount?.userId === userId &&
        deactivateAccount({isExpired: true});
      const account = await openAccount({
        userId,
        anonymousClient,
        platformServices,
        onSessionEnded,
      });
      accountsByUserId.set(userId, account);
      watchAccount(account);
    }
    return accountsByUserId.get(userId);
  };

  const activateAccount = async account => {
    await shareUnsentFailures(account);
    const user = account.credentials.getValue()?.user ?? null;
    if (user) {
      activeAccount = account;
      account.syncEngine.startReplication();
      account.syncEngine.outbox.sendUnsentWork();
    }
    onChange({user, isExpired: !user});
  };

  return {
    anonymousClient,

    /** `listener()` runs at sign-out while the user's account is still active. It is not awaited. */
    subscribeToSignOut: signOutListeners.addListener,

    updateActiveUser: changes => updateUser(activeAccount, changes),

    getActiveAccount() {
      if (!activeAccount) {
        throw new AppError('session_ended', 'No user is signed in.');
      }
      return activeAccount;
    },

    async restoreSession() {
      deviceState = await loadStoredValue(
        platformServices.credentialStore,
        'device',
        {activeUserId: null, userIds: []},
      );
      const {activeUserId, userIds} = deviceState.getValue();
      await Promise.all(userIds.map(getAccount));
      if (activeUserId) {
        await activateAccount(await getAccount(activeUserId));
      } else {
        onChange({user: null});
      }
      releaseInactiveAccounts();
    },

    /** @param {import('@api/schema').components['schemas']['SessionTokens']} tokens */
    async startSession(tokens) {
      const userId = tokens.user.id;
      const account = await getAccount(userId);
      const previousTokens = account.credentials.getValue();
      const userIds = [...new Set([...deviceState.getValue().userIds, userId])];
      await Promise.all([
        deviceState.updateValue({activeUserId: userId, userIds}),
        account.credentials.updateValue(tokens),
      ]);
      await activateAccount(account);
      if (previousTokens) {
        // If this fails, the token is already erased from the device and expires by itself.
        revokeToken(previousTokens.refresh).catch(() => {});
      }
    },

    async endSession() {
      signOutListeners.notifyListeners();
      await deactivateAccount({isExpired: false});
      await releaseInactiveAccounts();
    },

    stopAccounts: () =>
      accountsByUserId.forEach(account => account.syncEngine.stopEngine()),
  };
};
