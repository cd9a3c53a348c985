import {setImmediate as yieldToEventLoop} from 'node:timers/promises';

// Each test signs in several users, so passwords get the PIN's cheaper hash.
jest.mock('@session/passwordHash', () => {
  const hashes = jest.requireActual('@session/passwordHash');
  return {...hashes, createPasswordHash: hashes.createPinHash};
});

export const PIN = '482915';

const enrolUser = async (app, userId) => {
  await app.signInUser(userId);
  await app.sessionManager.savePin(PIN);
  await app.sessionManager.switchUser();
};

/** Returns an app that shows the roster of priya, who turned shared mode on, and sam. */
export const launchSharedApp = async environment => {
  const app = await environment.launchApp();
  await app.signInUser('priya');
  await app.sessionManager.saveLockSetting('on');
  await app.sessionManager.enableSharedMode();
  await app.sessionManager.savePin(PIN);
  await app.sessionManager.switchUser();
  await enrolUser(app, 'sam');
  await yieldToEventLoop();
  return app;
};

export const unlockWithPin = ({sessionManager}, userId, pin = PIN) =>
  sessionManager.unlockWithPin(pin, {userId});

export const listRosterIds = app =>
  app.getSession().roster.users.map(({id}) => id);
