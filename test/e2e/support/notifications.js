/** Reads and presses the simulated device's system notifications. */
const {expect} = require('@playwright/test');
const {signInUser} = require('./app');

const NOTIFICATIONS_KEY = 'kitproof.notifications';
const PRESS_KEY = 'kitproof.notificationPress';

const listSystemNotifications = page =>
  page.evaluate(
    key => JSON.parse(localStorage.getItem(key)) ?? [],
    NOTIFICATIONS_KEY,
  );

const listDisplayedTitles = async page =>
  (await listSystemNotifications(page))
    .filter(({isDisplayed}) => isDisplayed)
    .map(({title}) => title);

/** With `isColdStart` the press launches the app again. */
const pressNotification = async (page, title, {isColdStart = false} = {}) => {
  await expect.poll(() => listDisplayedTitles(page)).toContain(title);
  const {data} = (await listSystemNotifications(page)).findLast(
    notification => notification.title === title,
  );
  await page.evaluate(
    ([key, value]) => localStorage.setItem(key, value),
    [PRESS_KEY, JSON.stringify(data)],
  );
  if (isColdStart) {
    await page.reload();
  } else {
    await page.evaluate(() =>
      window.dispatchEvent(new Event('kitproof:notificationPress')),
    );
  }
};

/** Resolves once the device can receive a push, to an array that collects the pushed notifications. */
const signInForPush = async (page, user) => {
  const pushedNotifications = [];
  let isSocketReady = false;
  page.on('websocket', socket =>
    socket.on('framereceived', ({payload}) => {
      const {type, notifications = []} = JSON.parse(payload);
      isSocketReady ||= type === 'ready';
      pushedNotifications.push(...notifications);
    }),
  );
  await Promise.all([
    page.waitForResponse(
      response => response.url().endsWith('/me/push-token') && response.ok(),
      {timeout: 0},
    ),
    signInUser(page, user),
  ]);
  await expect.poll(() => isSocketReady).toBe(true);
  return pushedNotifications;
};

module.exports = {
  listDisplayedTitles,
  listSystemNotifications,
  pressNotification,
  signInForPush,
};
