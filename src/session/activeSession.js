import {EXPORT_DIRECTORY} from '@constants/directories';
import {AppError} from '@utils/AppError';
import {addPasswordChallenge} from './passwordChallenge';

/**
 * @typedef {object} SessionState
 * @property {object | null} user null after a launch with the lock on, until the first unlock
 * @property {boolean} isExpired the last session ended without a sign-out
 * @property {boolean} isLocked always true on a shared device without a `user`
 * @property {'on' | 'off' | 'offered' | null} lockSetting of the biometric lock; null in shared mode
 * @property {import('./roster').Roster | null} roster null unless shared mode is on
 * @property {boolean} needsPin the user of a shared device has yet to choose a PIN
 * @property {boolean} isUnlockedByPin the user of a shared device has not typed their password since it last locked
 * @property {boolean} isPasswordRequested an action is waiting for the password
 */

const CLOSED_STATE = {
  account: null,
  lockStore: null,
  isLocked: false,
  hasUnlocked: false,
  isPasswordVerified: false,
  isExpired: false,
  /** Held from the sign-in until it is replaced, so that the user types it once. */
  temporaryPassword: null,
};

/** The active user's session, whose account replicates whether it is locked or not. `onChange` receives a `SessionState`. */
export const createActiveSession = ({accounts, files, onChange}) => {
  let state = CLOSED_STATE;
  let unsubscribeFromUser = null;
  let passwordCallbacks = [];

  const getAccountUser = () => state.account?.credentials.getValue()?.user;
  const getUser = () => (state.hasUnlocked && getAccountUser()) || null;
  const isShared = () => accounts.getRoster() !== null;
  const isLocked = () => state.isLocked || (isShared() && !getUser());
  const getLockSetting = () =>
    isShared() ? null : (state.lockStore?.getSetting() ?? null);
  const isUnlockedByPin = () => isShared() && !state.isPasswordVerified;

  const reportSession = () => {
    const user = getUser();
    onChange({
      user,
      isExpired: state.isExpired,
      isLocked: isLocked(),
      lockSetting: getLockSetting(),
      roster: accounts.getRoster(),
      needsPin:
        isShared() &&
        user !== null &&
        !user.mustChangePassword &&
        !state.lockStore.hasPin(),
      isUnlockedByPin: isUnlockedByPin(),
      isPasswordRequested: passwordCallbacks.length > 0,
    });
  };

  /** Any change of state answers the open requests for the password. */
  const updateState = changes => {
    state = {...state, ...changes};
    passwordCallbacks.forEach(callback => callback(state.isPasswordVerified));
    passwordCallbacks = [];
    reportSession();
  };

  /** Resolves to whether the user has typed their password, as opposed to cancelling or leaving. */
  const requestPassword = async () =>
    !isLocked() &&
    new Promise(resolve => {
      passwordCallbacks.push(resolve);
      reportSession();
    });

  const startReplication = ({syncEngine}) => {
    unsubscribeFromUser = syncEngine.subscribeToUser(reportSession);
    syncEngine.startReplication();
    syncEngine.outbox.sendPendingItems();
  };

  const stopReplication = () => {
    unsubscribeFromUser?.();
    state.account?.syncEngine.stopReplication();
  };

  // No screen lists these files, and each export deletes them first, so a failure exposes nothing.
  const deleteExports = () =>
    files.deleteFile(EXPORT_DIRECTORY).catch(() => {});

  return {
    getLockSetting,
    getUser,
    isLocked,
    reportSession,
    requestPassword,
    getLockStore: () => state.lockStore,
    getTemporaryPassword: () => state.temporaryPassword,
    /** The database of a personal device's user, locked or not. Null when signed out or in shared mode. */
    getPersonalDatabase: () =>
      state.account && !isShared() ? state.account.syncEngine.database : null,

    getAccount() {
      if (!state.hasUnlocked) {
        throw new AppError('session_ended', 'No user is signed in.');
      }
      const {account} = state;
      const httpClient = addPasswordChallenge(account.httpClient, {
        isUnlockedByPin,
        requestPassword: () => account === state.account && requestPassword(),
      });
      return {...account, httpClient};
    },

    /** Reports the lock before the account has opened, so that the biometric prompt does not wait for the database. */
    showLock: lockStore => updateState({lockStore, isLocked: true}),

    /** `password` is the one that the user has just typed, if any. */
    openSession({account, lockStore, staysLocked = false, password = null}) {
      const {mustChangePassword} = account.credentials.getValue().user;
      stopReplication();
      if (isShared() && account !== state.account) {
        deleteExports();
      }
      // The server refuses to synchronise until a temporary password is replaced.
      if (!mustChangePassword) {
        startReplication(account);
      }
      updateState({
        account,
        lockStore,
        isPasswordVerified: password !== null,
        temporaryPassword: mustChangePassword ? password : null,
        isLocked: staysLocked,
        hasUnlocked: !staysLocked,
        isExpired: false,
      });
    },

    clearTemporaryPassword() {
      stopReplication();
      startReplication(state.account);
      updateState({temporaryPassword: null});
    },

    closeSession({isExpired = false} = {}) {
      stopReplication();
      accounts.deactivateAccount();
      updateState({...CLOSED_STATE, isExpired});
      return deleteExports();
    },

    /** Does nothing unless a user has unlocked, and the biometric lock or shared mode is on. */
    lockSession() {
      if (state.hasUnlocked && (isShared() || getLockSetting() === 'on')) {
        updateState({isLocked: true, isPasswordVerified: false});
      }
    },

    setPasswordVerified: isPasswordVerified =>
      updateState({isPasswordVerified}),
  };
};
