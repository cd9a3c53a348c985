import {Mutex} from 'async-mutex';
import {isObviousPin, MAX_PIN_ATTEMPT_COUNT} from '@domain/pins';
import {AppError} from '@utils/AppError';
import {createPasswordHash, createPinHash, matchesHash} from './passwordHash';
import {loadStoredValue} from './storedValue';

const MAX_PASSWORD_ATTEMPT_COUNT = 5;
const ABSENT_ITEM = {setting: null};

export const createIncorrectPasswordError = () =>
  new AppError('incorrect_password', 'password does not match.', {
    fieldErrors: {password: []},
  });

/** One user's lock setting, offline password and PIN on this device. */
export const loadLockStore = async (credentialStore, userId) => {
  const item = await loadStoredValue(
    credentialStore,
    `lock.${userId}`,
    ABSENT_ITEM,
  );
  // Makes every operation wait for a hash that is still being computed.
  const mutex = new Mutex();
  const updateItem = changes =>
    mutex.runExclusive(() => item.updateValue(changes));

  const getRemainingPinAttemptCount = () => {
    const {pinHash, failedPinCount} = item.getValue();
    return pinHash ? MAX_PIN_ATTEMPT_COUNT - failedPinCount : 0;
  };

  const hasPin = () => getRemainingPinAttemptCount() > 0;

  const savePassword = async password => {
    // The previous password must not stay valid if the app exits during hashing.
    await item.updateValue({passwordHash: null, failedAttemptCount: 0});
    await item.updateValue({passwordHash: await createPasswordHash(password)});
  };

  const verifyPassword = async password => {
    const {passwordHash, failedAttemptCount} = item.getValue();
    if (!passwordHash || failedAttemptCount >= MAX_PASSWORD_ATTEMPT_COUNT) {
      throw new AppError(
        'offline_unlock_unavailable',
        `No password hash is stored, or ${MAX_PASSWORD_ATTEMPT_COUNT} attempts have failed.`,
      );
    }
    // Counted first, so that closing the app during the check gains no attempt.
    // On a full disk it is counted in memory only, so that the device still unlocks.
    await item
      .updateValue({failedAttemptCount: failedAttemptCount + 1})
      .catch(() => {});
    if (!(await matchesHash(password, passwordHash))) {
      throw createIncorrectPasswordError();
    }
  };

  const savePin = async pin => {
    if (isObviousPin(pin)) {
      throw new AppError('pin_obvious', 'pin matches a common pattern.');
    }
    const pinHash = await createPinHash(pin);
    await item.commitValue({pinHash, failedPinCount: 0});
  };

  const verifyPin = async pin => {
    if (!hasPin()) {
      throw new AppError(
        'pin_unavailable',
        `No PIN hash is stored, or ${MAX_PIN_ATTEMPT_COUNT} attempts have failed.`,
      );
    }
    const {pinHash, failedPinCount} = item.getValue();
    try {
      await item.commitValue({failedPinCount: failedPinCount + 1});
    } catch (error) {
      // Unlike a password, a PIN could be guessed if each restart restored its attempts.
      throw new AppError('pin_attempt_not_stored', error.message);
    }
    if (!(await matchesHash(pin, pinHash))) {
      throw new AppError('incorrect_pin', 'pin does not match.');
    }
    // The unlock does not wait for this write. If it is lost, the next launch has one attempt fewer.
    item.updateValue({failedPinCount: 0}).catch(() => {});
  };

  return {
    getRemainingPinAttemptCount,
    hasPin,
    isStored: () => item.getValue() !== ABSENT_ITEM,
    /** @returns {'on' | 'off' | 'offered' | null} `offered` until the user answers; null before that */
    getSetting: () => item.getValue().setting,
    saveSetting: setting => updateItem({setting}),
    /**
     * A PIN whose attempts are used up stays unavailable until it is replaced.
     * It never rejects: if the write fails, the next launch has fewer attempts.
     */
    clearFailedAttempts: () =>
      updateItem({
        failedAttemptCount: 0,
        ...(hasPin() && {failedPinCount: 0}),
      }).catch(() => {}),
    removePin: () => updateItem({pinHash: null}),
    // Releases before 1.2.0 stored `email` in this item.
    removeSecrets: () =>
      updateItem({email: undefined, passwordHash: null, pinHash: null}),
    /** Hashing is slow, so it is not awaited. If it fails, the server checks the password at unlock. */
    startSavingPassword(password) {
      mutex.runExclusive(() => savePassword(password)).catch(() => {});
    },
    verifyPassword: password =>
      mutex.runExclusive(() => verifyPassword(password)),
    savePin: pin => mutex.runExclusive(() => savePin(pin)),
    verifyPin: pin => mutex.runExclusive(() => verifyPin(pin)),
  };
};
