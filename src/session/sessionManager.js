import {Mutex} from 'async-mutex';
import {createAnonymousClient} from '@api/httpClient';
import {
  createOrganisation,
  createSession,
  replacePassword,
} from '@api/sessionRequests';
import {EXPORT_DIRECTORY} from '@constants/directories';
import {AppError} from '@utils/AppError';
import {createListenerSet} from '@utils/createListenerSet';
import {loadClockStore} from './clockStore';
import {createDeviceAccounts} from './deviceAccounts';
import {loadLockStore} from './lockStore';
import {createUnlockMethods} from './unlockMethods';

/**
 * Signs the active user in and out, and locks their session.
 * `onChange({user, isExpired, isLocked, lockSetting})` reports each change.
 * After a launch with the lock on, `user` is null until the session is unlocked.
 */
export const createSessionManager = ({apiUrl, platformServices, onChange}) => {
  const {biometrics, credentialStore, files, network} = platformServices;
  const anonymousClient = createAnonymousClient({
    apiUrl,
    httpAdapter: network.httpAdapter,
  });
  const accounts = createDeviceAccounts({
    anonymousClient,
    platformServices,
    onSessionEnded: () =>
      transitionMutex.runExclusive(async () => {
        // The previous transition may have closed the session or replaced its tokens.
        if (activeAccount && !activeAccount.credentials.getValue()) {
          await expireSession();
        }
      }),
  });
  const signOutListeners = createListenerSet();
  // A sign-in, an unlock, a sign-out and an expiry never overlap.
  const transitionMutex = new Mutex();
  let activeAccount = null;
  let unsubscribeFromPages = null;
  /** Null while no user is signed in. `activeAccount` is also null before the first unlock. */
  let lockStore = null;
  let isLocked = false;
  let clockStore = null;
  /** Held in memory from the sign-in until it is replaced, so that the user types it once. */
  let temporaryPassword = null;

  const getUser = () => activeAccount?.credentials.getValue()?.user ?? null;

  const reportSession = ({isExpired = false} = {}) =>
    onChange({
      user: getUser(),
      isExpired,
      isLocked,
      lockSetting: lockStore?.getSetting() ?? null,
    });

  const getActiveAccount = () => {
    if (!activeAccount) {
      throw new AppError('session_ended', 'No user is signed in.');
    }
    return activeAccount;
  };

  const applyOwnUserChange = async ({changes}) => {
    const user = getUser();
    const ownChange = changes.find(
      ({entity, id}) => entity === 'user' && id === user?.id,
    );
    if (ownChange) {
      const pendingWrite = activeAccount.credentials.updateValue({
        user: {...user, ...ownChange.record},
      });
      reportSession();
      await pendingWrite;
    }
  };

  const deactivateAccount = () => {
    unsubscribeFromPages?.();
    activeAccount?.syncEngine.stopReplication();
    activeAccount = null;
  };

  const closeSession = async ({isExpired}) => {
    const previousLockStore = lockStore;
    deactivateAccount();
    lockStore = null;
    isLocked = false;
    temporaryPassword = null;
    reportSession({isExpired});
    await Promise.all([
      previousLockStore.removePassword(),
      files.deleteFile(EXPORT_DIRECTORY),
    ]);
  };

  // The server has refused the tokens, so the session closes even if the sign-out cannot be stored.
  const expireSession = () =>
    closeSession({isExpired: true}).finally(accounts.saveSignOut);

  const activateSession = async () => {
    const account = await accounts.openActiveAccount();
    const {credentials, syncEngine} = account;
    if (!credentials.getValue()) {
      await expireSession();
      return;
    }
    deactivateAccount();
    activeAccount = account;
    isLocked = false;
    // The server refuses to synchronise until a temporary password is replaced.
    if (!getUser().mustChangePassword) {
      unsubscribeFromPages = syncEngine.subscribeToPages(applyOwnUserChange);
      syncEngine.startReplication();
      syncEngine.outbox.sendPendingItems();
    }
    reportSession();
  };

  // Hashing is slow, so it is not awaited. If it fails, the server checks the password at unlock.
  const saveOfflinePassword = (email, password) => {
    lockStore.savePassword({email, password}).catch(() => {});
  };

  const startSession = (tokens, password) =>
    transitionMutex.runExclusive(async () => {
      const userLockStore = await loadLockStore(
        credentialStore,
        tokens.user.id,
      );
      const sensor = await biometrics.getSensor();
      if (!userLockStore.getSetting() && sensor.status === 'available') {
        await userLockStore.saveSetting('offered');
      }
      // Saved last, so that a sign-in that fails on a full disk is not restored at the next launch.
      await accounts.saveSignIn(tokens);
      lockStore = userLockStore;
      temporaryPassword = tokens.user.mustChangePassword ? password : null;
      saveOfflinePassword(tokens.user.email, password);
      await activateSession();
    });

  return {
    anonymousClient,
    getActiveAccount,
    getTemporaryPassword: () => temporaryPassword,
    reportForeignDraft: accounts.reportForeignDraft,

    /** `listener()` runs at sign-out while the user's account is still active. It is not awaited. */
    subscribeToSignOut: signOutListeners.addListener,

    ...createUnlockMethods({
      anonymousClient,
      biometrics,
      getLockStore: () => lockStore,
      onVerified: () =>
        transitionMutex.runExclusive(() => isLocked && activateSession()),
      onSignedIn: startSession,
    }),

    stopAccounts() {
      accounts.stopAccounts();
      clockStore?.stopSaving();
    },

    async restoreSession() {
      clockStore ??= await loadClockStore(credentialStore);
      await accounts.openSignedOutAccounts();
      const userId = accounts.getActiveUserId();
      lockStore = userId && (await loadLockStore(credentialStore, userId));
      isLocked = lockStore?.getSetting() === 'on';
      if (userId && !isLocked) {
        await activateSession();
      } else {
        reportSession();
      }
    },

    signInUser: async credentials =>
      startSession(
        await createSession(anonymousClient, credentials),
        credentials.password,
      ),

    registerOrganisation: async registration =>
      startSession(
        await createOrganisation(anonymousClient, registration),
        registration.password,
      ),

    async changePassword({currentPassword, newPassword}) {
      const {httpClient} = getActiveAccount();
      const {email, mustChangePassword} = getUser();
      await replacePassword(httpClient, {currentPassword, newPassword});
      temporaryPassword = null;
      saveOfflinePassword(email, newPassword);
      if (mustChangePassword) {
        await activateSession();
      }
    },

    async saveLockSetting(setting) {
      await lockStore.saveSetting(setting);
      reportSession();
    },

    lockSession() {
      isLocked = lockStore?.getSetting() === 'on';
      reportSession();
    },

    /** Rejects with `sign_out_failed`, and keeps the session, if the next launch would restore it. */
    async endSession() {
      await transitionMutex.runExclusive(async () => {
        if (lockStore) {
          await accounts.saveSignOut();
          signOutListeners.notifyListeners();
          await closeSession({isExpired: false});
        }
      });
      await accounts.revokeSignedOutTokens();
    },
  };
};
