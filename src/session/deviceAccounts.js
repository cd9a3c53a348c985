import {revokeSession} from '@api/sessionRequests';
import {createDeviceSync} from '@sync/deviceSync';
import {getOutboxSummary} from '@sync/queries/outbox';
import {AppError} from '@utils/AppError';
import {coalesceCalls} from '@utils/coalesceCalls';
import {createListenerSet} from '@utils/createListenerSet';
import {memoiseAsync} from '@utils/memoiseAsync';
import {openAccount} from './account';
import {loadLockStore} from './lockStore';
import {
  enrolUser,
  findRosterUser,
  omitRosterUser,
  updateRosterUser,
} from './roster';
import {loadStoredValue} from './storedValue';

/**
 * Tracks the users of this device. At most one is active, and in shared mode everyone on the roster stays
 * signed in. A signed-out account stays open to send its outbox, and its token is revoked once nothing is pending.
 */
export const createDeviceAccounts = ({
  anonymousClient,
  platformServices,
  onSessionEnded,
}) => {
  const {credentialStore} = platformServices;
  const openAccounts = [];
  const accountListeners = createListenerSet();
  /** Holds `{activeUserId, userIds, roster}`, where `userIds` have a token or unsent work. */
  let deviceState = null;
  /** A shared device launches with no active user, so a switch stores nothing. */
  let activeUserId = null;
  let isStopped = false;

  const getActiveUserId = () => activeUserId;
  /** @returns {import('./roster').Roster | null} null unless shared mode is on */
  const getRoster = () => deviceState?.getValue().roster ?? null;
  const isEnrolled = userId => Boolean(findRosterUser(getRoster(), userId));
  const isSignedIn = userId => userId === activeUserId || isEnrolled(userId);
  const deviceSync = createDeviceSync({
    platformServices,
    getActiveUserId,
    isEnrolled,
  });

  const awaitsRevocation = ({userId, credentials}) =>
    !isSignedIn(userId) &&
    (credentials.getValue() !== null ||
      deviceState.getValue().userIds.includes(userId));

  const revokeTokensIfOutboxEmpty = async account => {
    const {userId, credentials, syncEngine} = account;
    // A record submitted just before sign-out may not have committed yet.
    await syncEngine.database.waitForWrites();
    const {pendingCountsByKind} = await getOutboxSummary(syncEngine.database);
    const tokens = credentials.getValue();
    if (Object.keys(pendingCountsByKind).length > 0 || isSignedIn(userId)) {
      return;
    }
    if (tokens) {
      await revokeSession(anonymousClient, tokens.refresh);
    }
    // The user may have signed in again during the request.
    if (!isSignedIn(userId) && credentials.getValue() === tokens) {
      const userIds = deviceState
        .getValue()
        .userIds.filter(id => id !== userId);
      await Promise.all([
        credentials.removeValue(),
        deviceState.updateValue({userIds}),
      ]);
    }
  };

  // A revocation that fails is repeated when the connection or the account's data next changes.
  const revokeSignedOutTokens = coalesceCalls(async () => {
    // An escalation that began before the sign-out may still add to that user's outbox.
    await deviceSync.escalateUnsendableFailures();
    await Promise.allSettled(
      openAccounts.filter(awaitsRevocation).map(revokeTokensIfOutboxEmpty),
    );
  });

  const getAccount = memoiseAsync(async userId => {
    const account = await openAccount({
      userId,
      credentials: await loadStoredValue(credentialStore, `session.${userId}`),
      anonymousClient,
      deviceSync,
      onSessionEnded: () =>
        onSessionEnded(userId).finally(deviceSync.escalateUnsendableFailures),
    });
    const revokeIfSignedOut = () =>
      awaitsRevocation(account) && revokeSignedOutTokens();
    account.syncEngine.subscribeToStatus(revokeIfSignedOut);
    account.syncEngine.database.subscribeToChanges(revokeIfSignedOut);
    openAccounts.push(account);
    accountListeners.notifyListeners(account);
    return account;
  });

  // Accounts open one at a time, because the keychain would queue an unlock behind parallel reads.
  const openAllAccounts = coalesceCalls(async () => {
    // The keychain may have lost `userIds`. A database that fails to open is reported at the next unlock.
    const authorIds = await deviceSync
      .listUserIdsWithUnsentWork()
      .catch(() => []);
    for (const userId of [...authorIds, ...deviceState.getValue().userIds]) {
      if (!isStopped) {
        // An account that fails to open must not stop the others. Its next unlock reports the error.
        await getAccount(userId).catch(() => {});
      }
    }
  });

  // Both items change together, because the tokens of a signed-out account would be revoked.
  const storeActiveAccount = async ({userId, credentials}, tokens) => {
    const previousUserId = activeUserId;
    const {userIds, roster} = deviceState.getValue();
    activeUserId = userId;
    try {
      await Promise.all([
        deviceState.updateValue({
          activeUserId,
          userIds: [...new Set([...userIds, userId])],
          roster: roster && enrolUser(roster, tokens),
        }),
        credentials.updateValue(tokens),
      ]);
    } catch (error) {
      activeUserId = previousUserId;
      await deviceState.updateValue({activeUserId, roster});
      throw error;
    }
  };

  /** In shared mode, stores `transformRoster(roster)`. Resolves to whether that changed it. */
  const updateRoster = async transformRoster => {
    const roster = getRoster() && transformRoster(getRoster());
    const hasChanged = JSON.stringify(roster) !== JSON.stringify(getRoster());
    if (hasChanged) {
      await deviceState.updateValue({roster});
    }
    return hasChanged;
  };

  return {
    deviceSync,
    getAccount,
    getActiveUserId,
    getRoster,
    isSignedIn,
    openAllAccounts,
    revokeSignedOutTokens,
    updateRoster,
    getLockStore: memoiseAsync(userId =>
      loadLockStore(credentialStore, userId),
    ),
    /** Calls `listener(account)` once for each account, when it has opened. */
    subscribeToAccounts: accountListeners.addListener,

    /** Reads no item of any user. */
    async loadDevice() {
      deviceState ??= await loadStoredValue(credentialStore, 'device', {
        activeUserId: null,
        userIds: [],
      });
      const storedState = deviceState.getValue();
      activeUserId = storedState.roster ? null : storedState.activeUserId;
    },

    async activateAccount(userId) {
      const account = await getAccount(userId);
      activeUserId = userId;
      return account;
    },

    deactivateAccount() {
      activeUserId = null;
    },

    /** @param {import('@api/schema').components['schemas']['SessionTokens']} tokens */
    async saveSignIn(tokens) {
      const account = await getAccount(tokens.user.id);
      const previousTokens = account.credentials.getValue();
      await storeActiveAccount(account, tokens);
      if (previousTokens) {
        // If this fails, the token is already erased from the device and expires by itself.
        revokeSession(anonymousClient, previousTokens.refresh).catch(() => {});
      }
    },

    /** If it rejects, the user is still signed in at the next launch. */
    async saveSignOut(userId) {
      try {
        // The account opens now if it has not yet, to send its outbox.
        await getAccount(userId);
        await deviceState.commitValue({
          activeUserId: null,
          roster: getRoster() && omitRosterUser(getRoster(), userId),
        });
      } catch (error) {
        throw new AppError('sign_out_failed', error.message);
      }
    },

    /** Turns shared mode on, or off if `roster` is null. The active user stays signed in. */
    saveRoster: roster => deviceState.commitValue({activeUserId, roster}),

    saveSessionId: (userId, sessionId) =>
      updateRoster(roster => updateRosterUser(roster, userId, {sessionId})),

    stopAccounts() {
      isStopped = true;
      deviceSync.stopEngines();
    },
  };
};
