import {createSession} from '@api/sessionRequests';
import {createIncorrectPasswordError} from './lockStore';

// On a weak signal, a mistyped password must not cost the full request timeout.
const MISMATCH_TIMEOUT_MS = 5000;

export const createUnlockMethods = ({
  accounts,
  anonymousClient,
  biometrics,
  session,
  transitions,
}) => {
  let pendingPrompt = null;

  const promptForBiometrics = async promptTexts => {
    if (session.getLockSetting() !== 'on') {
      return 'unavailable';
    }
    const userId = accounts.getActiveUserId();
    const lockStore = session.getLockStore();
    const outcome = await biometrics.promptUser(promptTexts);
    if (outcome === 'succeeded') {
      await transitions.unlockSession(userId);
      await lockStore.clearFailedAttempts();
    }
    return outcome;
  };

  // The request names the user by id, because their address may have changed.
  const verifyWithServer = async ({userId, password, signal}, localError) => {
    const isMismatch = localError.code === 'incorrect_password';
    const tokens = await createSession(
      anonymousClient,
      {userId, password},
      {signal, ...(isMismatch && {timeout: MISMATCH_TIMEOUT_MS})},
    ).catch(serverError => {
      if (serverError.code === 'invalid_credentials') {
        throw createIncorrectPasswordError();
      }
      throw isMismatch || !serverError.status ? localError : serverError;
    });
    // The user may have signed out during the request.
    if (accounts.isSignedIn(userId)) {
      await transitions.startSession(tokens, password);
    }
  };

  /**
   * Calls `onVerified(lockStore)` if the device accepts the password. If it refuses, as after a
   * password reset or too many attempts, and the server accepts, a new session starts instead.
   */
  const verifyPassword = async (attempt, onVerified) => {
    const lockStore = await accounts.getLockStore(attempt.userId);
    await lockStore.verifyPassword(attempt.password).then(
      async () => {
        await onVerified(lockStore);
        await lockStore.clearFailedAttempts();
      },
      localError => verifyWithServer(attempt, localError),
    );
  };

  return {
    /** Resolves to the prompt's outcome. Calls made while a prompt is open share it. */
    unlockWithBiometrics(promptTexts) {
      pendingPrompt ??= promptForBiometrics(promptTexts).finally(() => {
        pendingPrompt = null;
      });
      return pendingPrompt;
    },

    unlockWithPassword: (
      password,
      {userId = accounts.getActiveUserId(), resetsPin = false, signal} = {},
    ) =>
      verifyPassword({userId, password, signal}, async lockStore => {
        if (resetsPin) {
          await lockStore.removePin();
        }
        await transitions.unlockSession(userId, {password});
      }),

    async unlockWithPin(pin, {userId}) {
      const lockStore = await accounts.getLockStore(userId);
      await lockStore.verifyPin(pin);
      await transitions.unlockSession(userId);
    },

    getRemainingPinAttemptCount: async userId =>
      (await accounts.getLockStore(userId)).getRemainingPinAttemptCount(),

    /** Verifies the password of the user who is already unlocked, which ends `isUnlockedByPin`. */
    confirmPassword(password, {signal} = {}) {
      const userId = accounts.getActiveUserId();
      return verifyPassword({userId, password, signal}, () => {
        if (!session.isLocked() && userId === accounts.getActiveUserId()) {
          session.setPasswordVerified(true);
        }
      });
    },
  };
};
