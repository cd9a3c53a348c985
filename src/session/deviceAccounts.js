import {revokeSession} from '@api/sessionRequests';
import {createDeviceSync} from '@sync/deviceSync';
import {listOwnFindings} from '@sync/queries/drafts';
import {getOutboxSummary} from '@sync/queries/outbox';
import {AppError} from '@utils/AppError';
import {coalesceCalls} from '@utils/coalesceCalls';
import {openAccount} from './account';
import {loadStoredValue} from './storedValue';

/**
 * Tracks the users of this device, of whom at most one is signed in. A signed-out account
 * stays open to send its outbox, and its token is revoked once nothing is pending.
 */
export const createDeviceAccounts = ({
  anonymousClient,
  platformServices,
  onSessionEnded,
}) => {
  const accountsByUserId = new Map();
  /** Holds `{activeUserId, userIds}`, where `userIds` have a token, unsent work or a draft with a finding. */
  let deviceState = null;

  const getActiveUserId = () => deviceState.getValue().activeUserId;
  const deviceSync = createDeviceSync({platformServices, getActiveUserId});
  const isSignedOut = account => account.userId !== getActiveUserId();
  const listSignedOutAccounts = () =>
    [...accountsByUserId.values()].filter(isSignedOut);

  const revokeTokensIfOutboxEmpty = async account => {
    // A record submitted just before sign-out may not have committed yet.
    await account.syncEngine.database.waitForWrites();
    const {pendingCountsByKind, refusedCount} = await getOutboxSummary(
      account.syncEngine.database,
    );
    const findings = await listOwnFindings(account.syncEngine.database);
    const staysOpen = refusedCount > 0 || findings.length > 0;
    const tokens = account.credentials.getValue();
    if (Object.keys(pendingCountsByKind).length > 0 || !isSignedOut(account)) {
      return;
    }
    if (tokens) {
      await revokeSession(anonymousClient, tokens.refresh);
    }
    // The user may have signed in again during the request.
    if (isSignedOut(account) && account.credentials.getValue() === tokens) {
      const userIds = deviceState
        .getValue()
        .userIds.filter(id => id !== account.userId || staysOpen);
      await Promise.all([
        account.credentials.removeValue(),
        deviceState.updateValue({userIds}),
      ]);
    }
  };

  // A revocation that fails is repeated when the connection or the account's data next changes.
  const revokeSignedOutTokens = coalesceCalls(async () => {
    // An escalation that began before the sign-out may still add to that user's outbox.
    await deviceSync.escalateUnsendableFailures();
    await Promise.allSettled(
      listSignedOutAccounts().map(revokeTokensIfOutboxEmpty),
    );
  });

  const watchAccount = account => {
    const revokeIfSignedOut = () =>
      isSignedOut(account) && revokeSignedOutTokens();
    account.syncEngine.subscribeToStatus(revokeIfSignedOut);
    account.syncEngine.database.subscribeToChanges(revokeIfSignedOut);
  };

  const getAccount = async userId => {
    if (!accountsByUserId.has(userId)) {
      const account = await openAccount({
        userId,
        credentials: await loadStoredValue(
          platformServices.credentialStore,
          `session.${userId}`,
        ),
        anonymousClient,
        deviceSync,
        onSessionEnded: () =>
          userId === getActiveUserId()
            ? onSessionEnded()
            : deviceSync.escalateUnsendableFailures(),
      });
      accountsByUserId.set(userId, account);
      watchAccount(account);
    }
    return accountsByUserId.get(userId);
  };

  // Both values change together, because the tokens of a signed-out account would be revoked.
  const storeActiveAccount = async ({userId, credentials}, tokens) => {
    const {activeUserId: previousUserId, userIds} = deviceState.getValue();
    try {
      await Promise.all([
        deviceState.updateValue({
          activeUserId: userId,
          userIds: [...new Set([...userIds, userId])],
        }),
        credentials.updateValue(tokens),
      ]);
    } catch (error) {
      await deviceState.updateValue({activeUserId: previousUserId});
      throw error;
    }
  };

  return {
    getActiveUserId,
    revokeSignedOutTokens,

    /** Reads neither the tokens nor the database of the signed-in user. */
    async openSignedOutAccounts() {
      deviceState = await loadStoredValue(
        platformServices.credentialStore,
        'device',
        {activeUserId: null, userIds: []},
      );
      const {activeUserId, userIds} = deviceState.getValue();
      await Promise.all(
        userIds.filter(userId => userId !== activeUserId).map(getAccount),
      );
      revokeSignedOutTokens();
    },

    async openActiveAccount() {
      const account = await getAccount(getActiveUserId());
      await deviceSync.copyBlockOverlays(account.userId);
      return account;
    },

    /** @param {import('@api/schema').components['schemas']['SessionTokens']} tokens */
    async saveSignIn(tokens) {
      const account = await getAccount(tokens.user.id);
      // The connection that allows this sign-in may have just sent a failure, and drop before the pull.
      await deviceSync.copyBlockOverlays(account.userId, {includesSent: true});
      const previousTokens = account.credentials.getValue();
      await storeActiveAccount(account, tokens);
      if (previousTokens) {
        // If this fails, the token is already erased from the device and expires by itself.
        revokeSession(anonymousClient, previousTokens.refresh).catch(() => {});
      }
    },

    /** If it rejects, the user is still signed in, now and at the next launch. */
    async saveSignOut() {
      try {
        // An account that was never unlocked opens now, to send its outbox.
        await getAccount(getActiveUserId());
        await deviceState.commitValue({activeUserId: null});
      } catch (error) {
        throw new AppError('sign_out_failed', error.message);
      }
    },

    reportForeignDraft: deviceSync.reportForeignDraft,
    stopAccounts: deviceSync.stopEngines,
  };
};
