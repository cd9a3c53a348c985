import {createAnonymousClient} from '@api/httpClient';
import {
  createOrganisation,
  createSession,
  replacePassword,
} from '@api/sessionRequests';
import {memoiseAsync} from '@utils/memoiseAsync';
import {createActiveSession} from './activeSession';
import {loadClockStore} from './clockStore';
import {createDeviceAccounts} from './deviceAccounts';
import {createRosterMonitor} from './rosterMonitor';
import {createSessionTransitions} from './sessionTransitions';
import {createSharedMode} from './sharedMode';
import {createUnlockMethods} from './unlockMethods';

/**
 * Signs users in and out, and locks their sessions.
 * @param {(state: import('./activeSession').SessionState) => void} options.onChange
 */
export const createSessionManager = ({apiUrl, platformServices, onChange}) => {
  const {biometrics, credentialStore, files, network} = platformServices;
  let clockStore = null;

  const anonymousClient = createAnonymousClient({
    apiUrl,
    httpAdapter: network.httpAdapter,
  });
  const accounts = createDeviceAccounts({
    anonymousClient,
    platformServices,
    onSessionEnded: userId => transitions.expireSessionWithoutTokens(userId),
  });
  const session = createActiveSession({accounts, files, onChange});
  const transitions = createSessionTransitions({
    accounts,
    anonymousClient,
    biometrics,
    session,
  });

  /** It does not wait for the revocation, which can hang on a weak signal. */
  const signOutUser = async userId => {
    await transitions.signOutUser(userId);
    accounts.revokeSignedOutTokens();
  };

  const rosterMonitor = createRosterMonitor({
    accounts,
    anonymousClient,
    network,
    onChange: session.reportSession,
    onDeactivated: signOutUser,
    onSessionEnded: transitions.expireSessionWithoutTokens,
  });

  const restoreSession = memoiseAsync(async () => {
    clockStore ??= await loadClockStore(credentialStore);
    await accounts.loadDevice();
    if (accounts.getActiveUserId()) {
      await transitions.resumeSession(accounts.getActiveUserId());
    } else {
      session.reportSession();
    }
    if (accounts.getRoster()) {
      rosterMonitor.startMonitor();
    }
    accounts.openAllAccounts().then(() => {
      accounts.revokeSignedOutTokens();
      accounts.deviceSync.pullAccounts();
    });
  });

  return {
    anonymousClient,
    restoreSession,
    signOutUser,
    deviceSync: accounts.deviceSync,
    reportForeignDraft: accounts.deviceSync.reportForeignDraft,
    subscribeToSignOut: transitions.subscribeToSignOut,
    getActiveAccount: session.getAccount,
    getPersonalDatabase: session.getPersonalDatabase,
    getTemporaryPassword: session.getTemporaryPassword,
    lockSession: session.lockSession,
    requestPassword: session.requestPassword,
    cancelPasswordRequest: () => session.setPasswordVerified(false),

    ...createUnlockMethods({
      accounts,
      anonymousClient,
      biometrics,
      session,
      transitions,
    }),
    ...createSharedMode({accounts, rosterMonitor, session, transitions}),

    /** Checks every session, sends every outbox and pulls. It needs no mounted screen, and unlocks nothing. */
    async synchroniseDevice() {
      await restoreSession();
      await Promise.all([
        rosterMonitor.checkSessions(),
        accounts.openAllAccounts().then(accounts.deviceSync.synchroniseDevice),
      ]);
      await accounts.revokeSignedOutTokens();
    },

    stopAccounts() {
      rosterMonitor.stopMonitor();
      accounts.stopAccounts();
      clockStore?.stopSaving();
    },

    signInUser: async (credentials, {signal} = {}) =>
      transitions.startSession(
        await createSession(anonymousClient, credentials, {signal}),
        credentials.password,
      ),

    registerOrganisation: async registration =>
      transitions.startSession(
        await createOrganisation(anonymousClient, registration),
        registration.password,
      ),

    async endSession() {
      await transitions.signOutUser();
      await accounts.revokeSignedOutTokens();
    },

    async changePassword({currentPassword, newPassword}) {
      const {userId, credentials, httpClient} = session.getAccount();
      const {mustChangePassword} = session.getUser();
      const lockStore = session.getLockStore();
      await replacePassword(httpClient, {currentPassword, newPassword});
      lockStore.startSavingPassword(newPassword);
      if (mustChangePassword && userId === accounts.getActiveUserId()) {
        session.clearTemporaryPassword();
      }
      // After a lost response, the tokens belong to a new session.
      await accounts.saveSessionId(userId, credentials.getValue().sessionId);
    },

    async saveLockSetting(setting) {
      await session.getLockStore().saveSetting(setting);
      session.reportSession();
    },
  };
};
