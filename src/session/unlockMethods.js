import {createSession} from '@api/sessionRequests';

// On a weak signal, a mistyped password must not cost the full request timeout.
const VERIFICATION_TIMEOUT_MS = 5000;

/**
 * `onVerified()` runs when the device has recognised the user.
 * `onSignedIn(tokens, password)` runs when only the server has.
 */
export const createUnlockMethods = ({
  anonymousClient,
  biometrics,
  getLockStore,
  onVerified,
  onSignedIn,
}) => {
  let pendingPrompt = null;

  const completeUnlock = async lockStore => {
    if (lockStore === getLockStore()) {
      await onVerified();
      await lockStore.clearFailedAttempts();
    }
  };

  const promptForBiometrics = async promptTexts => {
    const lockStore = getLockStore();
    const outcome = await biometrics.promptUser(promptTexts);
    if (outcome === 'succeeded') {
      await completeUnlock(lockStore);
    }
    return outcome;
  };

  const verifyWithServer = async (lockStore, password, localError) => {
    const tokens = await createSession(
      anonymousClient,
      {email: lockStore.getEmail(), password},
      {timeout: VERIFICATION_TIMEOUT_MS},
    ).catch(serverError => {
      const isLocalErrorAccurate =
        !serverError.status || localError.code === 'incorrect_password';
      throw isLocalErrorAccurate ? localError : serverError;
    });
    // The user may have signed out during the request.
    if (lockStore === getLockStore()) {
      await onSignedIn(tokens, password);
    }
  };

  return {
    /** Resolves to the prompt's outcome. Calls made while a prompt is open share it. */
    unlockWithBiometrics(promptTexts) {
      pendingPrompt ??= promptForBiometrics(promptTexts).finally(() => {
        pendingPrompt = null;
      });
      return pendingPrompt;
    },

    /** The server is asked only if the device refuses, as after a password reset or too many attempts. */
    unlockWithPassword(password) {
      const lockStore = getLockStore();
      return lockStore.verifyPassword(password).then(
        () => completeUnlock(lockStore),
        localError => verifyWithServer(lockStore, password, localError),
      );
    },
  };
};
