import {Mutex} from 'async-mutex';
import {revokeSession} from '@api/sessionRequests';
import {AppError} from '@utils/AppError';
import {createListenerSet} from '@utils/createListenerSet';
import {checkEnrolment} from './roster';

/** The changes of who is signed in. No two overlap, so none may wait for a request that needs a token. */
export const createSessionTransitions = ({
  accounts,
  anonymousClient,
  biometrics,
  session,
}) => {
  const mutex = new Mutex();
  const signOutListeners = createListenerSet();

  const defineTransition =
    operation =>
    (...parameters) =>
      mutex.runExclusive(() => operation(...parameters));

  const isActive = userId => userId === accounts.getActiveUserId();

  /** On a shared device the user stays on the roster, and signs in again from there. */
  const expireSession = async userId => {
    const lockStore = await accounts.getLockStore(userId);
    // The session closes even if nothing can be stored.
    if (isActive(userId)) {
      await session.closeSession({isExpired: true});
    }
    if (accounts.getRoster()) {
      await accounts.saveSessionId(userId, null).finally(session.reportSession);
    } else {
      await accounts.saveSignOut(userId);
    }
    await lockStore.removeSecrets();
  };

  const activateSession = async (userId, options) => {
    const lockStore = await accounts.getLockStore(userId);
    const account = await accounts.activateAccount(userId);
    if (account.credentials.getValue()) {
      session.openSession({account, lockStore, ...options});
    } else {
      await expireSession(userId);
    }
  };

  const checkSharedSignIn = ({user, refresh}) => {
    try {
      checkEnrolment(accounts.getRoster(), user);
      if (!session.isLocked() && !isActive(user.id)) {
        throw new AppError(
          'device_in_use',
          'Another user unlocked the device during the sign-in.',
        );
      }
    } catch (error) {
      // If this fails, the token was never stored and expires by itself.
      revokeSession(anonymousClient, refresh).catch(() => {});
      throw error;
    }
  };

  const offerBiometricLock = async lockStore => {
    const sensor = await biometrics.getSensor();
    if (!lockStore.getSetting() && sensor.status === 'available') {
      await lockStore.saveSetting('offered');
    }
  };

  return {
    /** Wraps `operation` so that it overlaps no other transition. */
    defineTransition,

    /** `listener()` runs at sign-out while the user's account is still active. It is not awaited. */
    subscribeToSignOut: signOutListeners.addListener,

    resumeSession: defineTransition(async userId => {
      const lockStore = await accounts.getLockStore(userId);
      // Every sign-in stores this item. If the keychain has lost it, the lock may have been on.
      if (!lockStore.isStored()) {
        await expireSession(userId);
        return;
      }
      const staysLocked = lockStore.getSetting() === 'on';
      if (staysLocked) {
        session.showLock(lockStore);
      }
      await activateSession(userId, {staysLocked});
    }),

    startSession: defineTransition(async (tokens, password) => {
      const lockStore = await accounts.getLockStore(tokens.user.id);
      if (accounts.getRoster()) {
        checkSharedSignIn(tokens);
      } else {
        await offerBiometricLock(lockStore);
      }
      // Whoever knew the previous password may have chosen the PIN.
      await lockStore.removeSecrets();
      // Saved last, so that a sign-in that fails on a full disk is not restored at the next launch.
      await accounts.saveSignIn(tokens);
      lockStore.startSavingPassword(password);
      await activateSession(tokens.user.id, {password});
    }),

    /** Does nothing if the user has signed out, or someone has unlocked, during the verification. */
    unlockSession: defineTransition(async (userId, options) => {
      if (session.isLocked() && accounts.isSignedIn(userId)) {
        await activateSession(userId, options);
      }
    }),

    expireSessionWithoutTokens: defineTransition(async userId => {
      const {credentials} = await accounts.getAccount(userId);
      // The previous transition may have closed the session or replaced its tokens.
      if (accounts.isSignedIn(userId) && !credentials.getValue()) {
        await expireSession(userId);
      }
    }),

    /** Rejects with `sign_out_failed`, and keeps the session, if the next launch would restore it. */
    signOutUser: defineTransition(
      async (userId = accounts.getActiveUserId()) => {
        if (!userId || !accounts.isSignedIn(userId)) {
          return;
        }
        const lockStore = await accounts.getLockStore(userId);
        await accounts.saveSignOut(userId);
        if (isActive(userId)) {
          signOutListeners.notifyListeners();
          await session.closeSession();
        } else {
          session.reportSession();
        }
        await lockStore.removeSecrets();
      },
    ),
  };
};
