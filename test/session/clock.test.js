import {getCurrentTime} from '@utils/clock';
import {createEnvironment} from './support';

jest.mock('@session/passwordHash');

const MINUTE_MS = 60000;
const HOUR_MS = 60 * MINUTE_MS;
const DAY_MS = 24 * HOUR_MS;
const START_MS = Date.parse('2027-01-08T09:00:00Z');
const CLOCK_ERRORS = [
  ['5 minutes slow', -5 * MINUTE_MS],
  ['an hour fast', HOUR_MS],
  ['400 days slow', -400 * DAY_MS],
  ['400 days fast', 400 * DAY_MS],
];

let environment;
let app;

const pullChanges = () =>
  app.sessionManager.getActiveAccount().syncEngine.pullChanges();

const moveDeviceClock = durationMs =>
  jest.setSystemTime(Date.now() + durationMs);

/** Signs in and pulls at START_MS with a device clock that is `errorMs` fast, and then goes offline. */
const synchroniseWithError = async errorMs => {
  jest.setSystemTime(START_MS + errorMs);
  app = await environment.launchApp();
  await app.signInUser('sam');
  await pullChanges();
  environment.server.isOnline = false;
};

beforeEach(() => {
  jest.useFakeTimers();
  environment = createEnvironment();
  environment.server.timeMs = START_MS;
});

afterEach(() => environment.stopApp());

describe.each(CLOCK_ERRORS)('on a device that is %s', (_name, errorMs) => {
  beforeEach(() => synchroniseWithError(errorMs));

  test("the time runs on from the server's", () => {
    jest.advanceTimersByTime(MINUTE_MS);

    expect(getCurrentTime()).toBe(START_MS + MINUTE_MS);
  });

  test('the correction survives a restart', async () => {
    moveDeviceClock(DAY_MS);

    await environment.launchApp();

    expect(getCurrentTime()).toBe(START_MS + DAY_MS);
  });

  test('the correction ends when the user sets the right time', () => {
    moveDeviceClock(-errorMs);

    expect(getCurrentTime()).toBe(START_MS);
  });
});

test.each([-400 * DAY_MS, 400 * DAY_MS])(
  'a correction of %i ms ends if the right time is set while the app is closed',
  async errorMs => {
    await synchroniseWithError(errorMs);
    jest.setSystemTime(START_MS + DAY_MS);

    await environment.launchApp();

    expect(getCurrentTime()).toBe(START_MS + DAY_MS);
  },
);

test('setting the device back a week does not move the time back', async () => {
  await synchroniseWithError(0);

  moveDeviceClock(-7 * DAY_MS);

  expect(getCurrentTime()).toBe(START_MS);
});

test('setting the device to the wrong year can be undone offline', async () => {
  await synchroniseWithError(0);
  moveDeviceClock(365 * DAY_MS);
  getCurrentTime();

  moveDeviceClock(-365 * DAY_MS);

  expect(getCurrentTime()).toBe(START_MS);
});

test('a slow response leaves a correct clock unchanged', async () => {
  await synchroniseWithError(0);
  environment.server.isOnline = true;
  environment.server.alterResponse = response => {
    jest.advanceTimersByTime(20000);
    return response;
  };

  await pullChanges();

  expect(getCurrentTime()).toBe(Date.now());
});

test.each([
  ['a page', '<html>Accept the terms</html>'],
  ['JSON', {captive: true}],
])(
  'a captive portal that answers with %s leaves the time unchanged',
  async (_name, data) => {
    await synchroniseWithError(HOUR_MS);
    environment.server.isOnline = true;
    environment.server.alterResponse = response => ({
      ...response,
      data,
      headers: {date: 'Thu, 01 Jan 1970 00:00:00 GMT'},
    });

    await pullChanges();

    expect(getCurrentTime()).toBe(START_MS);
  },
);
