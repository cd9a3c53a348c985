import {Mutex} from 'async-mutex';
import {AppError} from '@utils/AppError';
import {createPasswordHash, matchesPasswordHash} from './passwordHash';
import {loadStoredValue} from './storedValue';

const MAX_FAILED_ATTEMPT_COUNT = 5;

/** One user's lock setting and offline password on this device. It holds no token, so it is read before unlock. */
export const loadLockStore = async (credentialStore, userId) => {
  const item = await loadStoredValue(credentialStore, `lock.${userId}`, {
    setting: null,
  });
  // Makes every operation wait for a hash that is still being computed.
  const mutex = new Mutex();
  const updateItem = changes =>
    mutex.runExclusive(() => item.updateValue(changes));

  const savePassword = async ({email, password}) => {
    // The previous password must not stay valid if the app exits during hashing.
    await item.updateValue({email, passwordHash: null, failedAttemptCount: 0});
    await item.updateValue({passwordHash: await createPasswordHash(password)});
  };

  const verifyPassword = async password => {
    const {passwordHash, failedAttemptCount} = item.getValue();
    if (!passwordHash || failedAttemptCount >= MAX_FAILED_ATTEMPT_COUNT) {
      throw new AppError(
        'offline_unlock_unavailable',
        `No password hash is stored, or ${MAX_FAILED_ATTEMPT_COUNT} attempts have failed.`,
      );
    }
    // Counted first, so that closing the app during the check gains no attempt.
    await item.updateValue({failedAttemptCount: failedAttemptCount + 1});
    if (!(await matchesPasswordHash(password, passwordHash))) {
      throw new AppError(
        'incorrect_password',
        'password does not match the stored hash.',
        {fieldErrors: {password: []}},
      );
    }
  };

  return {
    /** @returns {'on' | 'off' | 'offered' | null} `offered` until the user answers; null before that */
    getSetting: () => item.getValue().setting,
    getEmail: () => item.getValue().email,
    saveSetting: setting => updateItem({setting}),
    clearFailedAttempts: () => updateItem({failedAttemptCount: 0}),
    removePassword: () => updateItem({email: null, passwordHash: null}),
    savePassword: credentials =>
      mutex.runExclusive(() => savePassword(credentials)),
    verifyPassword: password =>
      mutex.runExclusive(() => verifyPassword(password)),
  };
};
