import {AppError} from '@utils/AppError';

const PIN = '482915';

/** Makes `user` the device's unlocked user: by PIN where they have one, and otherwise by signing in. */
export const openSession = async (device, {id: userId, email, password}) => {
  const sessionManager = device.getSessionManager();
  if (device.getUser() && device.getUser().id !== userId) {
    await (device.isShared()
      ? sessionManager.switchUser()
      : sessionManager.endSession());
  }
  const hasPin = (await sessionManager.getRemainingPinAttemptCount(userId)) > 0;
  if (!device.getUser() && hasPin) {
    await sessionManager.unlockWithPin(PIN, {userId});
  }
  if (!device.getUser()) {
    await sessionManager.signInUser({email, password});
  }
  if (device.getSession().needsPin) {
    await sessionManager.savePin(PIN);
  }
};

/** A network fault or a deactivation leaves the device without a user. */
export const tryOpenSession = (device, user) =>
  openSession(device, user).catch(error => {
    if (!(error instanceof AppError)) {
      throw error;
    }
  });

export const DEVICE_ACTIONS = {
  switchUser: tryOpenSession,
  signOutUser: device => device.getSessionManager().endSession(),
  lockSession: device => device.getSessionManager().lockSession(),
  enterForeground: device => device.emitForeground(),
  runHeadlessTask: device => device.runHeadlessTask(),
};
